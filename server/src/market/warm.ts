import { categoriesOffered } from '@villa/domain/categories';
import { CITIES, DISTRICTS, PROVINCES } from '@villa/domain/regions';
import type { Context } from '../context';
import { breakdownOf } from './breakdown';
import { jeonseRatioOf } from './jeonse-ratio';
import { type Market, openMarket } from './market';
import { pace } from './pace';
import { pricesOf } from './prices';
import { rankingOf } from './ranking';
import { loadBuildingIndex } from './search/building-index';
import { loadPlaces } from './search/place-index';

/** Derives what lookups would otherwise wait for, in short steps between which requests are answered. */
export async function warmMarket({ store, now }: Context): Promise<void> {
  const step = async (
    work: (market: Market) => Promise<unknown>,
  ): Promise<void> => {
    await store.read(async (db) => work(await openMarket(db, now())));
    await pace();
  };
  await step(({ db }) => loadPlaces(db));
  for (const { code } of DISTRICTS)
    await step((market) => jeonseRatioOf(market, { regionCode: code }));
  for (const { code: regionCode } of [...PROVINCES, ...CITIES]) {
    for (const category of categoriesOffered(regionCode)) {
      for (const answer of [pricesOf, breakdownOf, rankingOf])
        await step((market) => answer(market, { regionCode, category }));
    }
  }
  const index = await store.read(loadBuildingIndex);
  for (const { code } of DISTRICTS)
    await index.fetch(code, { context: store.db });
}
