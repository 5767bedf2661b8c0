import { addYears } from 'date-fns/addYears';

import { FREE_MEMBERSHIP, type Membership } from '@/domain/membership/entitlement';
import type { Product, ProductId } from '@/domain/membership/products';
import type {
  Billing,
  BillingFailure,
  MembershipResult,
  ProductsResult,
  PurchaseResult,
} from '@/services/Billing';
import type { Clock } from '@/services/Clock';

/** `cancel` affects only `buy`. `refuse` affects every call except `getProducts`, so Buy stays reachable. */
export type BillingOutcome = 'succeed' | 'cancel' | 'slow' | 'unreachable' | 'refuse';

export const SLOW_RESPONSE_MS = 5_000;

const PRODUCTS: Product[] = [
  { id: 'annualVip', price: '£5.99' },
  { id: 'lifetimeVip', price: '£11.99' },
  { id: 'lifetimeSvip', price: '£17.99' },
  { id: 'svipUpgrade', price: '£6.00' },
];

/** Returns what a store account holds after buying `productId` at `purchasedAt`. */
export function createMembership(productId: ProductId, purchasedAt: Date): Membership {
  switch (productId) {
    case 'annualVip':
      return { tier: 'vip', source: 'annual', expiresAt: addYears(purchasedAt, 1).toISOString() };
    case 'lifetimeVip':
      return { tier: 'vip', source: 'lifetimeVip', expiresAt: null };
    case 'lifetimeSvip':
    case 'svipUpgrade':
      return { tier: 'svip', source: 'lifetimeSvip', expiresAt: null };
  }
}

/** A store with one account. Its subscription never renews, so advancing the clock by a year expires it. */
export class FakeBilling implements Billing {
  outcome: BillingOutcome = 'succeed';
  /** What the store account owns. */
  membership: Membership = FREE_MEMBERSHIP;
  /** False simulates a reinstall: `getEntitlement` reports the free tier until a purchase or a restore. */
  hasReceipt = true;
  readonly purchasedProductIds: ProductId[] = [];

  constructor(private readonly clock: Pick<Clock, 'getNow'>) {}

  getProducts(): Promise<ProductsResult> {
    return this.sendResponse(() => ({ status: 'success', products: PRODUCTS }));
  }

  buy(productId: ProductId): Promise<PurchaseResult> {
    return this.sendResponse((): PurchaseResult => {
      const isEligible = productId !== 'svipUpgrade' || this.membership.source === 'lifetimeVip';
      if (this.outcome === 'cancel') return { status: 'cancelled' };
      if (this.outcome === 'refuse' || !isEligible) return { status: 'refused' };

      this.purchasedProductIds.push(productId);
      this.membership = createMembership(productId, this.clock.getNow());
      return this.issueReceipt();
    });
  }

  restore(): Promise<MembershipResult> {
    return this.sendResponse(() => (this.outcome === 'refuse' ? { status: 'refused' } : this.issueReceipt()));
  }

  getEntitlement(): Promise<MembershipResult> {
    const membership = this.hasReceipt ? this.membership : FREE_MEMBERSHIP;
    return this.sendResponse(() =>
      this.outcome === 'refuse' ? { status: 'refused' } : { status: 'success', membership },
    );
  }

  private issueReceipt(): MembershipResult {
    this.hasReceipt = true;
    return { status: 'success', membership: this.membership };
  }

  /** A slow response is created before the delay, so it can be stale when it arrives. */
  private async sendResponse<T>(createResponse: () => T): Promise<T | BillingFailure> {
    if (this.outcome === 'unreachable') return { status: 'unreachable' };

    const response = createResponse();
    if (this.outcome === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    return response;
  }
}
