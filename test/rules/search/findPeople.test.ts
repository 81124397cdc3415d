import { assemble, disassemble, getChoseong } from 'es-hangul';
import fc from 'fast-check';

import { bestMatches } from '@/rules/search/bestMatches';
import { findPeople } from '@/rules/search/findPeople';
import { textMatcher } from '@/rules/search/textMatcher';
import { loadPinyinKeys } from '@/services/search/pinyinService';
import { aPerson } from '@/test/support/records';

const named = (...names) => names.map((name) => aPerson({ name }));
const namesOf = (people) => people.map((person) => person.name);

const people = [
  ...named(
    '김민',
    '김민수',
    '김수현',
    '박광수',
    '张伟',
    '曾乐',
    '小单',
    '吕芳',
    '欧阳娜',
    'José Álvarez',
  ),
  aPerson({ name: '佐藤 花子', reading: 'さとう はなこ' }),
];

test.each([
  ['alvarez JOSE', ['José Álvarez']],
  ['佐藤花', ['佐藤 花子']],
  ['ｻﾄｳ', ['佐藤 花子']],
  ['さt', ['佐藤 花子']],
  ['さとうはｎ', ['佐藤 花子']],
  ['花子 さとう', ['佐藤 花子']],
  ['花子さとう', []],
  ['ざとう', []],
  ['ㄱㅁㅅ', ['김민수']],
  ['김ㅁㅅ', ['김민수']],
  ['ㄳㅎ', ['김수현']],
  ['김미', ['김민', '김민수']],
  ['김미 ', []],
  ['박고', ['박광수']],
  ['박ㄱㆍ', ['박광수']],
  ['zhangwei', ['张伟']],
  ['Zhang Wei', ['张伟']],
  ["zhang'w", ['张伟']],
  ['zhāngwěi', ['张伟']],
  ['zw', ['张伟']],
  ['wei', ['张伟']],
  ['angw', []],
  ['zengle', ['曾乐']],
  ['xiaoshan', ['小单']],
  ['lvfang', ['吕芳']],
  ['lüfang', ['吕芳']],
  ['oyn', ['欧阳娜']],
  ['.*', []],
])('%j finds %j', async (query, names) => {
  expect(namesOf(findPeople(people, query, await loadPinyinKeys()))).toEqual(names);
});

test('a blank query gives the list itself', () => {
  expect(findPeople(people, ' \u3000')).toBe(people);
});

test('a pasted page finds nobody', () => {
  expect(findPeople(people, 'ㄱ민'.repeat(100_000))).toEqual([]);
});

const syllables = fc.integer({ min: 0xac00, max: 0xd7a3 }).map((code) => String.fromCharCode(code));
const koreanNames = fc.string({ unit: syllables, minLength: 1, maxLength: 4 });

test('a Korean name is found after every key on the way to it', () => {
  fc.assert(
    fc.property(koreanNames, (name) => {
      const keys = [...disassemble(name)];
      const onScreen = keys.map((_, index) => assemble(keys.slice(0, index + 1)));
      expect(onScreen.filter((query) => !textMatcher(query)(name))).toEqual([]);
    }),
  );
});

test('initials find the names whose initials, as es-hangul gives them, hold them', () => {
  fc.assert(
    fc.property(koreanNames, koreanNames, (name, other) => {
      const initials = getChoseong(other).slice(0, 2);
      expect(textMatcher(getChoseong(name))(name)).toBe(true);
      expect(textMatcher(initials)(name)).toBe(getChoseong(name).includes(initials));
    }),
  );
});

test('options match by every word, and all of them match a blank query', () => {
  const options = ['JPY Japanese Yen', 'USD US Dollar', 'CAD Canadian Dollar'];
  expect(options.filter(textMatcher('dollar ｕｓ'))).toEqual(['USD US Dollar']);
  expect(options.filter(textMatcher(''))).toEqual(options);
});

describe('suggestions', () => {
  test('put exact names first, then names and readings that start alike, then the rest', () => {
    const matches = [
      ...named('Joanna', 'Anna', 'ANN'),
      aPerson({ name: '杏', reading: 'ann' }),
      ...named('Hannah', 'Ann'),
    ];
    expect(namesOf(bestMatches(matches, 'Ann ', 5))).toEqual([
      'Ann',
      'ANN',
      'Anna',
      '杏',
      'Joanna',
    ]);
  });

  test('hold every namesake, even past the limit', () => {
    const [longer, ...namesakes] = named('김민수', '김민', '김민', '김민');
    expect(bestMatches([longer, ...namesakes], '김민', 2)).toEqual(namesakes);
  });
});
