import { LANGUAGES } from '@/locales/languages';
import { currenciesOnOffer } from '@/rules/currencies';

const codesOf = (current, language = 'en') =>
  currenciesOnOffer(current, language).map(({ code }) => code);

test('the current currency and those of the four languages come first', () => {
  expect(codesOf('EUR').slice(0, 6)).toEqual(['EUR', 'JPY', 'KRW', 'CNY', 'USD', 'AED']);
  expect(codesOf('KRW').slice(0, 5)).toEqual(['KRW', 'JPY', 'CNY', 'USD', 'AED']);
});

test('the list holds money in use, and no funds, metals, test codes or withdrawn currencies', () => {
  const codes = codesOf('JPY');
  const notMoney = 'BOV CHE CLF USN XDR XAD XAU XAG XPT XTS XXX ANG BGN CUC HRK SLL ZWL'.split(' ');
  expect(codes).toHaveLength(155);
  expect(codes).toEqual(expect.arrayContaining(['XCG', 'ZWG', 'XOF', 'XPF', 'TWD']));
  expect(codes.filter((code) => notMoney.includes(code))).toEqual([]);
});

test('a withdrawn currency stays on offer while it is the current one', () => {
  expect(codesOf('BGN')[0]).toBe('BGN');
});

test.each(LANGUAGES)('every currency has a name in %s', (language) => {
  expect(codesOf('JPY', language)).toEqual(codesOf('JPY'));
  for (const { name } of currenciesOnOffer('JPY', language)) {
    expect(name).toMatch(language === 'en' ? /[a-z]/ : /^[^a-z]+$/);
  }
});
