import { useMemo } from 'react';
import { languageOf, usePreferences } from '@/stores/preferences';
import { createFormat, type Format } from '@/utils/format';

export function useFormat(): Format {
  const language = usePreferences(languageOf);
  const unit = usePreferences((preferences) => preferences.unit);
  return useMemo(() => createFormat(language, unit), [language, unit]);
}
