import {
  type QueryKey,
  type QueryMeta,
  type UseQueryResult,
  useQuery,
} from '@tanstack/react-query';
import type {
  Breakdown,
  BuildingHistory,
  BuildingQuery,
  CategoryQuery,
  DealsQuery,
  JeonseRatio,
  ListedDeal,
  MonthDeals,
  PriceCheck,
  PriceCheckQuery,
  Prices,
  Ranking,
} from '@villa/domain/api/prices';
import { FIRST_MONTH } from '@villa/domain/months';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import { getJson } from '@/lib/api';
import type { Range } from '@/utils/prices/view';

export const PRICES_KEY = ['prices'];
const OPENS_OFFLINE = { persist: true };

interface Read<Body> {
  queryKey: QueryKey;
  queryFn: () => Promise<Body>;
  meta: QueryMeta;
}

function read<Body>(path: string, params: object): Read<Body> {
  return {
    queryKey: [...PRICES_KEY, path, params],
    queryFn: () => getJson<Body>(path, params),
    meta: OPENS_OFFLINE,
  };
}

/** Both long ranges share one read of the whole history. */
export function pricesRead(
  { regionCode, category }: CategoryQuery,
  range: Range = '2y',
): Read<Prices> {
  const from = range === '2y' ? undefined : FIRST_MONTH;
  return read('/prices', { regionCode, category, from });
}

export function useBreakdown(query: CategoryQuery): UseQueryResult<Breakdown> {
  return useQuery(read<Breakdown>('/prices/breakdown', query));
}

export function useRanking(query: CategoryQuery): UseQueryResult<Ranking> {
  return useQuery(read<Ranking>('/prices/ranking', query));
}

export function useJeonseRatio(
  regionCode: string,
): UseQueryResult<JeonseRatio> {
  return useQuery(read<JeonseRatio>('/prices/jeonse-ratio', { regionCode }));
}

export function usePriceCheck(
  query: PriceCheckQuery,
): UseQueryResult<PriceCheck> {
  return useQuery(read<PriceCheck>('/prices/check', query));
}

export function useMonthDeals(
  params: DealsQuery,
): PagedQuery<ListedDeal, MonthDeals> {
  return usePagedQuery<ListedDeal, MonthDeals>({
    queryKey: [...PRICES_KEY, 'deals'],
    path: '/prices/deals',
    params,
    meta: OPENS_OFFLINE,
  });
}

export function useBuildingHistory(
  params: BuildingQuery,
): PagedQuery<ListedDeal, BuildingHistory> {
  return usePagedQuery<ListedDeal, BuildingHistory>({
    queryKey: [...PRICES_KEY, 'building'],
    path: '/prices/building',
    params,
    meta: OPENS_OFFLINE,
  });
}

/** The chart's figures for one month alone. */
export function useMonthPoint({
  regionCode,
  category,
  month,
}: DealsQuery): UseQueryResult<Prices> {
  return useQuery(
    read<Prices>('/prices', { regionCode, category, from: month, to: month }),
  );
}
