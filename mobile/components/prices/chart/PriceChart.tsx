import type { Prices } from '@villa/domain/api/prices';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { usePriceLines } from '@/hooks/prices/usePriceLines';
import { useSettled } from '@/hooks/prices/useSettled';
import { useFormat } from '@/hooks/useFormat';
import { modelPriceChart } from '@/utils/prices/chart-model';
import { openDeals } from '@/utils/prices/routes';
import type { PriceView } from '@/utils/prices/view';
import { MonthReader } from './MonthReader';
import { PriceLayers } from './PriceLayers';
import { PriceLegend } from './PriceLegend';
import { PriceTable } from './PriceTable';

interface PriceChartProps extends Pick<PriceView, 'range' | 'overlay'> {
  prices: Prices;
  width: number;
}

export function PriceChart({
  prices,
  width,
  ...view
}: PriceChartProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { series, lines, overlayProblem } = usePriceLines(prices, view);
  const model = useMemo(
    () => modelPriceChart(series, lines, width, format, t),
    [series, lines, width, format, t],
  );
  const tabled = useSettled(model);
  const chart = useMemo(
    () =>
      model && (
        <>
          <MonthReader
            key={prices.regionCode}
            model={model}
            onOpenDeals={(month) => openDeals(prices, month)}
          >
            <PriceLayers model={model} />
          </MonthReader>
          <PriceLegend model={model} />
        </>
      ),
    [model, prices],
  );

  return (
    <Column gap="sm">
      {chart ?? <Notice tone="neutral" text={t('prices.chart.empty')} />}
      {overlayProblem && (
        <Notice tone="neutral" text={t(`prices.overlay.${overlayProblem}`)} />
      )}
      {tabled && <PriceTable model={tabled} />}
    </Column>
  );
}
