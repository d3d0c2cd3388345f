import { StyleSheet, useColorScheme } from 'react-native';
import { themes, type Theme } from '@/constants/theme';
import { usePreferences } from '@/stores/preferences';

export function useTheme(): Theme {
  const appearance = usePreferences((preferences) => preferences.appearance);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return themes[appearance === 'system' ? system : appearance];
}

/** Builds a style sheet once per theme and returns the hook that picks the current one. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const light = StyleSheet.create(build(themes.light));
  const dark = StyleSheet.create(build(themes.dark));
  return function useStyles(): Styles {
    return useTheme().dark ? dark : light;
  };
}
