import { useSyncExternalStore } from 'react';

import type { Language } from '@/locales/languages';
import { i18n } from '@/services/languageService';

function onLanguageChange(listener: () => void) {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

/** The language on screen, which is the system's unless Settings names one. */
export default function useLanguage(): Language {
  return useSyncExternalStore(onLanguageChange, () => i18n.language as Language);
}
