import type { Person } from '@/types/person';
import memoizeWeakly from '@/utils/memoizeWeakly';

import { mayBePinyin, type PinyinKeys } from './pinyinKeys';
import { FIELD_BREAK, foldFields, narrowedBy, type SearchWord, searchWordsOf } from './searchWords';

export const foldedNamesOf = memoizeWeakly(({ name, reading }: Person) =>
  foldFields(name, reading),
);

export function personTest(word: SearchWord, pinyinKeys?: PinyinKeys): (person: Person) => boolean {
  const byName = (person: Person) => word.isInName(foldedNamesOf(person));
  if (!pinyinKeys || !mayBePinyin(word.folded)) return byName;
  // Pinyin keyboards put apostrophes between the syllables being composed.
  const keyStart = FIELD_BREAK + word.folded.replace(/'/g, '');
  return (person) => byName(person) || pinyinKeys(person).includes(keyStart);
}

/** By name and reading, in the order given. A blank query gives `people` itself. */
export const findPeople = (people: readonly Person[], query: string, pinyinKeys?: PinyinKeys) =>
  narrowedBy(searchWordsOf(query), people, (found, word) =>
    found.filter(personTest(word, pinyinKeys)),
  );
