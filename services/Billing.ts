import type { Membership } from '@/domain/membership/entitlement';
import type { Product, ProductId } from '@/domain/membership/products';

export type BillingFailure = { status: 'unreachable' } | { status: 'refused' };

export type ProductsResult = { status: 'success'; products: Product[] } | BillingFailure;

export type MembershipResult = { status: 'success'; membership: Membership } | BillingFailure;

export type PurchaseResult = MembershipResult | { status: 'cancelled' };

/** The platform's store. Calls report failures in their result and do not reject. */
export interface Billing {
  getProducts(): Promise<ProductsResult>;
  buy(productId: ProductId): Promise<PurchaseResult>;
  /** Succeeds with the free tier when the store account has no purchase. */
  restore(): Promise<MembershipResult>;
  getEntitlement(): Promise<MembershipResult>;
}
