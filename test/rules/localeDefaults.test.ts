import { currencyFor, languageFor } from '@/rules/localeDefaults';

test.each([
  [['ko', 'en'], 'ko'],
  [['fr', 'ja'], 'ja'],
  [['zh'], 'zh-Hans'],
  [['de'], 'en'],
])('a device that prefers %j gets %s', (languages, language) =>
  expect(languageFor(languages)).toBe(language),
);

test.each([
  [{ languages: ['en'], region: 'JP', currency: 'JPY' }, 'JPY'],
  [{ languages: ['en'], region: 'GB' }, 'GBP'],
  [{ languages: ['zh'], region: 'SG' }, 'SGD'],
  [{ languages: ['ko'] }, 'KRW'],
  [{ languages: ['es'], region: '419' }, 'USD'],
])('a device set to %j starts in %s', (locale, currency) =>
  expect(currencyFor(locale)).toBe(currency),
);
