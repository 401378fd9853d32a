import { useEffect, useState } from 'react';
import type { Product } from '@/services/billing';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/runtimeSlice';

/** `products` is null until the store answers, and empty if the store is unavailable. */
export function useProducts(): { products: Product[] | null; reloadProducts: () => void } {
  const { billing } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const [products, setProducts] = useState<Product[] | null>(null);

  useEffect(() => {
    if (isOnline && products === null)
      billing.getProducts().then(setProducts, () => setProducts([]));
  }, [billing, isOnline, products]);

  return { products, reloadProducts: () => setProducts(null) };
}
