import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { space } from '@/constants/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
}

export function Column({
  gap = 'md',
  fill,
  style,
  ...props
}: ColumnProps): ReactElement {
  return (
    <View
      {...props}
      style={[
        gap !== 'none' && { gap: space[gap] },
        fill && { flex: 1 },
        style,
      ]}
    />
  );
}

export function Row({
  gap = 'sm',
  wrap,
  spread,
  style,
  ...props
}: RowProps): ReactElement {
  return (
    <Column
      {...props}
      gap={gap}
      style={[
        { flexDirection: 'row', alignItems: 'center' },
        wrap && { flexWrap: 'wrap' },
        spread && { justifyContent: 'space-between' },
        style,
      ]}
    />
  );
}
