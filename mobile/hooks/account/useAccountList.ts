import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';

// Other people change these lists, so each visit asks again.
const OPTIONS = { staleTime: 0, meta: { account: true } };

export function useAccountList<Item>(
  key: string,
  path: string,
  params?: object,
): PagedQuery<Item> {
  return usePagedQuery<Item>({
    ...OPTIONS,
    queryKey: [key, path],
    path,
    params,
  });
}
