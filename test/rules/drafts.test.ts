import { entryResumed } from '@/rules/drafts';
import { entryOfGift } from '@/rules/entry/startingEntries';
import { afterSaving, anEntry } from '@/test/support/entries';
import { aGift, aJournal, anId, aPerson } from '@/test/support/records';

const aPicture = () => ({ id: anId(), filePath: 'photos/a.jpg', width: 4, height: 3 });

test('a draft that names deleted records can still be saved, and keeps the name', () => {
  const entry = anEntry({
    direction: 'given',
    personName: 'Sato Mei',
    personChoice: anId(),
    shop: { id: anId(), kind: 'shop', name: 'Closed down' },
    returnForId: anId(),
  });
  const namesake = aPerson({ name: 'Sato Mei' });
  const today = aJournal({ people: [namesake] });
  const saved = afterSaving(today, entryResumed(today, { entry }));
  const [gift] = saved.timeline;
  expect(saved.people.get(gift.personId).name).toBe('Sato Mei');
  expect(gift.personId).not.toBe(namesake.id);
  expect([gift.shopLabelId, gift.returnForId, saved.labels.size]).toEqual([
    undefined,
    undefined,
    0,
  ]);
});

test('a draft shows its person by the name they have now', () => {
  const person = aPerson({ name: 'Mori Mei' });
  const entry = anEntry({ personName: 'Sato Mei', personChoice: person.id });
  expect(entryResumed(aJournal({ people: [person] }), { entry }).personName).toBe('Mori Mei');
});

test('the draft of an edit undoes nothing that was saved after it', () => {
  const gift = aGift({
    direction: 'received',
    thankYouState: 'pending',
    thankYouDue: '2024-05-19',
  });
  const then = aJournal({ gifts: [gift] });
  const original = entryOfGift(then, gift);
  const [drafted, later] = [aPicture(), aPicture()];
  const draft = { original, entry: { ...original, title: 'Teapot', photos: [drafted] } };
  const now = afterSaving(then, {
    ...original,
    notes: 'Later',
    thankYouState: 'sent',
    photos: [later],
  });
  expect(entryResumed(now, draft)).toMatchObject({
    title: 'Teapot',
    notes: 'Later',
    thankYouState: 'sent',
    photos: [drafted, later],
  });
});
