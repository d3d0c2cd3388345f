import type { PricePoint } from '@villa/domain/api/prices';
import type { TFunction } from 'i18next';
import type { Format } from '@/utils/format';
import { isThin, middleHalfText } from '@/utils/prices/figures';

export interface MonthWords {
  title: string;
  /** Empty for a month that was never loaded. */
  deals: string;
  detail: string;
  /** All of it for a screen reader. */
  spoken: string;
}

/** Why a month has no figure, or why its figure is weak. Empty for an ordinary month. */
export function caveatsOf(point: PricePoint, t: TFunction): string[] {
  if (!point.loaded) return [t('prices.chart.notLoaded')];
  return [
    ...(point.sampleCount === 0 ? [t('prices.chart.noDeals')] : []),
    ...(point.sampleCount > 0 && isThin(point) ? [t('prices.thin')] : []),
    ...(point.provisional ? [t('prices.provisional')] : []),
  ];
}

export function describeMonth(
  point: PricePoint,
  t: TFunction,
  format: Format,
): MonthWords {
  const { medianPerM2: median, sampleCount: count } = point;
  const month = format.month(point.month);
  const deals = point.loaded ? t('prices.deals', { count }) : '';
  const caveats = caveatsOf(point, t);
  const figures = median === null ? [] : [format.unitPrice(median), deals];
  return {
    title: median === null ? month : `${month} · ${format.unitAmount(median)}`,
    deals,
    detail:
      caveats.join(' · ') ||
      `${t('prices.chart.middleHalf')} ${middleHalfText(point, format)}`,
    spoken: [month, ...figures, ...caveats].join(', '),
  };
}
