import type { TrendsResponse } from '@villa/domain/api/trends';
import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import type { ValueAxis } from '@/components/charts/axes';
import {
  bandPath,
  barsPath,
  loneHeights,
  type Heights,
} from '@/components/charts/paths';
import { slotWidth, type Plot } from '@/components/charts/plot';
import { Card } from '@/components/ui/Card';
import { useWords } from '@/hooks/trends/useWords';
import { useTheme } from '@/hooks/useTheme';
import { percentOf, stackedShares } from '@/utils/trends/figures';
import type { TrendRow } from '@/utils/trends/rows';
import { MonthChart } from './MonthChart';
import type { ChartedRow } from './MonthReader';

const PERCENT_AXIS: ValueAxis = {
  min: 0,
  max: 100,
  ticks: [0, 25, 50, 75, 100],
};
// With fewer points per month than this, bars would shimmer, and the months are joined into areas.
const ROOM_FOR_BARS = 8;

interface LayerProps {
  plot: Plot;
  tops: Heights;
  bottoms: Heights;
  colour: string;
}

function Layer({ plot, tops, bottoms, colour }: LayerProps): ReactElement {
  const joined = slotWidth(plot) < ROOM_FOR_BARS;
  return (
    <G testID="mix-layer" fill={colour}>
      {joined && <Path d={bandPath(plot, bottoms, tops)} />}
      <Path d={barsPath(plot, joined ? loneHeights(tops) : tops, bottoms)} />
    </G>
  );
}

export function MixCard({
  trends,
  rows,
}: {
  trends: TrendsResponse;
  rows: TrendRow[];
}): ReactElement {
  const { t, format } = useWords();
  const { colors } = useTheme();
  const { overall, provisional } = trends;
  const stacked = stackedShares(rows, overall);
  const bands = rows.map(
    ({ key, name, paint: colour, values }, position): ChartedRow => ({
      key,
      name,
      colour,
      levels: stacked[position] ?? [],
      textAt: (index) => {
        const whole = overall.values[index];
        return whole
          ? format.percent(percentOf(values[index] ?? 0, whole))
          : '–';
      },
    }),
  );

  return (
    <Card
      testID="trends-mix"
      title={t('trends.mix.title')}
      subtitle={t('trends.mix.hint')}
    >
      <MonthChart
        label={t('trends.mix.title')}
        trends={trends}
        rows={bands}
        axis={PERCENT_AXIS}
        tickLabel={(tick) => format.percent(tick, 0)}
        draw={(plot, heights) => (
          <>
            {bands.map(({ key, colour }, position) => (
              <Layer
                key={key}
                plot={plot}
                tops={heights[position] ?? []}
                bottoms={
                  heights[position - 1] ??
                  provisional.map(() => plot.top + plot.height)
                }
                colour={colour}
              />
            ))}
            <Path
              d={barsPath(
                plot,
                provisional.map((marked) => (marked ? plot.top : null)),
                plot.top + plot.height,
              )}
              fill={colors.card}
              opacity={0.5}
            />
          </>
        )}
      />
    </Card>
  );
}
