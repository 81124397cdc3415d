import Decimal from 'decimal.js';

import readFigure, { type Interpretation } from './readFigure';

/** Holds every digit of the longest text that is read, so that nothing is ever rounded. */
const Exact = Decimal.clone({ precision: 100 });

/** Each numeral's everyday form, then its formal, older and Korean ones. */
const SPELLINGS = [
  ...['〇零○영공', '一壱壹弌일', '二弐貳贰貮两兩이', '三参參叁叄삼', '四肆사'],
  ...['五伍오', '六陸陆육륙', '七柒칠', '八捌팔', '九玖구'],
  ...['十拾십', '百佰陌백', '千仟阡천', '万萬만', '億亿억', '兆조'],
];
const EVERYDAY_FORMS = new Map([
  ...SPELLINGS.flatMap((forms) => [...forms].map((form) => [form, forms.charAt(0)] as const)),
  ['廿', '二十'],
  ['卅', '三十'],
]);

const DIGITS = '〇一二三四五六七八九';
const MYRIAD = 4;
const UNITS = [
  { sign: '兆', zeros: 12 },
  { sign: '億', zeros: 8 },
  { sign: '万', zeros: MYRIAD },
  { sign: '千', zeros: 3 },
  { sign: '百', zeros: 2 },
  { sign: '十', zeros: 1 },
];

export const withEverydayNumerals = (text: string) =>
  text.replace(/[^ -~]/g, (character) => EVERYDAY_FORMS.get(character) ?? character);

export const withArabicDigits = (text: string) =>
  text.replace(/[〇一二三四五六七八九]/g, (digit) => String(DIGITS.indexOf(digit)));

export const hasNumeral = (text: string) =>
  /\d/.test(text) || [...text].some((character) => EVERYDAY_FORMS.has(character));

const shifted = (value: Decimal, zeros: number) => value.times(`1e${zeros}`);

function readDigits(text: string, how: Interpretation): Decimal | undefined {
  const arabic = withArabicDigits(text);
  // 三〇〇〇 is written digit by digit, but 两三百 and 삼사만 mean "two or three", "three or four".
  const isEstimate = /^[^〇\d.,' ]{2}$/.test(text);
  if (isEstimate || (arabic !== text && /\d/.test(text))) return undefined;
  const figure = readFigure(arabic, how);
  return figure === undefined ? undefined : new Exact(figure);
}

/** The zeros that speech leaves off after a unit: 1万2 for 12,000, and 1억 5천 for 150,000,000. */
function impliedZeros(text: string, unitZeros: number): number {
  const arabic = withArabicDigits(text);
  if (/^[1-9]{1,2}$/.test(arabic)) return Math.max(0, unitZeros - arabic.length);
  return unitZeros > MYRIAD && /^[1-9]\d{2,3}$|^[1-9],\d{3}$|^(?!0)[^万]*[千百][^万]*$/.test(arabic)
    ? MYRIAD
    : 0;
}

function readRemainder(text: string, unitZeros: number, how: Interpretation) {
  if (/^[.,]/.test(text)) return undefined;
  // The 零 of 一万零二 marks the empty places, and so leaves no doubt.
  const value = readNumeral(text.replace(/^〇(?=[^.,])/, ''), how);
  if (!value?.lessThan(`1e${unitZeros}`)) return undefined;
  return how.lastUnitIsImplied ? shifted(value, impliedZeros(text, unitZeros)) : value;
}

/** A number in digits, in everyday numerals, or in both: 15,000, 一万五千, 1万5千 or 1.5万. */
export function readNumeral(text: string, how: Interpretation): Decimal | undefined {
  const unit = UNITS.find(({ sign }) => text.includes(sign));
  if (!unit) return readDigits(text, how);

  const [before = '', after = '', ...repeats] = text.split(unit.sign);
  if (repeats.length > 0 || (unit.zeros < MYRIAD && /[百十]/.test(before))) return undefined;
  const count = before === '' ? new Exact(1) : readNumeral(before, how);
  if (!count || after === '') return count && shifted(count, unit.zeros);
  if (!count.isInteger()) return undefined;
  return readRemainder(after, unit.zeros, how)?.plus(shifted(count, unit.zeros));
}
