import type { PressableProps } from 'react-native';

/** A browser mimics a mouse and moves the focus before it sends a tap's click, which takes frames on a slow phone. */
export function quickTap(act: () => void): PressableProps {
  return {
    onPress: act,
    // A touch that turns into a scroll is cancelled, and never gets here.
    onPointerUp: ({ nativeEvent }) =>
      nativeEvent.pointerType === 'touch' && act(),
    onTouchEnd: (event) => event.cancelable && event.preventDefault(),
  };
}
