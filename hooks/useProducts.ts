import { useEffect, useState } from 'react';

import type { Product } from '@/domain/membership/products';

import { useAppStore } from './useAppStore';
import { useServices } from './useServices';

interface ProductsRequest {
  isLoading: boolean;
  /** Empty while loading and after a failure. */
  products: Product[];
  retryCount: number;
  retryRequest: () => void;
}

/** Requests the prices on mount. It also refreshes the entitlement, which decides what is offered. */
export function useProducts(): ProductsRequest {
  const { billing } = useServices();
  const refreshEntitlement = useAppStore((state) => state.refreshEntitlement);
  const [products, setProducts] = useState<Product[] | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    void refreshEntitlement();
    void billing
      .getProducts()
      .then((result) => setProducts(result.status === 'success' ? result.products : []));
  }, [billing, refreshEntitlement, retryCount]);

  function retryRequest(): void {
    setProducts(null);
    setRetryCount(retryCount + 1);
  }

  return { isLoading: products === null, products: products ?? [], retryCount, retryRequest };
}
