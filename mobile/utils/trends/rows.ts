import type { TrendSeries, TrendsResponse } from '@villa/domain/api/trends';
import { bandColours } from '@/constants/band-colours';
import type { Theme } from '@/constants/theme';
import { isBandDimension, percentOf } from './figures';
import { lineColourIn } from './line-colours';
import { rowName, type RowName, type Words } from './wording';

export interface TrendRow extends TrendSeries, RowName {
  /** Equal totals share a rank. */
  rank: number;
  share: number;
  /** Of its bar and its line in the charts. */
  paint: string;
  charted: boolean;
}

function colourOf(
  theme: Theme,
  { dimension }: TrendsResponse,
  position: number,
  chartPosition: number,
): string | undefined {
  if (isBandDimension(dimension))
    return bandColours[theme.dark ? 'dark' : 'light'][dimension][position];
  return theme.series[dimension === 'gender' ? position : chartPosition];
}

/** An answer's rows as the screen shows them. A region has a colour only while it is charted. */
export function trendRows(
  words: Words,
  theme: Theme,
  trends: TrendsResponse,
  charted: readonly string[],
): TrendRow[] {
  return trends.series.map((row, position) => ({
    ...row,
    ...rowName(words, trends, row),
    rank: trends.series.filter(({ total }) => total > row.total).length + 1,
    share: percentOf(row.total, trends.overall.total),
    paint:
      (row.colour && lineColourIn(theme, row.colour)) ??
      colourOf(theme, trends, position, charted.indexOf(row.key)) ??
      theme.colors.inputBorder,
    charted: charted.includes(row.key),
  }));
}
