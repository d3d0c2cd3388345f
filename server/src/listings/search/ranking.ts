import type { PageQuery } from '@villa/domain/api/paging';
import { rankedPage } from '@villa/domain/ranked-page';
import type { Entry } from './entries';

export type Rank = (entry: Entry) => number;

/** One page, lowest rank first. Ties go to the newest and then by id, so that pages never overlap. */
export function pageByRank(
  entries: readonly Entry[],
  rankOf: Rank,
  query: PageQuery,
): Entry[] {
  return rankedPage(
    entries.map((entry) => ({ entry, rank: rankOf(entry) })),
    (a, b) =>
      a.rank - b.rank ||
      b.entry.postedAt - a.entry.postedAt ||
      Number(a.entry.id > b.entry.id) - Number(a.entry.id < b.entry.id),
    query,
  ).map(({ entry }) => entry);
}
