import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '@/hooks/useTheme';

const HEIGHT = 8;
// Any count above zero stays visible.
const SHORTEST_PERCENT = 1.5;

export function RankedBar({
  percent,
  colour,
}: {
  percent: number;
  colour: string;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height={HEIGHT}>
      <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={colors.muted} />
      {percent > 0 && (
        <Rect
          testID="ranked-bar"
          width={`${Math.max(percent, SHORTEST_PERCENT)}%`}
          height={HEIGHT}
          rx={HEIGHT / 2}
          fill={colour}
        />
      )}
    </Svg>
  );
}
