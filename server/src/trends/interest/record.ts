import type { LatLng } from '@villa/domain/distance';
import { koreanMonth } from '@villa/domain/months';
import type { Context } from '../../context';
import './tables';

export interface InterestTarget {
  regionCode: string;
  position?: LatLng;
}

// Far more than a home seeker looks at, and it bounds what one account can add to the store.
export const REGIONS_PER_PERSON = 300;

/** Notes that a signed-in person looked there this month. Call it outside `store.read` and `store.write`. */
export async function recordInterest(
  { store, now }: Context,
  caller: { id: string } | null,
  { regionCode }: InterestTarget,
): Promise<void> {
  if (!caller) return;
  const month = koreanMonth(now());
  // Most visits repeat one already noted, and need not wait for the write lock.
  const noted = await store.db
    .selectFrom('interest_events')
    .select('region_code')
    .where('user_id', '=', caller.id)
    .where('month', '=', month)
    .execute();
  if (
    noted.length >= REGIONS_PER_PERSON ||
    noted.some((event) => event.region_code === regionCode)
  )
    return;

  await store.write((tx) =>
    tx
      .insertInto('interest_events')
      .values({ user_id: caller.id, month, region_code: regionCode })
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );
}
