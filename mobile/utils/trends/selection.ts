import type { TrendSeries } from '@villa/domain/api/trends';

export const MOST_CHARTED = 5;
const CHARTED_AT_FIRST = 3;

/** The chosen rows that this answer holds, or else its largest. */
export function chartedKeys(
  series: readonly TrendSeries[],
  chosen: readonly string[],
): string[] {
  const held = [...new Set(chosen)].filter((key) =>
    series.some((row) => row.key === key),
  );
  if (held.length > 0) return held.slice(0, MOST_CHARTED);
  return series
    .filter(({ total }) => total > 0)
    .sort((a, b) => b.total - a.total)
    .slice(0, CHARTED_AT_FIRST)
    .map(({ key }) => key);
}

/** One row always stays, and one too many pushes out the oldest. */
export function toggled(keys: readonly string[], key: string): string[] {
  if (!keys.includes(key)) return [...keys, key].slice(-MOST_CHARTED);
  return keys.length > 1 ? keys.filter((other) => other !== key) : [key];
}
