import {
  MEASURES_OF,
  TREND_DIMENSIONS,
  type TrendDimension,
  type TrendMeasure,
  type TrendsQuery,
} from '@villa/domain/api/trends';
import {
  FIRST_MONTH,
  MONTH_PATTERN,
  clampMonth,
  type Month,
} from '@villa/domain/months';
import { currentRegionCode, districtCodeOf } from '@villa/domain/regions';

export const PRESETS = ['1y', '3y', '5y', 'all'] as const;
export type Preset = (typeof PRESETS)[number];
const PRESET_MONTHS = { '1y': 12, '3y': 36, '5y': 60, all: undefined };
// The country has about fifty lines, and the smaller cities' come last.
const LINE_LIMIT = 100;

export interface MonthRange {
  from: Month;
  to: Month;
}

/** All that a link restores. */
export interface TrendsView {
  dimension: TrendDimension;
  measure: TrendMeasure;
  regionCode: string | undefined;
  range: Preset | MonthRange;
  /** Keys of the rows in the history chart. Empty means the largest few. */
  rows: string[];
}

type ParamName =
  'dimension' | 'measure' | 'regionCode' | 'range' | 'from' | 'to' | 'rows';
type TrendsParams = Record<ParamName, string | undefined>;
type LinkParams = Partial<Record<ParamName, string | string[]>>;

function oneOf<Value extends string>(
  options: readonly [Value, ...Value[]],
  wanted: unknown,
): Value {
  return options.find((option) => option === wanted) ?? options[0];
}

function monthIn(param: unknown): Month | undefined {
  return typeof param === 'string' && MONTH_PATTERN.test(param)
    ? param
    : undefined;
}

function rangeIn(params: LinkParams, lastMonth: Month): TrendsView['range'] {
  const [from, to] = [monthIn(params.from), monthIn(params.to)];
  if (!from && !to) return oneOf(PRESETS, params.range);
  const ends = [from ?? FIRST_MONTH, to ?? lastMonth].map((month) =>
    clampMonth(month, FIRST_MONTH, lastMonth),
  );
  const [first = FIRST_MONTH, last = lastMonth] = ends.sort();
  return { from: first, to: last };
}

function regionIn(param: unknown): string | undefined {
  const region = currentRegionCode(String(param));
  return 'code' in region
    ? (districtCodeOf(region.code) ?? region.code)
    : undefined;
}

/** Anyone can edit a link, so whatever makes no sense gives way to the default. */
export function viewFromParams(
  params: LinkParams,
  lastMonth: Month,
): TrendsView {
  const dimension = oneOf(TREND_DIMENSIONS, params.dimension);
  return {
    dimension,
    measure: oneOf(MEASURES_OF[dimension], params.measure),
    regionCode: regionIn(params.regionCode),
    range: rangeIn(params, lastMonth),
    rows: params.rows ? String(params.rows).split(',') : [],
  };
}

export function paramsOf({
  range,
  rows,
  ...rest
}: Partial<TrendsView>): Partial<TrendsParams> {
  return {
    ...rest,
    ...(typeof range === 'string' && { range, from: undefined, to: undefined }),
    ...(typeof range === 'object' && { range: undefined, ...range }),
    ...(rows && { rows: rows.join(',') || undefined }),
  };
}

export function queryOf({
  dimension,
  measure,
  regionCode,
  range,
}: TrendsView): TrendsQuery {
  return {
    dimension,
    measure,
    regionCode,
    ...(typeof range === 'string' ? { last: PRESET_MONTHS[range] } : range),
    limit: dimension === 'line' ? LINE_LIMIT : undefined,
  };
}
