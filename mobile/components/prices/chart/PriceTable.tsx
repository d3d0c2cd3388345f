import { type ReactElement, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartTable } from '@/components/charts/ChartTable';
import { useFormat } from '@/hooks/useFormat';
import type { PriceChartModel } from '@/utils/prices/chart-model';
import { medianText, middleHalfText } from '@/utils/prices/figures';
import { caveatsOf } from './describe-point';

export const PriceTable = memo(function PriceTable({
  model: { series, lines },
}: {
  model: PriceChartModel;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const overlays = lines.slice(1);
  return (
    <ChartTable
      caption={t('prices.chart.table', { unit: format.unitSymbol })}
      columns={[
        t('prices.chart.month'),
        t('prices.chart.median'),
        t('prices.chart.middleHalf'),
        t('prices.chart.volume'),
        ...overlays.map(({ label }) => label),
      ]}
      rows={series.map((point, index) => [
        [format.month(point.month), ...caveatsOf(point, t)].join(', '),
        medianText(point, format),
        middleHalfText(point, format),
        format.count(point.sampleCount),
        ...overlays.map(({ points }) => medianText(points[index], format)),
      ])}
    />
  );
});
