import {
  useInfiniteQuery,
  type QueryKey,
  type QueryMeta,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { nextPage, type Page } from '@villa/domain/api/paging';
import { getJson } from '@/lib/api';

export interface Paged<Item, Body = Page<Item>> {
  items: Item[];
  total: number;
  pages: Body[];
}

interface PagedRequest {
  queryKey: QueryKey;
  path: string;
  params?: object;
  enabled?: boolean;
  staleTime?: number;
  background?: boolean;
  meta?: QueryMeta;
}

export type PagedQuery<Item, Body = Page<Item>> = UseInfiniteQueryResult<
  Paged<Item, Body>
>;

function joinPages<Item, Body extends Page<Item>>({
  pages,
}: {
  pages: Body[];
}): Paged<Item, Body> {
  return {
    items: pages.flatMap((page) => page.items),
    total: pages[0]?.total ?? 0,
    pages,
  };
}

/** Reads a paged route. `params` joins the key, so callers need not repeat them. */
export function usePagedQuery<Item, Body extends Page<Item> = Page<Item>>({
  queryKey,
  path,
  params,
  background,
  ...options
}: PagedRequest): PagedQuery<Item, Body> {
  return useInfiniteQuery({
    ...options,
    queryKey: [...queryKey, params],
    queryFn: ({ pageParam }) =>
      getJson<Body>(path, { ...params, page: pageParam }, { background }),
    initialPageParam: 1,
    getNextPageParam: nextPage,
    select: joinPages<Item, Body>,
  });
}
