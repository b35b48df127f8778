import type { ProductId } from '@cuelight/domain';
import { useEffect, useState } from 'react';
import { useDevice, useServices } from '../../hooks/useRuntime';

export type Prices = Partial<Record<ProductId, string>>;

/** Loads the store's localized prices, and again after a failure when the connection returns. */
export function usePrices(): { prices: Prices | 'loading' | 'failed'; reloadPrices(): void } {
  const { billing } = useServices();
  const isOnline = useDevice((state) => state.isOnline);
  const [prices, setPrices] = useState<Prices | 'loading' | 'failed'>('loading');

  useEffect(() => {
    if (isOnline) setPrices((current) => (current === 'failed' ? 'loading' : current));
  }, [isOnline]);

  useEffect(() => {
    if (prices !== 'loading') return;
    billing.getProducts().then(
      (products) => {
        const entries = products.map(({ id, displayPrice }) => [id, displayPrice]);
        setPrices(products.length === 0 ? 'failed' : Object.fromEntries(entries));
      },
      () => setPrices('failed'),
    );
  }, [billing, prices]);

  return { prices, reloadPrices: () => setPrices('loading') };
}
