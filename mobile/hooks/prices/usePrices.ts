import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import type { CategoryQuery, Prices } from '@villa/domain/api/prices';
import type { Range } from '@/utils/prices/view';
import { pricesRead } from './queries';

export function usePrices(
  { regionCode, category }: CategoryQuery,
  range: Range,
): UseQueryResult<Prices> {
  return useQuery({
    ...pricesRead({ regionCode, category }, range),
    // The headline is the same in every range, so it stays while a longer one loads.
    placeholderData: (previous) =>
      previous?.regionCode === regionCode && previous.category === category
        ? previous
        : undefined,
  });
}
