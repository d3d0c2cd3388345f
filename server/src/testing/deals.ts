import type { Deal } from '@villa/domain/deals';
import type { Context } from '../context';
import { storeSource, wholeMonth, type SourceMonth } from '../records';

/** An older villa sold in 화곡동 for 4,000,000 KRW per m², unless told otherwise. */
export function makeDeal(overrides: Partial<Deal> = {}): Deal {
  return {
    dealType: 'sale',
    districtCode: '11500',
    neighbourhood: '화곡동',
    lot: '100-1',
    building: '한빛빌라',
    month: '2024-05',
    day: 15,
    price: 200_000_000,
    areaM2: 50,
    floor: 2,
    builtYear: 2005,
    flags: 0,
    ...overrides,
  };
}

/**
 * Stores deals with their statistics, replacing each district and month that they name.
 * A month is provisional if the context's clock is within 31 days of its end.
 */
export async function importDeals(
  context: Context,
  deals: readonly Partial<Deal>[],
): Promise<void> {
  const months = new Map<string, SourceMonth>();
  for (const deal of deals.map((each) => makeDeal(each))) {
    const { dealType, month, districtCode } = deal;
    const source =
      months.get(dealType + month) ?? wholeMonth(dealType, month, new Map());
    const district = source.districts.get(districtCode) ?? [];
    district.push(deal);
    source.districts.set(districtCode, district);
    months.set(dealType + month, source);
  }
  await context.store.write((tx) =>
    storeSource(tx, [...months.values()], context.now(), true),
  );
}
