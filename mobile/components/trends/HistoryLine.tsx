import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import {
  dotsPath,
  linePath,
  linePaths,
  loneHeights,
  type Heights,
} from '@/components/charts/paths';
import { slotWidth, type Plot } from '@/components/charts/plot';
import { useTheme } from '@/hooks/useTheme';
import { yearAverages } from '@/utils/trends/figures';

// With fewer points per month than this, dots would touch.
const ROOM_FOR_DOTS = 14;
const FAINT = { strokeWidth: 1, opacity: 0.35 };

interface HistoryLineProps {
  plot: Plot;
  heights: Heights;
  marked: boolean[];
  colour: string;
  /** Fades the monthly line under its yearly average. */
  averaged: boolean;
}

export function HistoryLine({
  plot,
  heights,
  marked,
  colour,
  averaged,
}: HistoryLineProps): ReactElement {
  const { colors } = useTheme();
  const { solid, dashed } = linePaths(plot, heights, marked);
  const dots =
    slotWidth(plot) >= ROOM_FOR_DOTS ? heights : loneHeights(heights);
  return (
    <G
      testID="history-line"
      fill="none"
      stroke={colour}
      strokeWidth={2.25}
      strokeLinejoin="round"
    >
      <G {...(averaged && FAINT)}>
        <Path d={solid} />
        <Path d={dashed} strokeDasharray="4 3" />
      </G>
      {averaged && <Path d={linePath(plot, yearAverages(heights, marked))} />}
      <Path
        d={dotsPath(plot, dots, 2.75)}
        fill={colors.card}
        strokeWidth={1.75}
      />
    </G>
  );
}
