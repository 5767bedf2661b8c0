import type { Entitlement, Tier } from './entitlement';
import { getPlanStatus } from './planStatus';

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
  return getPlanStatus(entitlement, now).state === 'expired' ? FREE_ACCESS : ACCESS_BY_TIER[entitlement.tier];
}

export function unlocksFeature(tier: Tier, feature: PaidFeature): boolean {
  return ACCESS_BY_TIER[tier][feature] !== FREE_ACCESS[feature];
}
