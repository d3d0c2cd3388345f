import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { makeStyles, useTheme } from '@/hooks/useTheme';

interface MeterProps {
  /** From 0 to 1; more fills the track. */
  share: number;
  color?: ColorName;
  /** Where to draw a threshold, from 0 to 1. */
  mark?: number;
}

const HEIGHT = 6;

const useStyles = makeStyles(({ colors }) => ({
  track: {
    height: HEIGHT,
    borderRadius: HEIGHT,
    backgroundColor: colors.muted,
  },
  fill: { height: HEIGHT, borderRadius: HEIGHT },
  mark: {
    position: 'absolute',
    top: -4,
    width: 2,
    height: HEIGHT + 8,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
}));

export function Meter({
  share,
  color = 'brand',
  mark,
}: MeterProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.track}>
      <View
        style={[
          styles.fill,
          {
            width: `${Math.min(1, share) * 100}%`,
            backgroundColor: colors[color],
          },
        ]}
      />
      {mark !== undefined && (
        <View style={[styles.mark, { left: `${mark * 100}%` }]} />
      )}
    </View>
  );
}
