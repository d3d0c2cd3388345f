import type { Context } from '../../context';
import type { Reader, Store } from '../../db/store';
import { latestRevision } from '../revisions';
import { ENTRY_COLUMNS, entryOf, type Entry, type EntryRow } from './entries';

interface Catalogue {
  revision: number;
  byId: Map<string, Entry>;
  entries: Entry[];
  lastUpdate: Promise<unknown>;
}

const catalogues = new WeakMap<Store, Catalogue>();

async function applyChanges(
  catalogue: Catalogue,
  db: Reader,
  wanted: number,
): Promise<void> {
  if (catalogue.revision >= wanted) return;
  const changes = await db
    .selectFrom('listing_revisions')
    .leftJoin('listings', 'listings.id', 'listing_id')
    .select(['listing_id', 'revision', 'status', ...ENTRY_COLUMNS])
    .where('revision', '>', catalogue.revision)
    .execute();
  for (const change of changes) {
    if (change.status === 'active')
      catalogue.byId.set(change.listing_id, entryOf(change as EntryRow));
    else catalogue.byId.delete(change.listing_id);
    catalogue.revision = Math.max(catalogue.revision, change.revision);
  }
  catalogue.entries = [...catalogue.byId.values()];
}

/**
 * Every active listing, from memory. Each call first reads what any server has changed since the last,
 * so call it outside `store.read` and `store.write`.
 */
export async function activeEntries(store: Store): Promise<readonly Entry[]> {
  const catalogue = catalogues.get(store) ?? {
    revision: 0,
    byId: new Map(),
    entries: [],
    lastUpdate: Promise.resolve(),
  };
  catalogues.set(store, catalogue);
  const wanted = await latestRevision(store.db);
  // One update at a time, so that an older one never overwrites a newer.
  const update = (): Promise<void> => applyChanges(catalogue, store.db, wanted);
  await (catalogue.lastUpdate = catalogue.lastUpdate.then(update, update));
  return catalogue.entries;
}

/** Loads the catalogue ahead of the first search. */
export async function warmListings({ store }: Context): Promise<void> {
  await activeEntries(store);
}
