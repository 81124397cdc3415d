import fc from 'fast-check';

import { personEntryOf, personEntrySchemaOn } from '@/rules/people/personEntry';
import { aJournal } from '@/test/support/records';

const TODAY = '2025-06-15';

const read = (fields) =>
  personEntrySchemaOn(TODAY).safeParse({
    ...personEntryOf(aJournal().labels),
    name: 'Mei',
    ...fields,
  });

const problemWith = (birthdayPrecision, birthYear, birthMonth, birthDay) =>
  read({ birthday: { birthdayPrecision, birthYear, birthMonth, birthDay } }).error?.issues[0]
    .message;

test.each([
  ['monthDay', undefined, 2, 29, undefined],
  ['monthDay', 2023, 2, 29, undefined],
  ['full', 2024, 2, 29, undefined],
  ['full', 2000, 2, 29, undefined],
  ['full', 2023, 2, 29, 'noSuchDay'],
  ['full', 1900, 2, 29, 'noSuchDay'],
  ['full', 1990, 4, 31, 'noSuchDay'],
  ['monthDay', undefined, 2, 30, 'noSuchDay'],
  ['month', 2023, 4, 31, undefined],
  ['none', 2023, 4, 31, undefined],
  ['full', 2025, 6, 15, undefined],
  ['full', 2025, 6, 16, 'inFuture'],
  ['monthDay', 2025, 6, 16, undefined],
  ['full', undefined, 4, 3, 'birthYear'],
  ['month', undefined, undefined, undefined, 'birthMonth'],
  ['monthDay', undefined, 4, undefined, 'birthDay'],
])('a %s birthday of %s-%s-%s has the problem %s', (precision, year, month, day, problem) => {
  expect(problemWith(precision, year, month, day)).toBe(problem);
});

test('a full birthday is taken exactly when the calendar has that day', () => {
  const between = (min, max) => fc.integer({ min, max });
  fc.assert(
    fc.property(between(1900, 2024), between(1, 12), between(27, 31), (year, month, day) => {
      const isLeap = year % 4 === 0 && year !== 1900;
      const lastDay = [31, isLeap ? 29 : 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31][month - 1];
      expect(problemWith('full', year, month, day)).toBe(day > lastDay ? 'noSuchDay' : undefined);
    }),
  );
});

test('text is trimmed, composed and counted in characters', () => {
  expect(read({ name: '  Zoe\u0308 ' }).data.name).toBe('Zoë');
  expect(read({ name: '𠮷'.repeat(60) }).success).toBe(true);
  expect(read({ name: '𠮷'.repeat(61) }).success).toBe(false);
});

test('every faulty field is reported at once', () => {
  const { error } = read({
    name: '　',
    reading: 'あ'.repeat(61),
    birthday: { birthdayPrecision: 'month' },
    notes: 'x'.repeat(2001),
  });
  expect(error.issues.map(({ path, message }) => `${path} ${message}`)).toEqual([
    'name required',
    'reading tooLong',
    'birthday birthMonth',
    'notes tooLong',
  ]);
});
