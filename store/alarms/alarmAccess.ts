import { ACCESS_BY_TIER, type FeatureAccess, getFeatureAccess } from '@/domain/membership/featureAccess';

import type { AppState } from '../AppState';
import { ENTITLEMENT_COLLECTION } from '../membershipSlice';

export function isEntitlementReadable({ unreadableCollections }: AppState): boolean {
  return !unreadableCollections.some(({ collection }) => collection.key === ENTITLEMENT_COLLECTION.key);
}

/** Returns the access under which saved alarms ring. An unreadable entitlement takes nothing away. */
export function getRingingAccess(state: AppState, now: Date): FeatureAccess {
  return isEntitlementReadable(state) ? getFeatureAccess(state.entitlement, now) : ACCESS_BY_TIER.svip;
}
