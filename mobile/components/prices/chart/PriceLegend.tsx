import { THIN_SAMPLE } from '@villa/domain/api/prices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartLegend, type LegendItem } from '@/components/charts/ChartLegend';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/hooks/useTheme';
import type { PriceChartModel } from '@/utils/prices/chart-model';
import { hasSpread, isThin } from '@/utils/prices/figures';

/** Explains only the marks that this chart has. */
export function PriceLegend({
  model: { series, lines, band },
}: {
  model: PriceChartModel;
}): ReactElement {
  const { t } = useTranslation();
  const { unitSymbol: unit } = useFormat();
  const { colors, series: palette } = useTheme();
  const [color] = palette;
  const grey = colors.secondary;
  const drawn = lines
    .flatMap(({ points }) => points.flatMap((point) => point ?? []))
    .filter(({ sampleCount }) => sampleCount > 0);
  const items: (LegendItem | false)[] = [
    band !== null && {
      mark: 'line',
      color,
      label: t('prices.chart.medianPer', { unit }),
    },
    band !== null &&
      series.some(hasSpread) && {
        mark: 'band',
        color,
        label: t('prices.chart.middleHalf'),
      },
    { mark: 'bar', color: grey, label: t('prices.chart.volume') },
    drawn.some(isThin) && {
      mark: 'hollow',
      color,
      label: t('prices.chart.under', { deals: THIN_SAMPLE }),
    },
    drawn.some(({ provisional }) => provisional) && {
      mark: 'dashed',
      color,
      label: t('prices.provisional'),
    },
    series.some(({ loaded }) => !loaded) && {
      mark: 'band',
      color: grey,
      label: t('prices.chart.notLoaded'),
    },
  ];
  return <ChartLegend items={items.filter((item) => item !== false)} />;
}
