import { router } from 'expo-router';

/** A screen opened by a link has nothing beneath it, so back leads home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
