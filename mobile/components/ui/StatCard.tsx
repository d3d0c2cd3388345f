import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface StatCardProps {
  label: string;
  /** Text, or an element such as a ChangeLabel. */
  value: string | ReactElement;
  caption?: string;
  icon?: IconName;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  card: { flexGrow: 1, flexBasis: '40%', gap: space.xs, padding: 14 },
  label: { flex: 1 },
});

export function StatCard({
  label,
  value,
  caption,
  icon,
}: StatCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Row gap="xs">
        {icon && <Icon name={icon} size={16} />}
        <Text variant="caption" color="secondary" style={styles.label}>
          {label}
        </Text>
      </Row>
      {typeof value === 'string' ? (
        <Text variant="heading">{value}</Text>
      ) : (
        value
      )}
      {caption !== undefined && (
        <Text variant="caption" color="secondary">
          {caption}
        </Text>
      )}
    </Card>
  );
}

/** Lays StatCards out two to a row. */
export function StatGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}
