import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { ListingView } from '@villa/domain/api/listings';
import { MAX_PAGE_SIZE } from '@villa/domain/api/paging';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { api } from '@/lib/api';
import type { ApiFailure } from '@/lib/failure';
import { useUser } from '@/stores/session';

export const FAVOURITES_KEY = ['listings', 'favourites'];

export function useFavourites(): PagedQuery<ListingView> {
  return usePagedQuery({
    queryKey: FAVOURITES_KEY,
    path: '/me/favourites',
    params: { pageSize: MAX_PAGE_SIZE },
    enabled: useUser() !== null,
    background: true,
    meta: { persist: true, essential: true, account: true },
  });
}

interface FavouriteChange {
  id: string;
  saved: boolean;
}

export function useSetFavourite(): UseMutationResult<
  unknown,
  ApiFailure,
  FavouriteChange
> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: ({ id, saved }: FavouriteChange) =>
      api.request({
        method: saved ? 'PUT' : 'DELETE',
        url: `/me/favourites/${id}`,
      }),
    onSuccess: () => client.invalidateQueries({ queryKey: ['listings'] }),
    scope: { id: 'favourites' },
  });
}
