export type ProductId = 'annualVip' | 'lifetimeVip' | 'lifetimeSvip' | 'svipUpgrade';

export interface Product {
  id: ProductId;
  /** Formatted by the store, with its currency. */
  price: string;
}
