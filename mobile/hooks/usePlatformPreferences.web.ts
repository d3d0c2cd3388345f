import { useEffect } from 'react';
import { languageOf, usePreferences } from '@/stores/preferences';
import { useTheme } from './useTheme';

/** Lets screen readers, scroll bars and line breaks follow the app's language and theme. */
export function usePlatformPreferences(): void {
  const language = usePreferences(languageOf);
  const { dark } = useTheme();
  useEffect(() => {
    const page = document.documentElement;
    page.lang = language;
    page.style.colorScheme = dark ? 'dark' : 'light';
    page.style.wordBreak = 'keep-all';
  }, [language, dark]);
}
