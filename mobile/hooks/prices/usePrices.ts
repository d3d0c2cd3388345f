import {
  type UseQueryResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { CategoryQuery, Prices } from '@villa/domain/api/prices';
import { categoriesOffered } from '@villa/domain/categories';
import { useEffect } from 'react';
import type { Range } from '@/utils/prices/view';
import { pricesRead } from './queries';

const SIBLINGS_DELAY_MS = 150;

/** Once the figures are shown, fetches the region's other categories, so that a switch needs no wait. */
export function usePrices(
  { regionCode, category }: CategoryQuery,
  range: Range,
): UseQueryResult<Prices> {
  const client = useQueryClient();
  const query = useQuery({
    ...pricesRead({ regionCode, category }, range),
    // The headline is the same in every range, so it stays while a longer one loads.
    placeholderData: (previous) =>
      previous?.regionCode === regionCode && previous.category === category
        ? previous
        : undefined,
  });

  const isShown = query.data !== undefined;
  useEffect(() => {
    if (!isShown) return;
    const timer = setTimeout(() => {
      for (const sibling of categoriesOffered(regionCode))
        void client.prefetchQuery(
          pricesRead({ regionCode, category: sibling }, range),
        );
    }, SIBLINGS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [client, isShown, regionCode, range]);

  return query;
}
