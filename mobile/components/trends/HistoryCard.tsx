import type { TrendsResponse } from '@villa/domain/api/trends';
import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { countAxis } from '@/components/charts/axes';
import {
  dotsPath,
  linePaths,
  loneHeights,
  type Heights,
} from '@/components/charts/paths';
import { slotWidth, type Plot } from '@/components/charts/plot';
import { Card } from '@/components/ui/Card';
import { useWords } from '@/hooks/trends/useWords';
import { useTheme } from '@/hooks/useTheme';
import type { TrendRow } from '@/utils/trends/rows';
import { MOST_CHARTED } from '@/utils/trends/selection';
import { amountText } from '@/utils/trends/wording';
import { MonthChart } from './MonthChart';
import type { ChartedRow } from './MonthReader';

// Points per month under which dots would touch, and a full-weight line would smear.
const ROOM_FOR_DOTS = 14;
const ROOM_FOR_FULL_LINE = 4;

interface HistoryLineProps {
  plot: Plot;
  heights: Heights;
  marked: boolean[];
  colour: string;
}

function HistoryLine({
  plot,
  heights,
  marked,
  colour,
}: HistoryLineProps): ReactElement {
  const { colors } = useTheme();
  const room = slotWidth(plot);
  const { solid, dashed } = linePaths(plot, heights, marked);
  const dots = room >= ROOM_FOR_DOTS ? heights : loneHeights(heights);
  return (
    <G
      fill="none"
      stroke={colour}
      strokeWidth={room >= ROOM_FOR_FULL_LINE ? 2.25 : 1.5}
      strokeLinejoin="round"
    >
      <Path testID="history-line" d={solid} />
      <Path d={dashed} strokeDasharray="4 3" />
      <Path
        d={dotsPath(plot, dots, 2.75)}
        fill={colors.card}
        strokeWidth={1.75}
      />
    </G>
  );
}

export function HistoryCard({
  trends,
  rows,
}: {
  trends: TrendsResponse;
  rows: TrendRow[];
}): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const charted = rows.map(({ key, fullName, colour, values }): ChartedRow => ({
    key,
    name: fullName,
    colour,
    levels: values,
    textAt: (index) => {
      const value = values[index] ?? null;
      return value === null ? '–' : amountText(words, trends.measure, value);
    },
  }));
  const highest = Math.max(
    0,
    ...rows.flatMap(({ values }) => values.map((value) => value ?? 0)),
  );

  return (
    <Card
      testID="trends-history"
      title={t('trends.history.title')}
      subtitle={
        trends.series.length > 1
          ? t('trends.history.hint', {
              most: Math.min(MOST_CHARTED, trends.series.length),
            })
          : undefined
      }
    >
      <MonthChart
        dots
        label={t('trends.history.title')}
        trends={trends}
        rows={charted}
        axis={countAxis(highest)}
        tickLabel={(tick) => format.count(tick)}
        draw={(plot, heights) =>
          charted
            .map(({ key, colour }, position) => (
              <HistoryLine
                key={key}
                plot={plot}
                heights={heights[position] ?? []}
                marked={trends.provisional}
                colour={colour}
              />
            ))
            // The largest row is drawn last, on top.
            .reverse()
        }
      />
    </Card>
  );
}
