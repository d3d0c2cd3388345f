import {
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  ListingResponse,
  ValuationResponse,
} from '@villa/domain/api/listings';
import { useEffect } from 'react';
import { getJson } from '@/lib/api';
import { savedFavourite } from './useFavourites';

function listingPath(id: string): string {
  return `/listings/${encodeURIComponent(id)}`;
}

export function listingOptions(id: string): UseQueryOptions<ListingResponse> {
  return {
    queryKey: ['listings', 'one', id],
    queryFn: () => getJson<ListingResponse>(listingPath(id)),
    staleTime: 0,
    meta: { persist: true, account: true },
  };
}

export function useListing(id: string): UseQueryResult<ListingResponse> {
  const client = useQueryClient();
  // A favourite starts from the saved list, so that it opens offline.
  useEffect(() => {
    const { queryKey } = listingOptions(id);
    const saved = savedFavourite(client, id);
    if (saved && !client.getQueryData(queryKey))
      client.setQueryData(queryKey, saved.listing, { updatedAt: saved.at });
  }, [client, id]);
  return useQuery(listingOptions(id));
}

export function useValuation(id: string): UseQueryResult<ValuationResponse> {
  return useQuery({
    queryKey: ['listings', 'valuation', id],
    queryFn: () => getJson<ValuationResponse>(`${listingPath(id)}/valuation`),
    meta: { persist: true, account: true },
  });
}
