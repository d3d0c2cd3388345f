import type { Month } from '@villa/domain/months';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useDeferredValue,
  useMemo,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MONTH_AXIS_HEIGHT } from '@/components/charts/ChartAxes';
import { ChartCursor } from '@/components/charts/ChartCursor';
import { ChartScrubber } from '@/components/charts/ChartScrubber';
import { SteadyBox } from '@/components/charts/SteadyBox';
import { typography } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { PLOTS_HEIGHT, type PriceChartModel } from '@/utils/prices/chart-model';
import { isThin } from '@/utils/prices/figures';
import { describeMonth } from './describe-point';
import { ComparedFigures, READOUT_HEIGHT, Readout } from './Readout';

interface MonthReaderProps {
  model: PriceChartModel;
  onOpenDeals: (month: Month) => void;
  /** The still layers. Passed in, they are not drawn again when the cursor moves. */
  children: ReactNode;
}

const styles = StyleSheet.create({
  chart: { height: PLOTS_HEIGHT + MONTH_AXIS_HEIGHT },
});

export function MonthReader({
  model: { series, lines, wholePlot },
  onOpenDeals,
  children,
}: MonthReaderProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const [month, setMonth] = useState<Month>();
  const point =
    series.find((each) => each.month === month) ??
    series.findLast(({ sampleCount }) => sampleCount > 0) ??
    series.at(-1);
  // The cursor keeps up with the finger. On a slow phone the words follow when there is time.
  const lagging = useDeferredValue(point);
  const read = lagging && series.includes(lagging) ? lagging : point;
  const words = useMemo(
    () => read && describeMonth(read, t, format),
    [read, t, format],
  );
  const openDeals = useCallback(
    () => read && onOpenDeals(read.month),
    [read, onOpenDeals],
  );
  if (!point || !read || !words) return null;

  const index = series.indexOf(point);
  const dots = lines.map(({ heights, points, color }) => ({
    y: heights[index] ?? null,
    color,
    hollow: isThin(points[index] ?? point),
  }));
  return (
    <>
      <SteadyBox height={READOUT_HEIGHT}>
        <Readout words={words} onOpenDeals={openDeals} />
      </SteadyBox>
      <View testID="price-chart" style={styles.chart}>
        {children}
        <ChartCursor plot={wholePlot} index={index} dots={dots} />
        <ChartScrubber
          plot={wholePlot}
          index={index}
          onChange={(next) => setMonth(series[next]?.month)}
          onActivate={openDeals}
          label={t('prices.chart.title')}
          valueText={words.spoken}
        />
      </View>
      {lines.length > 1 && (
        <SteadyBox height={lines.length * typography.small.lineHeight}>
          <ComparedFigures lines={lines} index={series.indexOf(read)} />
        </SteadyBox>
      )}
    </>
  );
}
