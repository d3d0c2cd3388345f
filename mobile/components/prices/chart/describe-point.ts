import type { PricePoint } from '@villa/domain/api/prices';
import type { TFunction } from 'i18next';
import type { Format } from '@/utils/format';
import { isThin } from '@/utils/prices/figures';

/** Why a month has no figure, or why its figure is weak. Empty for an ordinary month. */
export function caveatsOf(point: PricePoint, t: TFunction): string[] {
  if (!point.loaded) return [t('prices.chart.notLoaded')];
  return [
    ...(point.sampleCount === 0 ? [t('prices.chart.noDeals')] : []),
    ...(point.sampleCount > 0 && isThin(point) ? [t('prices.thin')] : []),
    ...(point.provisional ? [t('prices.provisional')] : []),
  ];
}

export function spokenPoint(
  point: PricePoint,
  t: TFunction,
  format: Format,
): string {
  const figures =
    point.medianPerM2 === null
      ? []
      : [
          format.unitPrice(point.medianPerM2),
          t('prices.deals', { count: point.sampleCount }),
        ];
  return [format.month(point.month), ...figures, ...caveatsOf(point, t)].join(
    ', ',
  );
}
