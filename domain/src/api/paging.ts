export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;
export const MAX_PAGE = 10_000;

/** Pages count from 1. */
export interface PageQuery {
  page: number;
  pageSize: number;
}

export interface Page<Item> extends PageQuery {
  items: Item[];
  total: number;
}

export function pageOffset({ page, pageSize }: PageQuery): number {
  return (page - 1) * pageSize;
}

export function nextPage({
  page,
  pageSize,
  total,
}: Page<unknown>): number | undefined {
  return page * pageSize < total ? page + 1 : undefined;
}
