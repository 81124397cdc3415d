import Decimal from 'decimal.js';
import { numberToHangul, numberToHangulMixed } from 'es-hangul';
import fc from 'fast-check';

import { readAmount } from '@/rules/amounts/readAmount';
import { amountFigure, moneyText } from '@/rules/money';
import { aGift } from '@/test/support/records';
import { decimalsOf } from '@/types/fields';
import { giftSchema } from '@/types/gift';

const currencies = fc.constantFrom('JPY', 'KRW', 'CNY', 'USD', 'EUR', 'GBP', 'CHF', 'INR');

/** Of every length, and with the runs of zeros that real amounts have. */
const wholeNumbers = fc
  .array(fc.constantFrom(...'00000123456789'), { minLength: 1, maxLength: 12 })
  .map((digits) => Number(digits.join('')));

const moneys = fc.tuple(currencies, wholeNumbers, fc.nat(99)).map(([currency, whole, cents]) => ({
  currency,
  amount: new Decimal(decimalsOf(currency) ? cents : 0).dividedBy(100).plus(whole).toFixed(),
}));

const amountLikeTexts = fc.string({
  unit: fc.constantFrom(
    ..."00012359,,.. '-+¥$€円원元块角毛分万千百十億만천억零〇一二两五오이金也kw１，．",
    'usd',
  ),
});

test('any amount that the app prints reads back as itself', () => {
  fc.assert(
    fc.property(moneys, ({ amount, currency }) => {
      for (const text of [amount, amountFigure(amount, currency), moneyText(amount, currency)]) {
        expect(readAmount(text, currency)).toEqual({ amount });
      }
    }),
  );
});

test('any text gives a problem, or an amount that a gift can hold', () => {
  fc.assert(
    fc.property(
      fc.oneof(amountLikeTexts, fc.string({ unit: 'binary' })),
      currencies,
      (text, currency) => {
        const { amount, problem, readings } = readAmount(text, currency);
        expect(giftSchema.safeParse(aGift({ amount, currency })).success).toBe(true);
        expect(new Set(readings).size).toBe(problem === 'ambiguous' ? 2 : 0);
        if (/[\p{L}\p{N}]/u.test(text)) expect(amount ?? problem).toBeDefined();
      },
    ),
  );
});

test('width and surrounding spaces change nothing', () => {
  const widened = (text) =>
    text.replace(/[!-~]/g, (narrow) => String.fromCharCode(narrow.charCodeAt(0) + 0xfee0));
  fc.assert(
    fc.property(amountLikeTexts, currencies, (text, currency) => {
      expect(readAmount(`\u3000${widened(text)}\n`, currency)).toEqual(readAmount(text, currency));
    }),
  );
});

test('an amount as ICU writes it for a region is read, unless its one dot leaves a doubt', () => {
  const locales = fc.constantFrom(
    ...'ja ko zh-CN zh-TW en-US en-GB en-IN en-CA en-AU de de-CH fr es it nl pt-BR sv pl'.split(
      ' ',
    ),
  );
  const displays = fc.constantFrom('code', 'narrowSymbol');
  fc.assert(
    fc.property(moneys, locales, displays, ({ amount, currency }, locale, currencyDisplay) => {
      const text = new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        currencyDisplay,
      }).format(amount);
      const reading = readAmount(text, currency);
      if (/^\D*\d+\.\d{3}\D*$/.test(text)) expect(reading.readings).toContain(amount);
      else expect({ text, ...reading }).toEqual({ text, amount });
    }),
  );
});

test('a number as ICU shortens it with 万, 만 or 亿 is read', () => {
  const formats = ['ja', 'ko', 'zh-CN', 'zh-TW'].map(
    (locale) =>
      new Intl.NumberFormat(locale, { notation: 'compact', maximumSignificantDigits: 12 }),
  );
  fc.assert(
    fc.property(wholeNumbers, fc.constantFrom(...formats), (number, format) => {
      const { amount, readings } = readAmount(format.format(number), 'JPY');
      expect(amount ?? readings[0]).toBe(String(number));
    }),
  );
});

test('a number as es-hangul spells it is read, or is one of the two readings offered', () => {
  const spellers = fc.constantFrom(numberToHangul, numberToHangulMixed);
  fc.assert(
    fc.property(wholeNumbers, spellers, fc.boolean(), (number, spell, spacing) => {
      const { amount, readings } = readAmount(`${spell(number, { spacing })}원`, 'KRW');
      expect(amount ?? readings[1]).toBe(String(number));
    }),
  );
});

test('a sum written as on a Chinese cheque is read without doubt', () => {
  const places = [...'仟佰拾亿仟佰拾万仟佰拾元'];
  const onCheque = (number) =>
    [...String(number).padStart(12, '0')]
      .map((digit, place) => '零壹贰叁肆伍陆柒捌玖'[digit] + places[place])
      .slice(-String(number).length)
      .join('')
      .replace(/零[仟佰拾]/g, '零')
      .replace(/零{4}万/, '零')
      .replace(/零+/g, '零')
      .replace(/(?<=.)零(?=[亿万元])/g, '');
  fc.assert(
    fc.property(wholeNumbers, (number) => {
      expect(readAmount(`人民币${onCheque(number)}整`, 'CNY')).toEqual({ amount: String(number) });
    }),
  );
});
