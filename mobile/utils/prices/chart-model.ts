import type { PricePoint } from '@villa/domain/api/prices';
import { pricePerUnit } from '@villa/domain/area';
import type { TFunction } from 'i18next';
import {
  type ValueAxis,
  gutterFor,
  countAxis,
  roundAxis,
  valueY,
} from '@/components/charts/axes';
import type { Heights } from '@/components/charts/paths';
import type { Plot } from '@/components/charts/plot';
import type { Format } from '@/utils/format';

export interface PriceLine {
  label: string;
  color: string;
  /** One per month of the chart. An overlay may lack some. */
  points: readonly (PricePoint | undefined)[];
}

export interface PlacedLine extends PriceLine {
  heights: Heights;
}

export interface PriceChartModel {
  series: readonly PricePoint[];
  pricePlot: Plot;
  priceAxis: ValueAxis;
  priceLabels: string[];
  volumePlot: Plot;
  volumeAxis: ValueAxis;
  volumeLabels: string[];
  /** Both plots as one, for the cursor. */
  wholePlot: Plot;
  /** The region's own line comes first. */
  lines: PlacedLine[];
  /** Null when lines are compared, which a band would blur. */
  band: { lower: Heights; upper: Heights } | null;
  barTops: Heights;
}

const PRICE_TOP = 9;
const PRICE_HEIGHT = 144;
const VOLUME_TOP = 175;
const VOLUME_HEIGHT = 30;
export const PLOTS_HEIGHT = VOLUME_TOP + VOLUME_HEIGHT;
/** The axis spans at least this share either side, so that a flat market is drawn flat. */
const LEAST_SPREAD = 0.05;
const LEAST_BAR_HEIGHT = 1.5;

function axisAround(values: number[]): ValueAxis {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const middle = (low + high) / 2;
  return roundAxis(
    Math.min(low, middle * (1 - LEAST_SPREAD)),
    Math.max(high, middle * (1 + LEAST_SPREAD)),
  );
}

/** Places every mark. Null when no month has a price. */
export function modelPriceChart(
  series: readonly PricePoint[],
  lines: readonly PriceLine[],
  width: number,
  format: Format,
  t: TFunction,
): PriceChartModel | null {
  // The axis is worked out in the unit shown, so that it is round in pyeong too.
  const shown = (perM2: number | null | undefined): number | null =>
    perM2 == null ? null : pricePerUnit(perM2, format.unit);
  const medians = lines.map(({ points }) =>
    points.map((point) => shown(point?.medianPerM2)),
  );
  const hasBand = lines.length === 1;
  const lower = hasBand ? series.map(({ p25PerM2 }) => shown(p25PerM2)) : [];
  const upper = hasBand ? series.map(({ p75PerM2 }) => shown(p75PerM2)) : [];
  const values = [...medians.flat(), ...lower, ...upper].filter(
    (value) => value !== null,
  );
  if (values.length === 0) return null;

  const priceAxis = axisAround(values);
  const priceLabels = priceAxis.ticks.map((tick) =>
    tick === 0 ? '0' : format.money(tick),
  );
  const volumeTop = countAxis(
    Math.max(1, ...series.map((point) => point.sampleCount)),
  ).max;
  const volumeLabels = ['', t('prices.chart.volumeTick', { deals: volumeTop })];
  const left = gutterFor([...priceLabels, ...volumeLabels]);
  const across = { left, width: width - left, count: series.length };
  const pricePlot = { ...across, top: PRICE_TOP, height: PRICE_HEIGHT };
  const place = (amounts: Heights = []): Heights =>
    amounts.map((amount) =>
      amount === null ? null : valueY(pricePlot, priceAxis, amount),
    );

  return {
    series,
    pricePlot,
    priceAxis,
    priceLabels,
    volumePlot: { ...across, top: VOLUME_TOP, height: VOLUME_HEIGHT },
    volumeAxis: { min: 0, max: volumeTop, ticks: [0, volumeTop] },
    volumeLabels,
    wholePlot: { ...pricePlot, height: PLOTS_HEIGHT - PRICE_TOP },
    lines: lines.map((line, index) => ({
      ...line,
      heights: place(medians[index]),
    })),
    band: hasBand ? { lower: place(lower), upper: place(upper) } : null,
    barTops: series.map(({ sampleCount }) =>
      sampleCount === 0
        ? null
        : PLOTS_HEIGHT -
          Math.max(LEAST_BAR_HEIGHT, (sampleCount / volumeTop) * VOLUME_HEIGHT),
    ),
  };
}

/** The two deal types can end in different months, so an overlay is matched by month. */
export function alignTo(
  series: readonly PricePoint[],
  other: readonly PricePoint[],
): (PricePoint | undefined)[] {
  const byMonth = new Map(other.map((point) => [point.month, point]));
  return series.map(({ month }) => byMonth.get(month));
}
