import { readAmount } from '@/rules/amounts/readAmount';
import { hasNumeral } from '@/rules/amounts/readNumeral';
import { moneyText } from '@/rules/money';

import { FIELD_BREAK, type SearchWord } from './searchWords';

/** An amount can take several words: "30,000 JPY", "5만 5천 원". */
const MOST_WORDS_IN_AN_AMOUNT = 3;

/** An amount as printed, with its commas and without, folded, each between field breaks. */
function printedKeysOf(amount: string, currency: string): string {
  const printed = moneyText(amount, currency).replace(' ', '').toLowerCase();
  return ['', printed, printed.replace(/,/g, ''), ''].join(FIELD_BREAK);
}

const keysByMoney: Record<string, string> = {};

/** Amounts repeat a great deal, and printing one takes decimal arithmetic. */
export const amountKeysOf = (amount: string, currency: string) =>
  (keysByMoney[amount + currency] ??= printedKeysOf(amount, currency));

function phrasesAround(words: readonly SearchWord[], index: number): SearchWord[][] {
  const phrases: SearchWord[][] = [];
  for (let from = Math.max(0, index + 1 - MOST_WORDS_IN_AN_AMOUNT); from <= index; from++) {
    const lastEnd = Math.min(words.length, from + MOST_WORDS_IN_AN_AMOUNT);
    for (let end = index + 1; end <= lastEnd; end++) phrases.push(words.slice(from, end));
  }
  return phrases;
}

/**
 * Whether the word at `index`, alone or with its neighbours, is the start of an amount as it is
 * printed, or the whole of it as the amount field would read it. Most words can be neither a
 * number nor a currency's code, and get no test.
 */
export function amountTest(words: readonly SearchWord[], index: number) {
  const phrases = phrasesAround(words, index);
  const mayBeCode = /^[a-z]{3}$/.test(words[index]?.folded ?? '');
  if (!mayBeCode && !phrases.flat().some((word) => hasNumeral(word.folded))) return undefined;

  const printedStarts = phrases
    .map((phrase) => phrase.map((word) => word.folded).join(''))
    .filter((text) => /^\d/.test(text))
    .map((text) => FIELD_BREAK + text);

  function wantedIn(currency: string): string[] {
    if (words[index]?.folded === currency.toLowerCase()) return [FIELD_BREAK];
    const read = phrases.flatMap((phrase) => {
      const { amount } = readAmount(phrase.map((word) => word.typed).join(' '), currency);
      return amount === undefined ? [] : printedKeysOf(amount, currency);
    });
    return printedStarts.concat(read);
  }

  const wantedByCurrency: Record<string, string[]> = {};
  return (amountKeys: string, currency: string): boolean => {
    const wanted = (wantedByCurrency[currency] ??= wantedIn(currency));
    return wanted.length > 0 && wanted.some((text) => amountKeys.includes(text));
  };
}
