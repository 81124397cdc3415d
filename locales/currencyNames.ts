import en from './en/currencies.json';
import ja from './ja/currencies.json';
import ko from './ko/currencies.json';
import type { Language } from './languages';
import zhHans from './zh-Hans/currencies.json';

/** From the Unicode CLDR, in the order of the codes. scripts/writeCurrencyNames.ts writes them. */
const currencyNames: Record<Language, Record<string, string>> = { en, ja, ko, 'zh-Hans': zhHans };

export default currencyNames;
