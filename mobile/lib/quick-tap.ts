import type { PressableProps } from 'react-native';

/** The props that make a control act as the finger lifts. On a phone, `onPress` does so. */
export function quickTap(act: () => void): PressableProps {
  return { onPress: act };
}
