import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { radius, space, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'accent', ink: 'onAccent' },
  brand: { fill: 'brandText', ink: 'onBrand' },
  secondary: { fill: 'muted', ink: 'brandText' },
  danger: { fill: 'dangerTint', ink: 'danger' },
  ghost: { fill: null, ink: 'brandText' },
} satisfies Record<string, { fill: ColorName | null; ink: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: radius.control,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  full: { minHeight: 50, paddingHorizontal: space.lg },
  label: { flexShrink: 1 },
});

export function Button({
  label,
  variant = 'primary',
  icon,
  loading,
  disabled,
  compact,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, ink } = VARIANTS[variant];
  return (
    <Touchable
      {...props}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        !compact && styles.full,
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text
        bold
        center
        variant={compact ? 'small' : 'body'}
        color={ink}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}
