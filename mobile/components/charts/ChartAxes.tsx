import { type Month, yearOf } from '@villa/domain/months';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space, typography } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { makeStyles } from '@/hooks/useTheme';
import {
  MONTH_LABEL_WIDTH,
  type ValueAxis,
  monthStep,
  monthTicks,
  valueY,
} from './axes';
import { type Plot, slotX } from './plot';

interface ChartAxesProps {
  plot: Plot;
  axis: ValueAxis;
  /** One for each of the axis's ticks. */
  labels: readonly string[];
  /** Left out for a plot that shares the months of one below it. */
  months?: readonly Month[];
}

/** The room that month labels take below the plot. */
export const MONTH_AXIS_HEIGHT = typography.caption.lineHeight + 4;

const useStyles = makeStyles(({ colors }) => ({
  layer: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
  rule: { position: 'absolute', height: 1, backgroundColor: colors.border },
  value: { position: 'absolute', left: 0, textAlign: 'right' },
  month: { position: 'absolute', width: MONTH_LABEL_WIDTH },
}));

/** Grid lines and labels, to lie under a chart. Labels keep their size, since the plot cannot grow. */
export function ChartAxes({
  plot,
  axis,
  labels,
  months = [],
}: ChartAxesProps): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const showsYears = monthStep(plot) >= 12;
  // The last label may reach into the card's padding, but not past it.
  const lastLabelX = plot.left + plot.width - space.md;
  const label = {
    variant: 'caption',
    color: 'secondary',
    allowFontScaling: false,
  } as const;
  return (
    <View aria-hidden style={styles.layer}>
      {axis.ticks.flatMap((tick, index) => {
        const top = Math.round(valueY(plot, axis, tick));
        return [
          <View
            key={`rule${index}`}
            style={[styles.rule, { top, left: plot.left, width: plot.width }]}
          />,
          <Text
            key={`value${index}`}
            {...label}
            style={[
              styles.value,
              {
                top: top - typography.caption.lineHeight / 2,
                width: plot.left - 6,
              },
            ]}
          >
            {labels[index]}
          </Text>,
        ];
      })}
      {monthTicks(plot, months).map(({ index, month }) => (
        <Text
          key={month}
          {...label}
          center
          style={[
            styles.month,
            {
              top: plot.top + plot.height + 4,
              left:
                Math.min(slotX(plot, index), lastLabelX) -
                MONTH_LABEL_WIDTH / 2,
            },
          ]}
        >
          {showsYears ? yearOf(month) : format.shortMonth(month)}
        </Text>
      ))}
    </View>
  );
}
