import { addDays } from 'date-fns/addDays';

import type { Entitlement } from './entitlement';

export const RENEWAL_GRACE_DAYS = 7;

type PlanStatus =
  | { state: 'free' | 'lifetime' }
  | { state: 'subscribed' | 'expired'; expiresAt: Date }
  /** The store has not answered since the expiry, so the subscription may have renewed. */
  | { state: 'gracePeriod'; graceEndsAt: Date };

export function getPlanStatus(entitlement: Entitlement, now: Date): PlanStatus {
  if (entitlement.tier === 'free') return { state: 'free' };
  if (entitlement.expiresAt === null) return { state: 'lifetime' };

  const expiresAt = new Date(entitlement.expiresAt);
  if (now < expiresAt) return { state: 'subscribed', expiresAt };

  const isExpiryConfirmed =
    entitlement.lastChecked !== null && new Date(entitlement.lastChecked) >= expiresAt;
  const graceEndsAt = addDays(expiresAt, RENEWAL_GRACE_DAYS);
  if (isExpiryConfirmed || now >= graceEndsAt) return { state: 'expired', expiresAt };
  return { state: 'gracePeriod', graceEndsAt };
}
