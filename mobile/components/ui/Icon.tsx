import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({
  name,
  size = 20,
  color = 'brandText',
}: IconProps): ReactElement {
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={useTheme().colors[color]}
    />
  );
}
