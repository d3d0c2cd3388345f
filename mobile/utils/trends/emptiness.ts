import type { TrendsResponse } from '@villa/domain/api/trends';

export type Emptiness =
  'deals' | 'stations' | 'interest' | 'gender' | 'nothing' | 'noLines';

/** Why a panel has nothing to draw, or null if it has. */
export function emptinessOf({
  dimension,
  measure,
  latestMonth,
  stationsLoaded,
  overall,
  series,
}: TrendsResponse): Emptiness | null {
  if (latestMonth === null) {
    if (measure !== 'interest') return 'deals';
    return dimension === 'gender' ? 'gender' : 'interest';
  }
  if (dimension === 'line' && !stationsLoaded) return 'stations';
  if (series.some(({ total }) => total > 0)) return null;
  return dimension === 'line' && overall.total > 0 ? 'noLines' : 'nothing';
}
