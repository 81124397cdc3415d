import {
  canBeChoseong,
  combineCharacter,
  disassemble,
  disassembleCompleteCharacter,
} from 'es-hangul';

export const LONE_CONSONANT = /[ㄱ-ㅎ]/;

/** The last, in Unicode's order, of the vowels and the finals that one more key can make. */
const LAST_VOWEL_FROM: Record<string, string> = { ㅗ: 'ㅗㅣ', ㅜ: 'ㅜㅣ', ㅡ: 'ㅡㅣ' };
const LAST_FINAL_FROM: Record<string, string> = {
  ㄱ: 'ㄱㅅ',
  ㄴ: 'ㄴㅎ',
  ㄹ: 'ㄹㅎ',
  ㅂ: 'ㅂㅅ',
  ㅅ: 'ㅆ',
};

/** Keyboards join the initials ㄱㅅ into the one letter ㄳ. */
export const withConsonantsApart = (text: string) =>
  text.replace(/[ㄳㄵㄶㄺ-ㅀㅄ]/g, (pair) => disassemble(pair));

/** Matches a consonant, and every syllable that begins with it. */
export const initialPattern = (consonant: string) =>
  `[${consonant}${combineCharacter(consonant, 'ㅏ')}-${combineCharacter(consonant, 'ㅣ', 'ㅎ')}]`;

/** Matches what a character still being composed can become: 미 may be 민, and 밋 may be 미수. */
export function unfinishedPattern(character: string): string | undefined {
  if (LONE_CONSONANT.test(character)) return initialPattern(character);
  const letters = disassembleCompleteCharacter(character);
  if (!letters) return undefined;

  const { choseong: initial, jungseong: vowel, jongseong: final } = letters;
  if (!final) {
    return `[${character}-${combineCharacter(initial, LAST_VOWEL_FROM[vowel] ?? vowel, 'ㅎ')}]`;
  }
  const grown = `[${character}-${combineCharacter(initial, vowel, LAST_FINAL_FROM[final] ?? final)}]`;
  const lastKey = final.slice(-1);
  if (!canBeChoseong(lastKey)) return grown;
  return `(?:${grown}|${combineCharacter(initial, vowel, final.slice(0, -1))}${initialPattern(lastKey)})`;
}
