import {
  type Entitlement,
  entitlementSchema,
  FREE_MEMBERSHIP,
  type Membership,
} from '@/domain/membership/entitlement';
import { type FeatureAccess, getFeatureAccess } from '@/domain/membership/featureAccess';
import { getPlanStatus } from '@/domain/membership/planStatus';
import { listOfferedProductIds, type ProductId } from '@/domain/membership/products';
import type { PurchaseResult } from '@/services/Billing';

import type { AppState } from './AppState';
import type { Collection } from './persistence/Repository';
import type { SliceContext } from './SliceContext';

export const ENTITLEMENT_COLLECTION: Collection<Entitlement> = {
  key: 'entitlement',
  schema: entitlementSchema,
};

export type TransactionKind = 'purchase' | 'restore';

/** `ignored`: Billing was not called, because a transaction is pending or the product is not offered. */
export type TransactionOutcome = PurchaseResult['status'] | 'nothingToRestore' | 'ignored';

/** No action rejects, and a Billing failure leaves `entitlement` unchanged. */
export interface MembershipSlice {
  entitlement: Entitlement;
  pendingTransaction: TransactionKind | null;
  /** The cached plan has expired, but Billing may be about to report a renewal, so no alarm is downgraded yet. */
  isRenewalCheckPending: boolean;
  /** Reads the cached entitlement. */
  loadEntitlement: () => Promise<void>;
  /** Asks Billing for the entitlement. It can take seconds, so nothing that the user sees awaits it. */
  refreshEntitlement: () => Promise<void>;
  buyProduct: (productId: ProductId) => Promise<TransactionOutcome>;
  restorePurchases: () => Promise<TransactionOutcome>;
}

export function selectFeatureAccess(state: AppState): FeatureAccess {
  return getFeatureAccess(state.entitlement, state.now);
}

export function selectHasSubscription(state: AppState): boolean {
  return state.entitlement.source === 'annual' && selectFeatureAccess(state).tier !== 'free';
}

export function createMembershipSlice({ get, set, repository, services }: SliceContext): MembershipSlice {
  const { billing, clock } = services;
  /** Increases with each refresh and each applied response. A refresh with a lower revision is stale. */
  let revision = 0;
  /** Once true, the cache is no newer than `entitlement`, and is older if a write failed. */
  let hasBillingResponded = false;

  function getCurrentAccess(): FeatureAccess {
    return getFeatureAccess(get().entitlement, clock.getNow());
  }

  function hasPlanExpired(entitlement: Entitlement): boolean {
    return getPlanStatus(entitlement, clock.getNow()).state === 'expired';
  }

  /** `lastChecked` is `requestedAt`, because a request sent before an expiry cannot confirm that expiry. */
  async function applyMembership(membership: Membership, requestedAt: Date): Promise<void> {
    const previousAccess = getCurrentAccess();
    const wasRenewalCheckPending = get().isRenewalCheckPending;
    const entitlement = { ...membership, lastChecked: requestedAt.toISOString() };
    revision += 1;
    hasBillingResponded = true;
    set({ entitlement, isRenewalCheckPending: false });

    // A failed write loses nothing: the store account keeps the purchase, and each refresh writes again.
    await repository.updateRecords(ENTITLEMENT_COLLECTION, () => [entitlement]).catch(() => undefined);
    if (wasRenewalCheckPending || getCurrentAccess() !== previousAccess) await get().reconcileAlarms();
  }

  async function runTransaction(
    kind: TransactionKind,
    sendRequest: () => Promise<PurchaseResult>,
  ): Promise<TransactionOutcome> {
    if (get().pendingTransaction) return 'ignored';

    set({ pendingTransaction: kind });
    const requestedAt = clock.getNow();
    const result = await sendRequest();
    // The entitlement changes synchronously; the outcome does not wait for storage or rescheduling.
    if (result.status === 'success') void applyMembership(result.membership, requestedAt);
    set({ pendingTransaction: null });
    return result.status;
  }

  return {
    entitlement: { ...FREE_MEMBERSHIP, lastChecked: null },
    pendingTransaction: null,
    isRenewalCheckPending: false,

    loadEntitlement: async () => {
      const { records } = await repository.readRecords(ENTITLEMENT_COLLECTION);
      const entitlement = records.at(0);
      if (!entitlement || hasBillingResponded) return;

      set({ entitlement, isRenewalCheckPending: hasPlanExpired(entitlement) });
    },

    refreshEntitlement: async () => {
      revision += 1;
      const requestRevision = revision;
      const requestedAt = clock.getNow();
      set({ isRenewalCheckPending: hasPlanExpired(get().entitlement) });

      const result = await billing.getEntitlement();
      if (requestRevision !== revision) return;

      if (result.status === 'success') {
        await applyMembership(result.membership, requestedAt);
      } else if (get().isRenewalCheckPending) {
        set({ isRenewalCheckPending: false });
        await get().reconcileAlarms();
      }
    },

    buyProduct: async (productId) => {
      if (!listOfferedProductIds(get().entitlement, clock.getNow()).includes(productId)) return 'ignored';
      return runTransaction('purchase', () => billing.buy(productId));
    },

    restorePurchases: async () => {
      const outcome = await runTransaction('restore', () => billing.restore());
      return outcome === 'success' && getCurrentAccess().tier === 'free' ? 'nothingToRestore' : outcome;
    },
  };
}
