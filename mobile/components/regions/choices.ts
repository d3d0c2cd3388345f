import type { BuildingMatch, SearchMatch } from '@villa/domain/api/regions';
import { findRegion } from '@villa/domain/regions';

export type Depth = 'district' | 'neighbourhood';

/** What the picker offers, and where each kind of choice goes. */
export interface RegionChoices {
  deepest: Depth;
  onPick: (code: string) => void;
  /** Adds "whole country" to the list of provinces. */
  onPickCountry?: () => void;
  /** Without it, buildings are left out of the search. */
  onPickBuilding?: (match: BuildingMatch) => void;
  /** Told of the region most likely to be picked next, so that its data can be fetched early. */
  onLikelyPick?: (code: string) => void;
}

const MAX_MATCHES_SHOWN = 15;

/** A neighbourhood stands for its district where the picker goes no deeper. */
export function codeWithin(code: string, deepest: Depth): string {
  const region = findRegion(code);
  return deepest === 'district' && region?.level === 'neighbourhood'
    ? (region.parentCode ?? code)
    : code;
}

export function offeredMatches(
  matches: readonly SearchMatch[],
  { onPickBuilding }: RegionChoices,
): SearchMatch[] {
  return matches
    .filter(({ kind }) => kind !== 'building' || onPickBuilding)
    .slice(0, MAX_MATCHES_SHOWN);
}
