import { findRegion } from '@villa/domain/regions';
import { useSavedRegions } from '@/stores/saved-regions';

export interface QuickRegion {
  code: string;
  pinned: boolean;
}

/** Pinned regions, then recent ones, leaving out codes that have since been retired. */
export function useQuickRegions(): QuickRegion[] {
  const { pinned, recent } = useSavedRegions();
  return [...new Set([...pinned, ...recent])]
    .filter((code) => findRegion(code))
    .map((code) => ({ code, pinned: pinned.includes(code) }));
}
