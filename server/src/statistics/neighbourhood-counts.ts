import { DISTRICTS } from '@villa/domain/regions';
import { perFiguresVersion } from '../db/figures-version';
import type { Reader } from '../db/store';
import type { DealCounts } from './deal-counts';

/** By district code, then by name: the market deals of both types and all months. */
export type NeighbourhoodCounts = ReadonlyMap<
  string,
  ReadonlyMap<string, number>
>;

async function countNeighbourhoods(db: Reader): Promise<NeighbourhoodCounts> {
  const totals = new Map(
    DISTRICTS.map(({ code }) => [code, new Map<string, number>()]),
  );
  const rows = await db.selectFrom('deal_counts').select('districts').execute();
  for (const row of rows) {
    for (const { districtCode, neighbourhoods } of JSON.parse(
      row.districts,
    ) as DealCounts[]) {
      const total = totals.get(districtCode);
      for (const name in neighbourhoods)
        total?.set(name, (total.get(name) ?? 0) + (neighbourhoods[name] ?? 0));
    }
  }
  return totals;
}

/** Every neighbourhood that has had a deal. It reads the whole history, and is cached until the figures change. */
export const readNeighbourhoodCounts: (
  db: Reader,
) => Promise<NeighbourhoodCounts> = perFiguresVersion(countNeighbourhoods);
