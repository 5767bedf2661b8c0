import { applyAlarmLimit } from '@/domain/membership/downgrade';
import { ACCESS_BY_TIER, type FeatureAccess, getFeatureAccess } from '@/domain/membership/featureAccess';

import type { AppState } from '../AppState';
import { ENTITLEMENT_COLLECTION } from '../membershipSlice';
import type { SliceContext } from '../SliceContext';
import { selectIsCollectionReadable } from '../storageSlice';
import { setAlarms } from './stateUpdates';

/** Returns the access under which saved alarms ring. An unreadable entitlement locks no feature. */
export function getRingingAccess(state: AppState, now: Date): FeatureAccess {
  return isEntitlementReadable(state) ? getFeatureAccess(state.entitlement, now) : ACCESS_BY_TIER.svip;
}

/** Applies the membership's alarm limit, but never during a ring or while the entitlement is unconfirmed. */
export function syncAlarmLimit(context: SliceContext, now: Date): void {
  const state = context.get();
  if (state.ringing || state.isRenewalCheckPending || !isEntitlementReadable(state)) return;
  setAlarms(context, applyAlarmLimit(state.alarms, getFeatureAccess(state.entitlement, now).alarmLimit));
}

function isEntitlementReadable(state: AppState): boolean {
  return selectIsCollectionReadable(state, ENTITLEMENT_COLLECTION);
}
