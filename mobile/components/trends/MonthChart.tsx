import type { TrendsResponse } from '@villa/domain/api/trends';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { gutterFor, valueY, type ValueAxis } from '@/components/charts/axes';
import { ChartAxes, MONTH_AXIS_HEIGHT } from '@/components/charts/ChartAxes';
import { ChartTable } from '@/components/charts/ChartTable';
import type { Heights } from '@/components/charts/paths';
import { slotWidth, type Plot } from '@/components/charts/plot';
import { useWords } from '@/hooks/trends/useWords';
import { useTheme } from '@/hooks/useTheme';
import { MonthReader, type ChartedRow } from './MonthReader';

const PLOT_HEIGHT = 180;
const MARGIN = 10;
const HEIGHT = MARGIN + PLOT_HEIGHT + MONTH_AXIS_HEIGHT;

interface MonthChartProps {
  label: string;
  trends: TrendsResponse;
  rows: ChartedRow[];
  axis: ValueAxis;
  tickLabel: (tick: number) => string;
  /** Puts a dot on each row at the month being read. */
  dots?: boolean;
  /** Given each row's levels as heights in the plot. */
  draw: (plot: Plot, heights: Heights[]) => ReactNode;
}

/** Covers the months with no figures, so that a gap does not read as a fall to nothing. */
function gapsPath(plot: Plot, { overall }: TrendsResponse): string {
  const width = slotWidth(plot);
  return overall.values
    .map((value, index) =>
      value === null
        ? `M${plot.left + index * width},${plot.top}h${width}v${plot.height}h${-width}Z`
        : '',
    )
    .join('');
}

/** The frame that both trend charts share: axes, a month to read by dragging, and a table for screen readers. */
export function MonthChart({
  label,
  trends,
  rows,
  axis,
  tickLabel,
  dots,
  draw,
}: MonthChartProps): ReactElement {
  const { t, format } = useWords();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const { months } = trends;
  const labels = axis.ticks.map(tickLabel);
  const left = gutterFor(labels);
  const plot: Plot = {
    left,
    top: MARGIN,
    width: Math.max(1, width - left - MARGIN),
    height: PLOT_HEIGHT,
    count: months.length,
  };
  const heights = rows.map(({ levels }) =>
    levels.map((level) => (level === null ? null : valueY(plot, axis, level))),
  );

  return (
    // A tab that is hidden measures as zero, which must not undo the chart.
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setWidth(layout.width)
      }
    >
      <MonthReader
        key={`${months[0]} ${months.length}`}
        {...{ label, trends, rows, plot }}
        dotHeights={dots ? heights : []}
        height={HEIGHT}
      >
        {width > 0 && (
          <>
            <ChartAxes
              plot={plot}
              axis={axis}
              labels={labels}
              months={months}
            />
            <View>
              <Svg aria-hidden width={width} height={HEIGHT}>
                <Path
                  d={gapsPath(plot, trends)}
                  fill={colors.inputBorder}
                  opacity={0.12}
                />
                {draw(plot, heights)}
              </Svg>
            </View>
          </>
        )}
      </MonthReader>
      <ChartTable
        caption={label}
        columns={[t('trends.history.month'), ...rows.map(({ name }) => name)]}
        rows={months.map((month, index) => [
          format.month(month),
          ...rows.map((row) => row.textAt(index)),
        ])}
      />
    </View>
  );
}
