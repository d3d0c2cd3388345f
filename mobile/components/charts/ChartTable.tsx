import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import type { ChartTableProps } from './table-props';

function useScreenReader(): boolean {
  const [isOn, setIsOn] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsOn);
    const subscription = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      setIsOn,
    );
    return () => subscription.remove();
  }, []);
  return isOn;
}

// Screen readers skip views that have no size.
const ROW = { height: 1 };

/** Phones have no table role, so each row is one stop that names its columns. */
export function ChartTable({
  caption,
  columns,
  rows,
}: ChartTableProps): ReactElement | null {
  if (!useScreenReader()) return null;
  return (
    <View>
      <View accessible role="heading" aria-label={caption} style={ROW} />
      {rows.map(([name, ...cells]) => (
        <View
          key={name}
          accessible
          aria-label={[
            name,
            ...cells.map((cell, index) => `${columns[index + 1]} ${cell}`),
          ].join(', ')}
          style={ROW}
        />
      ))}
    </View>
  );
}
