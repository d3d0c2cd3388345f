import type { ReactNode } from 'react';

/** A phone already takes a tab that is not open off the screen. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  return children;
}
