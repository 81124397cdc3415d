import foldText from '@/utils/foldText';

import {
  FOLDED_INITIAL,
  initialPattern,
  unfinishedPattern,
  withoutKeyboardArtifacts,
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

export const foldFields = (first: string, second: string | undefined) =>
  second ? foldText(first) + FIELD_BREAK + foldText(second) : foldText(first);

const EVERY_INITIAL = new RegExp(FOLDED_INITIAL, 'g');

const literalPattern = (text: string) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

function patternTest(source: string): FoldedTest {
  const pattern = new RegExp(source);
  return (text) => pattern.test(text);
}

function searchWord(typed: string, isBeingTyped: boolean): SearchWord {
  const folded = foldText(typed);
  const ending = (isBeingTyped && folded && unfinishedPattern(folded.slice(-1))) || '';
  const start = literalPattern(ending ? folded.slice(0, -1) : folded);
  const isInText: FoldedTest = ending
    ? patternTest(start + ending)
    : (text) => text.includes(folded);
  const isInName = FOLDED_INITIAL.test(start)
    ? patternTest(start.replace(EVERY_INITIAL, initialPattern) + ending)
    : isInText;
  return { typed, folded, isInText, isInName };
}

/** None for a blank query. */
export const searchWordsOf = (query: string): SearchWord[] =>
  withoutKeyboardArtifacts(query)
    .split(/\s+/)
    .map((typed, index, all) => searchWord(typed, index === all.length - 1))
    .filter((word) => word.folded !== '');
