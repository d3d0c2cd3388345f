import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export interface CoveredProps {
  isCovered: boolean;
  children: ReactNode;
}

const styles = StyleSheet.create({ covered: { display: 'none' } });

/** Keeps its children drawn, but out of sight and reach while covered. */
export function Covered({ isCovered, children }: CoveredProps): ReactElement {
  return <View style={isCovered && styles.covered}>{children}</View>;
}
