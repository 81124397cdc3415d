import type { Person } from '@/types/person';
import foldText from '@/utils/foldText';
import memoizeWeakly from '@/utils/memoizeWeakly';

import { FIELD_BREAK } from './searchWords';

/** The ways to read a name in pinyin, each as its syllables. */
export type PinyinReader = (name: string) => string[][];

/** Each spelling that finds a person, after a field break: zhangwei, zw, wei and w for 张伟. */
export type PinyinKeys = (person: Person) => string;

export const hasHanName = (person: Person) => /[\u3400-\u9fff]/.test(person.name);

export const mayBePinyin = (query: string) => /[a-z]/.test(foldText(query));

function spellingsOf(syllables: string[]): string[] {
  const initials = syllables.map((syllable) => syllable.charAt(0));
  return syllables.flatMap((_, from) => {
    const full = syllables.slice(from).join('');
    // 吕 is typed lv, and spelt lü or lu.
    return [full.replace(/ü/g, 'v'), full.replace(/ü/g, 'u'), initials.slice(from).join('')];
  });
}

export const pinyinKeysBy = (read: PinyinReader): PinyinKeys =>
  memoizeWeakly((person: Person) =>
    hasHanName(person)
      ? ['', ...new Set(read(foldText(person.name)).flatMap(spellingsOf))].join(FIELD_BREAK)
      : '',
  );
