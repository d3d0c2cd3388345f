import quickselect from 'quickselect';
import { pageOffset, type PageQuery } from './api/paging';

/** The page that a full sort would give, without sorting the rest. It reorders `items`. */
export function rankedPage<Item>(
  items: Item[],
  compare: (a: Item, b: Item) => number,
  query: PageQuery,
): Item[] {
  const start = pageOffset(query);
  const end = Math.min(start + query.pageSize, items.length);
  if (start >= end) return [];
  quickselect(items, end - 1, 0, items.length - 1, compare);
  quickselect(items, start, 0, end - 1, compare);
  return items.slice(start, end).sort(compare);
}
