import {
  DEFAULT_SERIES_MONTHS,
  type PriceFigure,
  type PricePoint,
  type Prices,
} from '@villa/domain/api/prices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatCard, StatGrid } from '@/components/ui/StatCard';
import { useFormat } from '@/hooks/useFormat';
import { NO_FIGURE, summarisePeriod } from '@/utils/prices/figures';
import { UnitPrice } from '../UnitPrice';

function priceOf(figure: PriceFigure): ReactElement {
  return <UnitPrice figure={figure} variant="heading" />;
}

export function PeriodStats({
  prices,
}: {
  prices: Prices;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const series = prices.series.slice(-DEFAULT_SERIES_MONTHS);
  const { dealCount, monthsWithDeals, highest, lowest } =
    summarisePeriod(series);
  if (dealCount === 0) return null;

  const { recent } = prices;
  const months = series.length;
  const captionOf = (point: PricePoint): string =>
    `${format.month(point.month)} · ${t('prices.deals', { count: point.sampleCount })}`;
  return (
    <StatGrid>
      <StatCard
        icon="layers-outline"
        label={t('prices.stats.pooled', { months: recent?.months ?? 12 })}
        value={recent ? priceOf(recent) : NO_FIGURE}
        caption={
          recent
            ? t('prices.deals', { count: recent.sampleCount })
            : t('prices.notEnough')
        }
      />
      <StatCard
        icon="documents-outline"
        label={t('prices.stats.volume', { months })}
        value={format.count(dealCount)}
        caption={t('prices.stats.activeMonths', { count: monthsWithDeals })}
      />
      {highest && lowest && highest !== lowest && (
        <>
          <StatCard
            icon="trending-up"
            label={t('prices.stats.highest', { months })}
            value={priceOf(highest)}
            caption={captionOf(highest)}
          />
          <StatCard
            icon="trending-down"
            label={t('prices.stats.lowest', { months })}
            value={priceOf(lowest)}
            caption={captionOf(lowest)}
          />
        </>
      )}
    </StatGrid>
  );
}
