import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

interface PageTitleProps {
  title: string;
  /** One icon button for the header's right corner. */
  right?: ReactNode;
}

/** Names a pushed screen in its header. */
export function PageTitle({ title, right }: PageTitleProps): ReactElement {
  return <Stack.Screen options={{ title, headerRight: () => right }} />;
}
