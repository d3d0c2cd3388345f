import { useSyncExternalStore } from 'react';
import { useListingDrafts } from '@/stores/listing-drafts';

/** A form that opened before this would overwrite the draft with its blank values. */
export function useDraftsLoaded(): boolean {
  const { onFinishHydration, hasHydrated } = useListingDrafts.persist;
  return useSyncExternalStore(onFinishHydration, hasHydrated);
}
