import foldText from '@/utils/foldText';

import {
  initialPattern,
  LONE_CONSONANT,
  unfinishedPattern,
  withConsonantsApart,
} from './hangulPatterns';

type FoldedTest = (folded: string) => boolean;

/** One word of a query. A record matches when each word is found somewhere in it. */
export interface SearchWord {
  typed: string;
  folded: string;
  isInText: FoldedTest;
  /** Also by Korean initial consonants, which in running text would match by chance. */
  isInName: FoldedTest;
}

/** Folding leaves no line break in a field or a word, so no match can straddle two fields. */
export const FIELD_BREAK = '\n';

export const foldField = (text: string) => foldText(withConsonantsApart(text));

export const foldFields = (first: string, second: string | undefined) =>
  second ? foldField(first) + FIELD_BREAK + foldField(second) : foldField(first);

/** A longer word was pasted, not typed, and could be more than a pattern can hold. */
const LONGEST_TYPED_WORD = 100;

const EVERY_INITIAL = new RegExp(LONE_CONSONANT, 'g');

const literalPattern = (text: string) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

function patternTest(source: string): FoldedTest {
  const pattern = new RegExp(source);
  return (text) => pattern.test(text);
}

function searchWord(typed: string, isBeingTyped: boolean): SearchWord {
  const folded = foldField(typed);
  const isContained: FoldedTest = (text) => text.includes(folded);
  if (folded.length > LONGEST_TYPED_WORD) {
    return { typed, folded, isInText: isContained, isInName: isContained };
  }
  const ending = (isBeingTyped && folded && unfinishedPattern(folded.slice(-1))) || '';
  const start = literalPattern(ending ? folded.slice(0, -1) : folded);
  const isInText = ending ? patternTest(start + ending) : isContained;
  const isInName = LONE_CONSONANT.test(start)
    ? patternTest(start.replace(EVERY_INITIAL, initialPattern) + ending)
    : isInText;
  return { typed, folded, isInText, isInName };
}

/** Keys that are not yet a letter: the t of さt, and the dots of a Korean ten-key vowel. */
const withoutPendingKeys = (query: string) =>
  query.replace(
    /([ぁ-ゖ])[b-df-hj-np-tv-zｂ-ｄｆ-ｈｊ-ｎｐ-ｔｖ-ｚ]{1,2}$|[ㆍ\u119e\u11a2]{1,2}$/,
    '$1',
  );

/** None for a blank query. */
export const searchWordsOf = (query: string): SearchWord[] =>
  withoutPendingKeys(query)
    .split(/\s+/)
    .map((typed, index, all) => searchWord(typed, index === all.length - 1))
    .filter((word) => word.folded !== '');

/** Narrows `items` word by word. It stops when none is left, and passes over a repeated word. */
export function narrowedBy<Item>(
  words: readonly SearchWord[],
  items: readonly Item[],
  narrow: (found: readonly Item[], word: SearchWord, index: number) => readonly Item[],
): readonly Item[] {
  const used = new Set<string>();
  return words.reduce((found, word, index) => {
    if (found.length === 0 || used.has(word.folded)) return found;
    used.add(word.folded);
    return narrow(found, word, index);
  }, items);
}
