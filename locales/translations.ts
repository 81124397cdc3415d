import en from './en';
import ja from './ja';
import ko from './ko';
import type { Language } from './languages';
import zhHans from './zh-Hans';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    strictKeyChecks: true;
  }
}

/**
 * Every language is held to the keys of English, so a missing translation fails the type check.
 * That includes `_one`: without `Intl.PluralRules`, i18next asks for it in every language.
 */
export default {
  en: { translation: en },
  ja: { translation: ja },
  ko: { translation: ko },
  'zh-Hans': { translation: zhHans },
} satisfies Record<Language, { translation: typeof en }>;
