import { currenciesOnOffer } from '@/rules/currencies';

import useLanguage from './useLanguage';
import useSettings from './useSettings';

/** The options of a currency picker, named in the app's language. */
export default function useCurrencyOptions() {
  const { currency } = useSettings();
  const language = useLanguage();
  return currenciesOnOffer(currency, language).map(({ code, name }) => ({
    value: code,
    label: code,
    detail: name,
  }));
}
