import { isMarketDeal, type Deal, type DealType } from '@villa/domain/deals';
import { lastFullMonth, type Month } from '@villa/domain/months';
import type { Context } from '../context';
import { RefusedFile } from '../tables';
import { feedTable, type FeedItem } from './feed-reply';
import { readDeals, type Reading } from './reading/read-deals';
import type { DealsReport } from './report';
import { storeSource, type StoreOutcome } from './storing/store-source';

function countMarket(deals: readonly Deal[]): number {
  return deals.reduce(
    (count, { flags }) => count + Number(isMarketDeal(flags)),
    0,
  );
}

function reportOn(
  { tally, months }: Reading,
  { changed, kept }: StoreOutcome,
): DealsReport {
  const refused = kept.flatMap(
    ({ month, districtCode }) =>
      tally.months.get(month)?.districts.get(districtCode) ?? [],
  );
  return {
    kind: 'deals',
    dealType: tally.dealType,
    rowsRead: tally.rowsRead,
    stored: tally.deals.length - refused.length,
    marketDeals: countMarket(tally.deals) - countMarket(refused),
    skipped:
      refused.length > 0
        ? { ...tally.skipped, older_download: refused.length }
        : tally.skipped,
    months: months.map(({ month }) => month).sort(),
    changed,
    kept,
    problems: tally.problems,
  };
}

/** Stores the tables of one file in one transaction, so that readers see all of it or none. */
export function storeReadings(
  context: Context,
  readings: readonly Reading[],
  force: boolean,
): Promise<DealsReport[]> {
  return context.store.write(async (tx) => {
    const reports: DealsReport[] = [];
    for (const reading of readings) {
      reports.push(
        reportOn(
          reading,
          await storeSource(tx, reading.months, context.now(), force),
        ),
      );
    }
    return reports;
  });
}

/** The items of all pages of one query. */
export interface FeedAnswer {
  dealType: DealType;
  districtCode: string;
  month: Month;
  items: readonly FeedItem[];
}

/**
 * A complete answer always replaces its district and month. An empty one erases nothing and returns null.
 * Throws a `RefusedFile` if the items are not villa deals of the type, district and month asked for.
 */
export async function storeFeedAnswer(
  context: Context,
  answer: FeedAnswer,
): Promise<DealsReport | null> {
  if (answer.items.length === 0) return null;
  const reading = readDeals(
    feedTable(answer.items),
    lastFullMonth(context.now()),
    'feed',
  );
  const isAsked = reading.months.every(
    ({ dealType, month, districts }) =>
      dealType === answer.dealType &&
      month === answer.month &&
      [...districts.keys()].every((code) => code === answer.districtCode),
  );
  if (!isAsked)
    throw new RefusedFile(
      'It holds deals of another type, district or month than was asked for.',
    );
  const [report = null] = await storeReadings(context, [reading], true);
  return report;
}
