import { z } from 'zod';

export const entitlementSchema = z.object({
  tier: z.enum(['free', 'vip', 'svip']),
  source: z.enum(['annual', 'lifetimeVip', 'lifetimeSvip']).nullable(),
  expiresAt: z.iso.datetime().nullable(),
  /** When the store last confirmed the other fields; null if it never has. */
  lastChecked: z.iso.datetime().nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
export type Tier = Entitlement['tier'];

/** An entitlement as the store reports it. */
export type Membership = Omit<Entitlement, 'lastChecked'>;

export const FREE_MEMBERSHIP: Membership = { tier: 'free', source: null, expiresAt: null };
