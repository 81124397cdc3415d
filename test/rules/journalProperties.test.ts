import fc from 'fast-check';

import { storeEntriesOf } from '@/dev/sample/storeEntries';
import afterCheckedChange from '@/rules/afterCheckedChange';
import { entryOfGift } from '@/rules/entry/startingEntries';
import { donePatch, giftPatched, giftsRemoved } from '@/rules/giftActions';
import { filteredGifts, GIFT_FILTERS, gridRowsOf } from '@/rules/giftGrid';
import { applyChange } from '@/rules/journal';
import { tableWithBrokenReference } from '@/rules/references';
import { yearsWithGifts } from '@/rules/timeline';
import { decodeJournal, decodeRoot, ROOT_KEY } from '@/services/storage/storeFormat';
import { contentOf } from '@/test/support/device';
import { afterSaving, anEntry, editContext, TODAY } from '@/test/support/entries';
import { aGift, aJournal, anId } from '@/test/support/records';
import { shiftDay } from '@/utils/days';

const anyDay = fc.integer({ min: -800, max: 60 }).map((days) => shiftDay(TODAY, days));
const anyDirection = fc.constantFrom('given', 'received');

const anyFields = fc.record({
  title: fc.string({ unit: 'grapheme', maxLength: 8 }).map((text) => `Gift ${text}`),
  direction: anyDirection,
  date: fc.oneof(anyDay, fc.constant(TODAY)),
  personName: fc.constantFrom('', '김민', '김민수', 'Sato Mei'),
  personChoice: fc.constant(null),
  amount: fc.constantFrom('', '0', '3万', '1,500', '999999999999'),
  currency: fc.constantFrom('JPY', 'USD', 'KWD'),
  shop: fc.constantFrom(null, { kind: 'shop', name: 'Kotori' }, { kind: 'shop', name: 'KOTORI' }),
  hasReminder: fc.boolean(),
  thankYouState: fc.constantFrom('none', 'pending'),
});

const aPicture = () => ({ id: anId(), filePath: 'photos/a.jpg', width: 4, height: 3 });

const STEPS = {
  add: (journal, gift, fields) =>
    afterSaving(
      journal,
      anEntry({ ...fields, photos: [aPicture()], returnForId: gift?.id ?? null }),
    ),
  edit: (journal, gift, fields) =>
    afterSaving(journal, { ...entryOfGift(journal, gift), ...fields, photos: [aPicture()] }),
  remove: (journal, gift) =>
    afterCheckedChange(journal, giftsRemoved(journal, [gift.id], editContext)),
  finish: (journal, gift) =>
    afterCheckedChange(journal, giftPatched(journal, gift.id, donePatch(gift, TODAY), editContext)),
};

const anyUsedJournal = fc
  .array(fc.tuple(fc.constantFrom('add', ...Object.keys(STEPS)), fc.nat(), anyFields), {
    maxLength: 25,
    size: 'max',
  })
  .map((steps) =>
    steps.reduce((journal, [name, pick, fields]) => {
      const gift = journal.timeline[pick % journal.timeline.length];
      return STEPS[gift ? name : 'add'](journal, gift, fields);
    }, aJournal()),
  );

const anyGifts = fc.array(
  fc
    .record({ date: anyDay, direction: anyDirection, status: fc.constantFrom('done', 'planned') })
    .map(aGift),
  { maxLength: 150, size: 'max' },
);

const sortKey = (gift) => `${gift.date} ${gift.createdAt} ${gift.id}`;

const expectNewestFirst = (journal) =>
  expect(journal.timeline.map(sortKey)).toEqual(journal.gifts.all().map(sortKey).sort().reverse());

test('no run of edits leaves a reference to a record that is gone, or gifts out of order', () =>
  fc.assert(
    fc.property(anyUsedJournal, (journal) => {
      const records = {
        people: journal.people.all(),
        gifts: journal.timeline,
        photos: journal.photos.all(),
      };
      expect(tableWithBrokenReference(journal, records)).toBeUndefined();
      expectNewestFirst(journal);
    }),
  ));

test('a journal reads back from the store as it was', () =>
  fc.assert(
    fc.property(anyUsedJournal, (journal) => {
      const stored = new Map(storeEntriesOf(journal));
      const read = decodeJournal(decodeRoot(stored.get(ROOT_KEY)), stored);
      expect(contentOf(read)).toEqual(contentOf(journal));
    }),
  ));

test('opening a gift in the editor and saving it changes nothing', () =>
  fc.assert(
    fc.property(anyUsedJournal, (journal) => {
      const resaved = journal.timeline.reduce(
        (now, gift) => afterSaving(now, entryOfGift(now, gift)),
        journal,
      );
      expect(contentOf(resaved)).toEqual(contentOf(journal));
    }),
  ));

test('gifts stay in order when many move at once', () =>
  fc.assert(
    fc.property(anyGifts, anyDay, fc.nat(150), (gifts, date, count) => {
      const moved = gifts.slice(0, count).map((gift) => ({ ...gift, date }));
      expectNewestFirst(applyChange(aJournal({ gifts }), { put: { gifts: moved } }));
    }),
  ));

test('the grid shows each matching gift once, under its month, three to a row', () =>
  fc.assert(
    fc.property(
      anyGifts,
      fc.constantFrom(...GIFT_FILTERS),
      fc.constantFrom(undefined, 2025, 2026),
      (gifts, filter, year) => {
        const { timeline } = aJournal({ gifts });
        const expected = timeline.filter(
          (gift) =>
            ['all', gift.direction, gift.status].includes(filter) &&
            gift.date.startsWith(year ?? ''),
        );
        const rows = gridRowsOf(filteredGifts(timeline, filter, year));
        expect(rows.filter(Array.isArray).flat().map(sortKey)).toEqual(expected.map(sortKey));

        let month;
        rows.forEach((row, index) => {
          if (typeof row === 'string') month = row;
          else expect(row.every((gift) => gift.date.startsWith(month))).toBe(true);
          if (Array.isArray(row) && Array.isArray(rows[index + 1])) expect(row).toHaveLength(3);
        });
        expect(yearsWithGifts(timeline)).toEqual([
          ...new Set(timeline.map(({ date }) => +date.slice(0, 4))),
        ]);
      },
    ),
  ));
