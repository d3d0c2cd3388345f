import { THIN_SAMPLE } from '@villa/domain/api/prices';
import { type ReactElement, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartLegend, type LegendItem } from '@/components/charts/ChartLegend';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/hooks/useTheme';
import type { PriceChartModel } from '@/utils/prices/chart-model';
import { hasSpread, isThin } from '@/utils/prices/figures';

interface Marks {
  median: boolean;
  band: boolean;
  thin: boolean;
  provisional: boolean;
  notLoaded: boolean;
}

const Legend = memo(function Legend(has: Marks): ReactElement {
  const { t } = useTranslation();
  const { unitSymbol: unit } = useFormat();
  const { colors, series } = useTheme();
  const [color] = series;
  const grey = colors.secondary;
  const items: (LegendItem | false)[] = [
    has.median && {
      mark: 'line',
      color,
      label: t('prices.chart.medianPer', { unit }),
    },
    has.band && { mark: 'band', color, label: t('prices.chart.middleHalf') },
    { mark: 'bar', color: grey, label: t('prices.chart.volume') },
    has.thin && {
      mark: 'hollow',
      color,
      label: t('prices.chart.under', { deals: THIN_SAMPLE }),
    },
    has.provisional && {
      mark: 'dashed',
      color,
      label: t('prices.provisional'),
    },
    has.notLoaded && {
      mark: 'band',
      color: grey,
      label: t('prices.chart.notLoaded'),
    },
  ];
  return <ChartLegend items={items.filter((item) => item !== false)} />;
});

/** Explains only the marks that this chart has. */
export function PriceLegend({
  model: { series, lines, band },
}: {
  model: PriceChartModel;
}): ReactElement {
  const drawn = lines
    .flatMap(({ points }) => points.flatMap((point) => point ?? []))
    .filter(({ sampleCount }) => sampleCount > 0);
  return (
    <Legend
      median={lines.length === 1}
      band={band !== null && series.some(hasSpread)}
      thin={drawn.some(isThin)}
      provisional={drawn.some(({ provisional }) => provisional)}
      notLoaded={series.some(({ loaded }) => !loaded)}
    />
  );
}
