import type { Entitlement, Tier } from './entitlement';
import { getFeatureAccess, type PaidFeature, unlocksFeature } from './featureAccess';

export type ProductId = 'annualVip' | 'lifetimeVip' | 'lifetimeSvip' | 'svipUpgrade';

export interface Product {
  id: ProductId;
  /** Formatted by the store, with its currency. */
  price: string;
}

const PRODUCT_TIERS: Record<ProductId, Tier> = {
  annualVip: 'vip',
  lifetimeVip: 'vip',
  lifetimeSvip: 'svip',
  svipUpgrade: 'svip',
};

/** Lists the products that add something to `entitlement`, cheapest first. */
export function listOfferedProductIds(entitlement: Entitlement, now: Date): ProductId[] {
  switch (getFeatureAccess(entitlement, now).tier) {
    case 'free':
      return ['annualVip', 'lifetimeVip', 'lifetimeSvip'];
    case 'vip':
      return entitlement.source === 'lifetimeVip' ? ['svipUpgrade'] : ['lifetimeVip', 'lifetimeSvip'];
    case 'svip':
      return [];
  }
}

/** Returns the first product that unlocks `feature`, or else the first product. */
export function findDefaultProduct(products: readonly Product[], feature?: PaidFeature): Product | undefined {
  return products.find(({ id }) => feature && unlocksFeature(PRODUCT_TIERS[id], feature)) ?? products.at(0);
}
