import currencyNames from '@/locales/currencyNames';
import type { Language } from '@/locales/languages';

const HOME_CURRENCIES = ['JPY', 'KRW', 'CNY', 'USD'];

/** Every current currency, the likeliest first. `current` is listed even if it was withdrawn. */
export function currenciesOnOffer(current: string, language: Language) {
  const names = currencyNames[language];
  const codes = new Set([current, ...HOME_CURRENCIES, ...Object.keys(names)]);
  return [...codes].map((code) => ({ code, name: names[code] }));
}
