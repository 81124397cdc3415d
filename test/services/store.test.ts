import { storedFiles } from '@/dev/fakes/files';
import { storedValues } from '@/dev/fakes/keyValue';
import { ROOT_KEY } from '@/services/storage/storeFormat';
import { keepDraft, takeUpDraft, useDraftStore } from '@/stores/draftStore';
import { saveEntry } from '@/stores/giftActions';
import { replaceJournal } from '@/stores/journalLifecycle';
import { commitEdit, currentJournal, newPhotoPath } from '@/stores/journalStore';
import { backgroundWork, contentOf, restart, startWith, wipeDevice } from '@/test/support/device';
import { anEntry } from '@/test/support/entries';
import { aGift, aJournal, anId, aPhoto } from '@/test/support/records';

const photo = aPhoto();
const journalWithPhoto = aJournal({
  gifts: [aGift({ id: photo.giftId, photoIds: [photo.id] })],
  photos: [photo],
});
const aShardKey = () => [...storedValues.keys()].find((key) => key !== ROOT_KEY);

test('a fresh install starts empty, in the currency of the device', async () => {
  wipeDevice();
  const { status, journal } = await restart();
  expect([status, journal.timeline, journal.settings.currency]).toEqual(['ready', [], 'JPY']);
});

test('a save rewrites one shard and the root, however large the journal', async () => {
  await startWith(aJournal({ gifts: Array.from({ length: 2000 }, () => aGift()) }));
  const before = new Map(storedValues);
  await saveEntry(anEntry());
  await backgroundWork();
  expect([...storedValues].filter(([key, value]) => before.get(key) !== value)).toHaveLength(2);
  expect(storedValues.size).toBe(before.size);
});

test('saves asked for at once are all stored, in the order asked', async () => {
  await startWith(aJournal());
  const titles = Array.from({ length: 30 }, (_unused, index) => `Gift ${index}`);
  await Promise.all(titles.map((title) => saveEntry(anEntry({ title, personName: 'Mei' }))));
  const { journal } = await restart();
  expect(journal.timeline.map(({ title }) => title)).toEqual(titles.reverse());
  expect(journal.people.size).toBe(1);
});

test('10,000 gifts with the longest notes stay within what Android can read back', async () => {
  await startWith(aJournal());
  const longest = { title: '🎁'.repeat(80), notes: '🎁'.repeat(2000) };
  await replaceJournal(aJournal({ gifts: Array.from({ length: 10_000 }, () => aGift(longest)) }));
  const sizes = [...storedValues.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(1_900_000);
  expect((await restart()).journal.gifts.size).toBe(10_000);
});

test.each([
  ['a broken record', { title: '' }],
  ['a reference to nobody', { personId: anId() }],
])('%s is refused, and nothing changes', async (_name, fields) => {
  await startWith(journalWithPhoto);
  await expect(commitEdit(() => ({ put: { gifts: [aGift(fields)] } }))).rejects.toThrow();
  expect(contentOf((await restart()).journal)).toEqual(contentOf(journalWithPhoto));
});

describe.each([
  ['a root that is not JSON', 'unreadable', () => storedValues.set(ROOT_KEY, '{"vers')],
  ['a lost shard', 'unreadable', () => storedValues.delete(aShardKey())],
  ['a shard of the wrong length', 'unreadable', () => storedValues.set(aShardKey(), '{}')],
  ['a newer version', 'newer', () => storedValues.set(ROOT_KEY, '{"version":2}')],
  ['a lost root', 'missing', () => storedValues.delete(ROOT_KEY)],
  ['only its photos left', 'missing', () => storedValues.clear()],
])('a store with %s', (_name, problem, damage) => {
  beforeEach(async () => {
    await startWith(journalWithPhoto);
    damage();
  });

  test(`is reported as ${problem}, and left as it is`, async () => {
    const before = [new Map(storedValues), new Map(storedFiles)];
    expect((await restart()).status).toBe(problem);
    await expect(saveEntry(anEntry())).rejects.toThrow();
    expect([storedValues, storedFiles]).toEqual(before);
  });

  test('keeps its photos after a new journal is started', async () => {
    await restart();
    await replaceJournal(aJournal());
    expect((await restart()).status).toBe('ready');
    expect(storedFiles.has(photo.filePath)).toBe(true);
  });
});

describe('a draft', () => {
  let draft;
  beforeEach(async () => {
    await startWith(aJournal());
    const photos = [1, 2].map(() => ({
      id: anId(),
      filePath: newPhotoPath(),
      width: 4,
      height: 3,
    }));
    for (const { filePath } of photos) storedFiles.set(filePath, btoa('photo'));
    draft = { id: anId(), entry: anEntry({ photos, amount: '3万' }), batchIds: [] };
    await keepDraft(draft);
  });

  test('is offered at the next start, and the sweep spares its photos alone', async () => {
    storedFiles.set(newPhotoPath(), btoa('stray'));
    await restart();
    expect(useDraftStore.getState().offered).toEqual([draft]);
    expect([...storedFiles.keys()]).toEqual(draft.entry.photos.map(({ filePath }) => filePath));
  });

  test('comes back without a photo whose file is gone', async () => {
    storedFiles.delete(draft.entry.photos[0].filePath);
    await restart();
    expect((await takeUpDraft(draft.id)).entry.photos).toEqual([draft.entry.photos[1]]);
  });

  test('is not offered when its gift was saved just before the app was killed', async () => {
    await saveEntry(draft.entry);
    await restart();
    expect(useDraftStore.getState().offered).toEqual([]);
    expect([currentJournal().gifts.size, storedFiles.size]).toEqual([1, 2]);
  });

  test('is cleared by an import, with its photos', async () => {
    await restart();
    await replaceJournal(aJournal());
    await restart();
    expect([useDraftStore.getState().offered, storedFiles.size]).toEqual([[], 0]);
  });

  test('is still offered beside one that is damaged', async () => {
    storedValues.set(`draft/${anId()}`, '{"entry":');
    expect((await restart()).status).toBe('ready');
    expect(useDraftStore.getState().offered).toEqual([draft]);
  });
});
