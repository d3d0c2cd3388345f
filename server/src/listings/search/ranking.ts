import type { PageQuery } from '@villa/domain/api/paging';
import { rankedPage } from '@villa/domain/ranked-page';
import type { Entry } from './entries';

export type Rank = (entry: Entry) => number;

function newestThenById(a: Entry, b: Entry): number {
  return b.postedAt - a.postedAt || Number(a.id > b.id) - Number(a.id < b.id);
}

/** One page, lowest rank first. Ties always fall the same way, so that pages never overlap. */
export function pageByRank(
  entries: readonly Entry[],
  rankOf: Rank,
  query: PageQuery,
): Entry[] {
  return rankedPage(entries, rankOf, newestThenById, query);
}
