import type { ReactElement } from 'react';
import { radius, type ColorName } from '@/constants/theme';
import { makeStyles } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'plain' | 'floating';
  color?: ColorName;
  disabled?: boolean;
}

const useStyles = makeStyles(({ colors, shadow }) => ({
  base: { alignItems: 'center', borderRadius: radius.control },
  plain: {},
  filled: { backgroundColor: colors.muted },
  floating: { backgroundColor: colors.card, boxShadow: shadow },
}));

export function IconButton({
  icon,
  label,
  variant = 'filled',
  color = 'text',
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.base, styles[variant]]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}
