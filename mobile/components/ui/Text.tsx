import type { ReactElement } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import { typography, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  bold?: boolean;
  center?: boolean;
}

const styles = StyleSheet.create({
  ...typography,
  base: { fontVariant: ['tabular-nums'] },
  bold: { fontWeight: '600' },
  center: { textAlign: 'center' },
});

export function Text({
  variant = 'body',
  color = 'text',
  bold,
  center,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      lineBreakStrategyIOS="hangul-word"
      {...props}
      style={[
        styles.base,
        styles[variant],
        { color: colors[color] },
        bold && styles.bold,
        center && styles.center,
        style,
      ]}
    />
  );
}
