import { formatNumber } from '@villa/domain/numbers';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en, ko } from '@/locales';
import { languageOf, usePreferences } from '@/stores/preferences';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  resources: { en: { translation: en }, ko: { translation: ko } },
  lng: languageOf(usePreferences.getState()),
  initAsync: false,
  showSupportNotice: false,
  // React draws every string as text, so escaping here would show entities.
  interpolation: { escapeValue: false },
});

// The built-in one makes a new Intl.NumberFormat for every count, which drops frames in a drag.
i18next.services.formatter?.add('number', (value: number) =>
  formatNumber(value),
);

usePreferences.subscribe((preferences) => {
  const language = languageOf(preferences);
  if (language !== i18next.language) void i18next.changeLanguage(language);
});
