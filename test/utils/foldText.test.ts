import fc from 'fast-check';

import foldText from '@/utils/foldText';

test.each([
  ['Tea Set', 'teaset'],
  ['ＴＥＡ\u3000１２', 'tea12'],
  ['José Álvarez', 'jose alvarez'],
  ['Nguyễn Đức', 'nguyen duc'],
  ['Søren Łukasz', 'soren lukasz'],
  ['Straße', 'STRASSE'],
  ['İpek Işık', 'ipek isik'],
  ['O’Brien', "o'brien"],
  ['ΟΔΟΣ', 'οδοσ'],
  ['サトウ', 'さとう'],
  ['ｶﾞｰﾍﾞﾗ', 'がーべら'],
  ['か\u3099', 'が'],
  ['葛\u{e0100}城', '葛城'],
  ['김민수'.normalize('NFD'), '김 민수'],
  ['❤\ufe0f', '❤'],
  ['a\u200bb', 'ab'],
  ['ß\u0301', 'ss'],
])('%s folds like %s', (text, other) => {
  expect(foldText(text)).toBe(foldText(other));
});

test.each([
  ['が', 'か'],
  ['パン', 'バン'],
  ['민', '미'],
  ['ㅋ ㅠ', '큐'],
  ['й', 'и'],
  ['C++', 'C'],
])('%s stays different from %s', (text, other) => {
  expect(foldText(text)).not.toBe(foldText(other));
});

const texts = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: fc.constantFrom(...'aÉßİΣかカｶﾞ゛\u3099\u0301ヷヿー김ㄱㅏ张 \n\u200b') }),
);

test('a text folds the same composed or decomposed, and folding it again changes nothing', () => {
  fc.assert(
    fc.property(texts, fc.constantFrom('NFC', 'NFD'), (text, form) => {
      const folded = foldText(text);
      expect(foldText(text.normalize(form))).toBe(folded);
      expect(foldText(folded)).toBe(folded);
      expect(folded).not.toMatch(/\s/);
    }),
  );
});

test('Latin words fold alike exactly when ICU finds the same base letters', () => {
  const collator = new Intl.Collator('en', { sensitivity: 'base' });
  const words = fc.string({ unit: fc.constantFrom(...'aAáÄåeÉêoÖøＯ'), maxLength: 2 });
  fc.assert(
    fc.property(words, words, (a, b) => {
      expect(foldText(a) === foldText(b)).toBe(collator.compare(a, b) === 0);
    }),
  );
});
