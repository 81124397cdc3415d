import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/locales/languages';
import translations from '@/locales/translations';
import { languageFor } from '@/rules/localeDefaults';
import { deviceLocale } from '@/services/device/locale';
import type { Settings } from '@/types/settings';

const spokenLanguage = (setting: Settings['language']): Language =>
  setting === 'system' ? languageFor(deviceLocale().languages) : setting;

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: translations,
  lng: spokenLanguage('system'),
  fallbackLng: 'en',
  initAsync: false,
  // Text is never read as markup, so there is nothing to escape.
  interpolation: { escapeValue: false },
});

export function speak(setting: Settings['language']): void {
  const language = spokenLanguage(setting);
  if (language !== i18n.language) void i18n.changeLanguage(language);
}
