import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { radius } from '@/constants/theme';
import { inkOn } from '@/utils/trends/line-colours';

const styles = StyleSheet.create({
  badge: {
    minWidth: 21,
    padding: 2,
    marginRight: 2,
    borderRadius: radius.pill,
  },
});

/** The roundel of station signs. A line without a number gets a plain one, since its name stands beside it. */
export function LineBadge({
  badge,
  colour,
}: {
  badge: string;
  colour: string;
}): ReactElement {
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colour }]}>
      <Text variant="caption" bold center style={{ color: inkOn(colour) }}>
        {/\d$/.exec(badge)?.[0] ?? ' '}
      </Text>
    </View>
  );
}
