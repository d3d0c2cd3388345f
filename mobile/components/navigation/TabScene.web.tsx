import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

/** Without this a tab stays painted, and in the keyboard's order, beneath the open one. It keeps its size. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  const visibility = useIsFocused() ? undefined : 'hidden';
  return (
    <div
      style={{
        position: 'absolute',
        inset: 0,
        display: 'flex',
        flexDirection: 'column',
        contain: 'strict',
        visibility,
      }}
    >
      {children}
    </div>
  );
}
