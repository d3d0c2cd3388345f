import { useEffect } from 'react';
import { Appearance } from 'react-native';
import { usePreferences } from '@/stores/preferences';

/** Lets the keyboard, pickers and map follow the theme chosen in the app. */
export function usePlatformPreferences(): void {
  const appearance = usePreferences((preferences) => preferences.appearance);
  useEffect(
    () =>
      Appearance.setColorScheme(
        appearance === 'system' ? 'unspecified' : appearance,
      ),
    [appearance],
  );
}
