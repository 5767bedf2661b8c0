import { useEffect, useState } from 'react';

import type { Product } from '@/domain/membership/products';

import { useServices } from './useServices';

interface ProductsRequest {
  isLoading: boolean;
  /** Empty while loading and after a failure. */
  products: Product[];
  retryCount: number;
  retryRequest: () => void;
}

/** Requests the products and their prices from Billing on mount. */
export function useProducts(): ProductsRequest {
  const { billing } = useServices();
  const [products, setProducts] = useState<Product[] | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    void billing
      .getProducts()
      .then((result) => setProducts(result.status === 'success' ? result.products : []));
  }, [billing, retryCount]);

  function retryRequest(): void {
    setProducts(null);
    setRetryCount(retryCount + 1);
  }

  return { isLoading: products === null, products: products ?? [], retryCount, retryRequest };
}
