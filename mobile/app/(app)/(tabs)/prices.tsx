import type { ReactElement } from 'react';
import { PriceLookup } from '@/components/prices/PriceLookup';
import { useIsPriceViewRestored } from '@/stores/last-price-view';

export default function PricesScreen(): ReactElement | null {
  return useIsPriceViewRestored() ? <PriceLookup /> : null;
}
