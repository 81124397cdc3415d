import countryToCurrency from 'country-to-currency';

import type { Language } from '@/locales/languages';
import { currencySchema } from '@/types/fields';

const LANGUAGE_BY_CODE = new Map<string, Language>([
  ['ja', 'ja'],
  ['en', 'en'],
  ['ko', 'ko'],
  ['zh', 'zh-Hans'],
]);

const CURRENCY_BY_LANGUAGE: Record<Language, string> = {
  ja: 'JPY',
  en: 'USD',
  ko: 'KRW',
  'zh-Hans': 'CNY',
};

const CURRENCY_BY_REGION: Partial<Record<string, string>> = countryToCurrency;

/** The first of the device's languages that the app speaks. */
export const languageFor = (languageCodes: readonly string[]): Language =>
  languageCodes.flatMap((code) => LANGUAGE_BY_CODE.get(code) ?? [])[0] ?? 'en';

/** Browsers name no currency, and often no region either. */
export const currencyFor = (locale: { languages: string[]; region?: string; currency?: string }) =>
  currencySchema.safeParse(locale.currency).data ??
  CURRENCY_BY_REGION[locale.region ?? ''] ??
  CURRENCY_BY_LANGUAGE[languageFor(locale.languages)];
