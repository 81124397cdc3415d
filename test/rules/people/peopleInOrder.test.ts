import fc from 'fast-check';

import peopleInOrder, { placerIn } from '@/rules/people/peopleInOrder';
import { aJournal, aPerson } from '@/test/support/records';

const tableOf = (entries) =>
  aJournal({
    people: entries.map((entry) => {
      const [name, reading] = entry.split('/');
      return aPerson({ name, reading });
    }),
  }).people;

const namesOf = (table, language) => peopleInOrder(table, language).map(({ name }) => name);

test.each([
  ['zh-Hans', ['赵', '安', '马', '陈'], ['安', '陈', '马', '赵']],
  [
    'ja',
    ['渡辺/わたなべ', '佐藤/サトウ', '青木/あおき', 'たかし', '加藤/かとう'],
    ['青木', '加藤', '佐藤', 'たかし', '渡辺'],
  ],
  ['ko', ['최준호', '金/김', '박지은', '강성훈'], ['강성훈', '金', '박지은', '최준호']],
  [
    'en',
    ['Zoe', 'Guest 10', 'Émile', 'Guest 9', 'amy'],
    ['amy', 'Émile', 'Guest 9', 'Guest 10', 'Zoe'],
  ],
])('people sort in the order of %s', (language, entries, names) => {
  expect(namesOf(tableOf(entries), language)).toEqual(names);
});

test('after any edits and any placing ahead, every list is that of a fresh sort', () => {
  const { compare } = new Intl.Collator('en');
  const aName = fc.stringMatching(/^[abcABé]{1,3}$/);
  const anEdit = fc.tuple(fc.constantFrom('add', 'rename', 'remove'), aName, fc.nat());
  fc.assert(
    fc.property(fc.array(aName), fc.array(anEdit), (names, edits) => {
      const tables = [tableOf(names)];
      for (const [edit, name, pick] of edits) {
        const table = tables.at(-1);
        tables[pick % tables.length]
          .all()
          .slice(pick % 3)
          .forEach(placerIn('en'));
        const person = peopleInOrder(table, 'en')[pick % table.size];
        if (edit === 'add' || !person) tables.push(table.changed([aPerson({ name })]));
        else if (edit === 'rename') tables.push(table.changed([{ ...person, name }]));
        else tables.push(table.changed([], [person.id]));
      }
      for (const table of tables.reverse()) {
        const everyName = table.all().map(({ name }) => name);
        expect(namesOf(table, 'en')).toEqual(everyName.sort(compare));
      }
    }),
  );
});

test('one more person among 2,000 costs a dozen comparisons', () => {
  const table = tableOf(Array.from({ length: 2000 }, (_, index) => `Guest ${index}`));
  peopleInOrder(table, 'en');
  const comparisons = jest.spyOn(Intl.Collator.prototype, 'compare', 'get');
  expect(namesOf(table.changed([aPerson({ name: 'Abe' })]), 'en')[0]).toBe('Abe');
  expect(comparisons).toHaveBeenCalledTimes(11);
  comparisons.mockRestore();
});

test('people who were placed ahead cost no comparison', () => {
  const table = tableOf(Array.from({ length: 200 }, (_, index) => `Guest ${200 - index}`));
  table.all().forEach(placerIn('en'));
  const comparisons = jest.spyOn(Intl.Collator.prototype, 'compare', 'get');
  expect(namesOf(table, 'en').slice(0, 2)).toEqual(['Guest 1', 'Guest 2']);
  expect(comparisons).not.toHaveBeenCalled();
  comparisons.mockRestore();
});
