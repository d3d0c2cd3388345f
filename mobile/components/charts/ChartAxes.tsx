import { type Month, yearOf } from '@villa/domain/months';
import { type ReactElement, memo } from 'react';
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

// Labels keep their size, since the plot cannot grow.
const LABEL = {
  variant: 'caption',
  color: 'secondary',
  allowFontScaling: false,
} as const;

// Most marks stay put from one chart to the next, and memo spares drawing them again.
const Rule = memo(function Rule(place: {
  top: number;
  left: number;
  width: number;
}): ReactElement {
  return <View style={[useStyles().rule, place]} />;
});

const ValueLabel = memo(function ValueLabel({
  text,
  ...place
}: {
  text: string | undefined;
  top: number;
  width: number;
}): ReactElement {
  return (
    <Text {...LABEL} style={[useStyles().value, place]}>
      {text}
    </Text>
  );
});

const MonthLabel = memo(function MonthLabel({
  text,
  ...place
}: {
  text: string;
  top: number;
  left: number;
}): ReactElement {
  return (
    <Text {...LABEL} center style={[useStyles().month, place]}>
      {text}
    </Text>
  );
});

/** Grid lines and labels, to lie under a chart. */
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
  return (
    <View aria-hidden style={styles.layer}>
      {axis.ticks.flatMap((tick, index) => {
        const top = Math.round(valueY(plot, axis, tick));
        return [
          <Rule
            key={`rule${index}`}
            top={top}
            left={plot.left}
            width={plot.width}
          />,
          <ValueLabel
            key={`value${index}`}
            text={labels[index]}
            top={top - typography.caption.lineHeight / 2}
            width={plot.left - 6}
          />,
        ];
      })}
      {monthTicks(plot, months).map(({ index, month }) => (
        <MonthLabel
          key={month}
          text={showsYears ? `${yearOf(month)}` : format.shortMonth(month)}
          top={plot.top + plot.height + 4}
          left={
            Math.min(slotX(plot, index), lastLabelX) - MONTH_LABEL_WIDTH / 2
          }
        />
      ))}
    </View>
  );
}
