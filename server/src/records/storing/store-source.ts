import type { Deal, DealType } from '@villa/domain/deals';
import type { Month } from '@villa/domain/months';
import { bumpFiguresVersion } from '../../db/figures-version';
import type { Reader, Writer } from '../../db/store';
import {
  compareDeals,
  dealsOf,
  readBatches,
  replaceBatches,
} from '../../deals';
import { readReceipt, updateStatistics, writeReceipt } from '../../statistics';
import { isCovered, type SourceMonth } from '../cover';
import { judge, type Judgement, type StaleCause } from './judge';
import { clearEarly, isObtainedEarly, markEarly, noteDays } from './receive';

/** A district and month whose stored deals stayed, because the source looked older. */
export interface KeptMonth {
  dealType: DealType;
  districtCode: string;
  month: Month;
  cause: StaleCause;
  storedRows: number;
  offeredRows: number;
}

export interface StoreOutcome {
  /** False when the store is exactly as it was. */
  changed: boolean;
  kept: KeptMonth[];
}

interface Offer extends Judgement {
  districtCode: string;
  offered: Deal[];
  /** The stored deals within the cover, and the rest. */
  covered: Deal[];
  outside: Deal[];
  differs: boolean;
}

async function weighOffers(
  db: Reader,
  { dealType, month, cover, districts }: SourceMonth,
): Promise<Offer[]> {
  const batches = await readBatches(db, {
    dealType,
    districtCodes: [...districts.keys()],
    from: month,
    to: month,
  });
  const stored = new Map(
    batches.map((batch) => [batch.districtCode, dealsOf(batch)]),
  );
  return [...districts].map(([districtCode, offered]) => {
    offered.sort(compareDeals);
    const held = stored.get(districtCode) ?? [];
    const covered = held.filter((deal) => isCovered(deal, cover));
    const outside = held.filter((deal) => !isCovered(deal, cover));
    const isSame =
      stored.has(districtCode) &&
      covered.length === offered.length &&
      covered.every(
        (deal, at) => offered[at] && compareDeals(deal, offered[at]) === 0,
      );
    return {
      districtCode,
      offered,
      covered,
      outside,
      differs: !isSame,
      ...judge(covered, offered),
    };
  });
}

/** Returns whether the receipt changed. */
async function receive(
  tx: Writer,
  source: SourceMonth,
  taken: readonly Offer[],
  now: Date,
  force: boolean,
): Promise<boolean> {
  const { dealType, month, cover } = source;
  const receipt = await readReceipt(tx, dealType, month);
  const before = JSON.stringify(receipt);
  // A source that brings no deal anywhere in the month is a copy of an earlier one, and keeps its date.
  const isFresh = force || taken.some(({ bringsNew }) => bringsNew);
  const isEarly = isObtainedEarly(month, now);
  for (const area of source.askedAreas) noteDays(receipt, area, cover);
  for (const { districtCode, outside, differs } of taken) {
    noteDays(receipt, districtCode, cover);
    if (!isFresh && !differs) continue;
    if (isEarly) markEarly(receipt, districtCode, cover);
    else if (isFresh) clearEarly(receipt, districtCode, cover, outside);
  }
  if (JSON.stringify(receipt) === before) return false;
  await writeReceipt(tx, dealType, month, receipt);
  return true;
}

async function storeMonth(
  tx: Writer,
  source: SourceMonth,
  now: Date,
  force: boolean,
): Promise<StoreOutcome> {
  const { dealType, month } = source;
  const offers = await weighOffers(tx, source);
  const taken = offers.filter(({ stale }) => force || !stale);
  const replacements = new Map(
    taken
      .filter(({ differs }) => differs)
      .map(({ districtCode, offered, outside }) => [
        districtCode,
        outside.length > 0
          ? [...outside, ...offered].sort(compareDeals)
          : offered,
      ]),
  );
  if (replacements.size > 0) {
    await updateStatistics(
      tx,
      dealType,
      month,
      await replaceBatches(tx, dealType, month, replacements),
    );
  }
  const isReceiptChanged = await receive(tx, source, taken, now, force);
  const kept = offers.flatMap(({ districtCode, stale, covered, offered }) =>
    stale && !force
      ? {
          dealType,
          districtCode,
          month,
          cause: stale,
          storedRows: covered.length,
          offeredRows: offered.length,
        }
      : [],
  );
  return { changed: replacements.size > 0 || isReceiptChanged, kept };
}

/** Replaces what one source covers, with the statistics built on it. */
export async function storeSource(
  tx: Writer,
  months: readonly SourceMonth[],
  now: Date,
  force: boolean,
): Promise<StoreOutcome> {
  const outcomes: StoreOutcome[] = [];
  for (const source of months)
    outcomes.push(await storeMonth(tx, source, now, force));
  const changed = outcomes.some((outcome) => outcome.changed);
  if (changed) await bumpFiguresVersion(tx);
  return { changed, kept: outcomes.flatMap(({ kept }) => kept) };
}
