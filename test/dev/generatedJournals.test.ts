import fc from 'fast-check';

import { photoFilesOf } from '@/dev/sample/photoFiles';
import { sampleJournal } from '@/dev/sample/sampleJournal';
import { JOURNAL_SIZES, sizedJournal } from '@/dev/sample/sizedJournal';
import { storeEntriesOf } from '@/dev/sample/storeEntries';
import { LANGUAGES } from '@/locales/languages';
import { tableWithBrokenReference } from '@/rules/references';
import { decodeJournal, decodeRoot, ROOT_KEY } from '@/services/storage/storeFormat';
import { giftSchema } from '@/types/gift';
import { labelSchema } from '@/types/label';
import { personSchema } from '@/types/person';
import { photoSchema } from '@/types/photo';
import { settingsSchema } from '@/types/settings';
import { shiftDay } from '@/utils/days';
import foldText from '@/utils/foldText';

const today = '2024-02-29';
const SCHEMAS = {
  people: personSchema,
  gifts: giftSchema,
  photos: photoSchema,
  labels: labelSchema,
};

function expectSound({ journal, drawings }) {
  for (const [table, schema] of Object.entries(SCHEMAS)) {
    const rows = journal[table].all();
    expect(rows.filter((row) => !schema.safeParse(row).success)).toEqual([]);
    expect(tableWithBrokenReference(journal, { [table]: rows })).toBeUndefined();
  }
  expect(settingsSchema.parse(journal.settings)).toEqual(journal.settings);
  const labelNames = journal.labels.all().map(({ kind, name }) => kind + foldText(name));
  expect(new Set(labelNames).size).toBe(labelNames.length);
  expect(journal.photos.all().filter((photo) => !drawings.has(photo.filePath))).toEqual([]);
}

test('the sample and a small journal are sound on any day, in any language, from any seed', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...LANGUAGES),
      fc.nat(1500),
      fc.integer(),
      (language, days, seed) => {
        expectSound(sampleJournal(language, shiftDay(today, days)));
        expectSound(sizedJournal(JOURNAL_SIZES.small, { seed, today: shiftDay(today, days) }));
      },
    ),
  );
});

test.each(LANGUAGES)('the sample in %s shows each feature', (language) => {
  const { journal, drawings } = sampleJournal(language, today);
  const kinds = (rows, field) => new Set(rows.map((row) => row[field])).size;
  const people = journal.people.all();

  expect(journal.timeline).toHaveLength(60);
  expect(kinds(journal.timeline, 'status')).toBe(2);
  expect(kinds(journal.timeline, 'thankYouState')).toBe(3);
  expect(kinds(journal.timeline, 'occasion')).toBe(10);
  expect(journal.timeline.filter((gift) => gift.returnForId)).toHaveLength(3);
  expect(kinds(people, 'birthdayPrecision')).toBe(4);
  expect(kinds(people, 'name')).toBe(people.length - 1);
  expect(Object.keys(photoFilesOf(drawings))).toHaveLength(journal.photos.size);
});

test.each(Object.entries(JOURNAL_SIZES))('the %s journal has exactly its size', (_, size) => {
  const generated = sizedJournal(size, { seed: 1, today });
  const { gifts, people, photos } = generated.journal;

  expectSound(generated);
  expect({ gifts: gifts.size, people: people.size, photos: photos.size }).toEqual(size);
  for (const script of [/[a-z]/, /[ぁ-ん]/, /[가-힣]/, /[对还]/]) {
    expect(gifts.all().some((gift) => script.test(gift.notes))).toBe(true);
  }
});

test('a seed decides the journal', () => {
  const giftsFrom = (seed) => sizedJournal(JOURNAL_SIZES.small, { seed, today }).journal.timeline;
  expect(giftsFrom(1)).toEqual(giftsFrom(1));
  expect(giftsFrom(1)).not.toEqual(giftsFrom(2));
});

test('store entries open as the journal that they were made from', () => {
  const { journal } = sampleJournal('ja', today);
  const entries = new Map(storeEntriesOf(journal));
  expect(decodeJournal(decodeRoot(entries.get(ROOT_KEY)), entries).timeline).toEqual(
    journal.timeline,
  );
});
