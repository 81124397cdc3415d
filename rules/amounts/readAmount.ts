import type Decimal from 'decimal.js';

import { decimalsOf } from '@/types/fields';

import { maskCurrencyMarks } from './currencyMarks';
import type { Interpretation } from './readFigure';
import { readNumeral, withArabicDigits, withEverydayNumerals } from './readNumeral';

type AmountProblem =
  | 'tooLarge'
  | 'negative'
  | 'noDecimals'
  | 'twoDecimals'
  | 'ambiguous'
  | 'otherCurrency'
  | 'notAnAmount';

export type AmountReading =
  | { amount: string | undefined; problem?: undefined }
  | {
      amount?: undefined;
      problem: AmountProblem;
      /**
       * The two amounts that an ambiguous text could mean. One may have more decimals than the
       * currency (12.345 or 12345), so show them unrounded.
       */
      readings?: [string, string];
    };

const LONGEST_TEXT = 64;
const FIRST_TOO_LARGE = '1e12';

/** What stands around the number on an envelope or a price tag: 金参萬円也, 일금 오만원정, ¥3,000-. */
const FRAMED_NUMBER =
  /^(?:金|一?금)?[ ¤+]*(.*?)[ ¤]*(?:[也整正정]|only|\(?税込み?\)?|\/?-{1,2}[ ¤]*|¤\.)?$/;
const NEGATIVE = /^[ ¤]*[-▲△][ ¤]*[\d.,一二三四五六七八九十百千万]/;

/** Tenths and hundredths after the currency's name: 12€50, 8块8, 八元八角八分, 5毛. */
const SMALL_CHANGE = /^(?:(\d)(\d)?|0?(\d)[角毛](?:(\d)分?)?钱?|0?(\d)分钱?)$/;

/** Not NFKC throughout, which would turn 5² into 52. */
const inPlainCharacters = (typed: string) =>
  typed
    .replace(/[\ufe50-\ufe6f\uff00-\uffef]+/g, (wide) => wide.normalize('NFKC'))
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/[‘’ʼ]/g, "'")
    .replace(/。|点(?=[\d〇零一二三四五六七八九])/g, '.')
    .replace(/、(?=[\d〇一二三四五六七八九]{3})|, (?=0\d\d)/g, ',');

function readSum(text: string, how: Interpretation): Decimal | undefined {
  if (!/[¤角毛分]/.test(text)) return readNumeral(text, how);
  const [, whole = '0', change = ''] = /^(?:([^¤]+)¤)?([^¤]+)$/.exec(text) ?? [];
  const digits = SMALL_CHANGE.exec(withArabicDigits(change));
  const units = readNumeral(whole, how);
  if (!digits || !units?.isInteger()) return undefined;
  return units.plus(`0.${digits[1] ?? digits[3] ?? 0}${digits[2] ?? digits[4] ?? digits[5] ?? 0}`);
}

/** The number alone, with ¤ left only where small change follows it. */
function numberIn(text: string, currency: string): string {
  const number = (FRAMED_NUMBER.exec(text)?.[1] ?? '').replace(/ ?([^\d.,' ]) ?/g, '$1');
  // "$5 $20" and "2 $20" are not 5.20 and 2.20.
  if (/¤\d+$/.test(number) && / |¤.*¤/.test(text)) return '';
  const withThousands = number.replace(/^([\d.,]+)k$/, '$1千');
  // In Chinese 2w is 2万, while 5000w elsewhere is likelier to be won.
  return currency === 'CNY' ? withThousands.replace(/(\d)w/, '$1万') : withThousands;
}

/** Reads an amount as people type or paste it. It never rounds, and never picks one of two meanings. */
export function readAmount(typed: string, currency: string): AmountReading {
  const trimmed = typed.trim();
  if (trimmed.length > LONGEST_TEXT) {
    return { problem: /^[1-9](,?\d){12}/.test(trimmed) ? 'tooLarge' : 'notAnAmount' };
  }
  const { masked, namesOtherCurrency } = maskCurrencyMarks(inPlainCharacters(trimmed), currency);
  if (masked === '') return { amount: undefined };

  const text = withEverydayNumerals(masked).replace(/[‐-―−ー]/g, '-');
  if (NEGATIVE.test(text)) return { problem: 'negative' };

  const number = numberIn(text, currency);
  const decimals = decimalsOf(currency);
  const [value, otherValue] = [false, true].map((other) =>
    readSum(number, { decimals, doubtfulSeparatorGroups: other, lastUnitIsImplied: !other }),
  );
  if (!value || !otherValue) return { problem: 'notAnAmount' };
  if (namesOtherCurrency) return { problem: 'otherCurrency' };
  if (value.gte(FIRST_TOO_LARGE) && otherValue.gte(FIRST_TOO_LARGE)) return { problem: 'tooLarge' };
  if (!value.equals(otherValue)) {
    return { problem: 'ambiguous', readings: [value.toFixed(), otherValue.toFixed()] };
  }
  if (value.decimalPlaces() > decimals) {
    return { problem: decimals === 0 ? 'noDecimals' : 'twoDecimals' };
  }
  return { amount: value.toFixed() };
}
