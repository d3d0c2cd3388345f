import { GENDERS } from '@villa/domain/api/accounts';
import {
  DEFAULT_TREND_LIMIT,
  MEASURES_OF,
  type TrendCounts,
  type TrendDimension,
  type TrendsQuery,
  type TrendsResponse,
} from '@villa/domain/api/trends';
import { AREA_BANDS, PRICE_BANDS } from '@villa/domain/bands';
import { monthRange, type Month } from '@villa/domain/months';
import { labelsOf } from './labels';
import type { Figures } from './load-figures';
import { countsIn, periodOf, rangeAsked } from './period';
import { COUNTRY } from './scopes';

type Row = TrendCounts & { key: string };

/** These keep their order, and are listed even when empty. */
const FIXED_KEYS: Partial<Record<TrendDimension, readonly string[]>> = {
  price_band: PRICE_BANDS,
  area_band: AREA_BANDS,
  gender: GENDERS,
};

function ranked(rows: Row[]): Row[] {
  return rows
    .filter(({ total }) => total > 0)
    .sort((a, b) => b.total - a.total || (a.key < b.key ? -1 : 1));
}

/** `query.regionCode` must be a code of today. */
export function answerTrends(
  figures: Figures,
  query: TrendsQuery,
  lastEnded: Month,
): TrendsResponse {
  const {
    dimension,
    measure = MEASURES_OF[dimension][0],
    regionCode,
    limit = DEFAULT_TREND_LIMIT,
  } = query;
  const scope = regionCode ?? COUNTRY;
  const counted = figures.measures[measure];
  const latestMonth = counted.months.at(-1) ?? null;
  const { from, to } = rangeAsked(query, latestMonth, lastEnded);
  const period = periodOf(latestMonth ? monthRange(from, to) : [], (month) =>
    counted.stateOf(scope, month),
  );

  const counts = counted.cube.rows(dimension, scope);
  const rowOf = (key: string): Row => ({
    key,
    ...countsIn(period, counts.get(key), counted.withholds),
  });
  const fixedRows = FIXED_KEYS[dimension]?.map(rowOf);
  const rows = fixedRows ?? ranked([...counts.keys()].map(rowOf));

  return {
    dimension,
    measure,
    regionCode: regionCode ?? null,
    from,
    to,
    firstMonth: counted.months[0] ?? null,
    latestMonth,
    months: period.months,
    provisional: period.states.map((state) => state === 'marked'),
    series: (fixedRows ?? rows.slice(0, limit)).map(({ key, ...row }) => ({
      key,
      ...labelsOf(dimension, key, figures.lines),
      ...row,
    })),
    seriesCount: rows.length,
    overall: countsIn(
      period,
      counted.cube.rows('overall', scope).get(''),
      counted.withholds,
    ),
    preceding: period.preceding,
    missingProvinces: counted.missingProvinces(scope),
    stationsLoaded: figures.lines.size > 0,
  };
}
