import { addDays } from 'date-fns/addDays';

import type { Entitlement, Tier } from './entitlement';

export interface FeatureAccess {
  tier: Tier;
  alarmLimit: number;
  avatars: boolean;
  ringtones: boolean;
  album: boolean;
  twoHand: boolean;
  frames: boolean;
  collage: boolean;
}

export type PaidFeature = Exclude<keyof FeatureAccess, 'tier'>;

const RENEWAL_GRACE_DAYS = 7;

const FREE_ACCESS: FeatureAccess = {
  tier: 'free',
  alarmLimit: 3,
  avatars: false,
  ringtones: false,
  album: false,
  twoHand: false,
  frames: false,
  collage: false,
};

const VIP_ACCESS: FeatureAccess = {
  ...FREE_ACCESS,
  tier: 'vip',
  alarmLimit: Infinity,
  avatars: true,
  ringtones: true,
  album: true,
};

const SVIP_ACCESS: FeatureAccess = {
  ...VIP_ACCESS,
  tier: 'svip',
  twoHand: true,
  frames: true,
  collage: true,
};

export const ACCESS_BY_TIER: Record<Tier, FeatureAccess> = {
  free: FREE_ACCESS,
  vip: VIP_ACCESS,
  svip: SVIP_ACCESS,
};

/** Returns one shared object per tier, so the result can be compared by identity. */
export function getFeatureAccess(entitlement: Entitlement, now: Date): FeatureAccess {
  return hasLapsed(entitlement, now) ? FREE_ACCESS : ACCESS_BY_TIER[entitlement.tier];
}

function hasLapsed({ expiresAt, lastChecked }: Entitlement, now: Date): boolean {
  if (expiresAt === null) return false;

  const expiry = new Date(expiresAt);
  // Until the store has answered after the expiry, the subscription may have renewed.
  const isExpiryConfirmed = lastChecked !== null && new Date(lastChecked) >= expiry;
  return now >= (isExpiryConfirmed ? expiry : addDays(expiry, RENEWAL_GRACE_DAYS));
}
