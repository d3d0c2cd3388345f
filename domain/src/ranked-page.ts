import quickselect from 'quickselect';
import { pageOffset, type PageQuery } from './api/paging';

type Compare<Item> = (a: Item, b: Item) => number;

/** Moves the items that a sort would put from `start` up to `end` there, in any order but with both ends right. */
function gather<Item>(
  items: Item[],
  start: number,
  end: number,
  compare: Compare<Item>,
): void {
  quickselect(items, end - 1, 0, items.length - 1, compare);
  if (start < end - 1) quickselect(items, start, 0, end - 2, compare);
}

/** The page that a full sort by rank, lowest first, would give, without sorting the rest. */
export function rankedPage<Item>(
  items: readonly Item[],
  rankOf: (item: Item) => number,
  breakTie: Compare<Item>,
  query: PageQuery,
): Item[] {
  const start = pageOffset(query);
  const end = Math.min(start + query.pageSize, items.length);
  if (start >= end) return [];

  // Bare numbers are quick to select among, so they first narrow the page to a range of ranks.
  const ranks = new Float64Array(items.length);
  items.forEach((item, index) => (ranks[index] = rankOf(item)));
  const selected = ranks.slice();
  gather(selected as unknown as number[], start, end, (a, b) => a - b);
  const [lowest = 0, highest = 0] = [selected[start], selected[end - 1]];

  let before = 0;
  const inRange: { item: Item; rank: number }[] = [];
  for (let index = 0; index < ranks.length; index++) {
    const rank = ranks[index] ?? 0;
    if (rank < lowest) before++;
    else if (rank <= highest)
      inRange.push({ item: items[index] as Item, rank });
  }
  const compare: Compare<(typeof inRange)[number]> = (a, b) =>
    a.rank - b.rank || breakTie(a.item, b.item);
  gather(inRange, start - before, end - before, compare);
  return inRange
    .slice(start - before, end - before)
    .sort(compare)
    .map(({ item }) => item);
}
