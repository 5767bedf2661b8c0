import { type Entitlement, entitlementSchema, FREE_MEMBERSHIP } from '@/domain/membership/entitlement';
import { type FeatureAccess, getFeatureAccess } from '@/domain/membership/featureAccess';

import type { AppState } from './AppState';
import type { Collection } from './persistence/Repository';
import type { SliceContext } from './SliceContext';

export const ENTITLEMENT_COLLECTION: Collection<Entitlement> = {
  key: 'entitlement',
  schema: entitlementSchema,
};

export interface MembershipSlice {
  entitlement: Entitlement;
  loadEntitlement: () => Promise<void>;
}

export function selectFeatureAccess(state: AppState): FeatureAccess {
  return getFeatureAccess(state.entitlement, state.now);
}

export function createMembershipSlice({ get, set, repository }: SliceContext): MembershipSlice {
  return {
    entitlement: { ...FREE_MEMBERSHIP, lastChecked: null },

    loadEntitlement: async () => {
      const { records } = await repository.readRecords(ENTITLEMENT_COLLECTION);
      set({ entitlement: records.at(0) ?? get().entitlement });
    },
  };
}
