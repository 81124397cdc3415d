import { FAULT_KINDS, faults } from '@/dev/fakes/faults';
import { storedFiles } from '@/dev/fakes/files';
import { fakeDisk } from '@/dev/fakes/freeSpace';
import keyValue, { storedValues } from '@/dev/fakes/keyValue';
import { SAMPLE_STORE_ID } from '@/dev/sample/storeEntries';
import { decodeRoot, ROOT_KEY, shardKeysOf } from '@/services/storage/storeFormat';
import { openJournal } from '@/stores/journalLifecycle';
import { currentJournal, useJournalStore } from '@/stores/journalStore';

import { fileHolding, onceRestored, someContents } from './contents';
import {
  diskNow,
  imported,
  journalNow,
  refusalOf,
  staged,
  startWith,
  strayFiles,
} from './fakeDevice';
import quickKey from './quickKey';

jest.mock('@/services/backup/backupKeyFrom', () => jest.requireActual('./quickKey'));

const present = someContents([100, 200], 'Old friend');
const status = () => useJournalStore.getState().status;
const succeeds = (work) =>
  work.then(
    () => true,
    () => false,
  );

async function restart() {
  faults.clear();
  await openJournal();
}

beforeEach(() => startWith(present));

describe('what import makes of a manifest', () => {
  test('null is no value, unknown fields are dropped, and reminders are not read', async () => {
    const contents = someContents();
    const manifest = JSON.parse(JSON.stringify(contents.manifest));
    Object.assign(manifest, { reminders: ['stale'], writer: 'another program' });
    Object.assign(manifest.people[0], { reading: null, birthYear: null, nickname: 'Ai' });
    Object.assign(manifest.gifts[0], { personId: null, amount: null, occasion: null });
    Object.assign(manifest.settings, { appearance: null, lastBackupAt: null });

    await imported(fileHolding({ ...contents, manifest }));

    const expected = onceRestored(contents);
    expect(journalNow()).toEqual({
      ...expected,
      settings: { ...expected.settings, appearance: 'system' },
    });
  });

  test('times come to UTC, so that the gifts of one day keep their order', async () => {
    const contents = someContents();
    const [earlier, later] = contents.manifest.gifts;
    Object.assign(earlier, { date: later.date, createdAt: '2024-04-01T18:00:00+09:00' });
    later.createdAt = '2024-04-01T10:00:00Z';
    contents.manifest.exportedAt = '2024-06-01T08:00:00.5+09:00';

    await imported(fileHolding(contents));

    expect(currentJournal().timeline.map(({ id, createdAt }) => [id, createdAt])).toEqual([
      [later.id, '2024-04-01T10:00:00.000Z'],
      [earlier.id, '2024-04-01T09:00:00.000Z'],
    ]);
    expect(currentJournal().settings.lastBackupAt).toBe('2024-05-31T23:00:00.500Z');
  });

  test('a photo with an empty entry is counted and left out, and its gift keeps the others', async () => {
    const contents = someContents([10, 0, 30]);
    const [first, , third] = contents.manifest.photos;

    const backup = await staged(fileHolding(contents));
    await backup.swapIn();

    expect(backup.missingPhotos).toBe(1);
    expect(currentJournal().photos.size).toBe(2);
    expect(currentJournal().gifts.get(first.giftId).photoIds).toEqual([first.id, third.id]);
  });

  test('a photo’s filePath is never used', async () => {
    const contents = someContents([10]);
    contents.manifest.photos[0].filePath = '../../outside.jpg';

    await imported(fileHolding(contents));

    expect([...storedFiles.keys()]).toEqual([
      expect.stringMatching(`^photos/${SAMPLE_STORE_ID}/[-0-9a-f]{36}\\.jpg$`),
    ]);
    expect(journalNow()).toEqual(onceRestored(contents));
  });
});

describe('until the swap', () => {
  const file = fileHolding(someContents([300_000, 300_000]));

  test('the old journal is untouched, even by photos with its own ids', async () => {
    const before = diskNow();
    const otherJpegs = Object.fromEntries(
      Object.keys(present.jpegs).map((id) => [id, Buffer.from('other')]),
    );

    const backup = await staged(fileHolding({ ...present, jpegs: otherJpegs }));
    expect(diskNow()).toMatchObject(before);
    expect(strayFiles()).toHaveLength(2);

    await backup.abandon();
    await expect(backup.swapIn()).rejects.toThrow();
    expect(diskNow()).toEqual(before);
  });

  test.each([0, 0.9, 1])('cancelling at %d leaves nothing', async (at) => {
    const before = diskNow();
    const cancel = new AbortController();
    const onProgress = (fraction) => fraction >= at && cancel.abort();

    await expect(staged(file, { signal: cancel.signal, onProgress })).rejects.toMatchObject({
      name: 'AbortError',
    });

    expect(diskNow()).toEqual(before);
  });

  test('cancelling does not wait for the key', async () => {
    const cancel = new AbortController();
    quickKey.mockImplementationOnce(() => new Promise(() => setImmediate(() => cancel.abort())));

    await expect(staged(file, { signal: cancel.signal })).rejects.toMatchObject({
      name: 'AbortError',
    });
  });

  test('too little storage is refused before anything is written', async () => {
    fakeDisk.freeBytes = 500_000;

    expect(await refusalOf(file)).toMatch('Free about 1 MB more');
    expect(faults.writeCount()).toBe(0);
  });
});

test('leaving the screen during or after the swap takes no photo from the new journal', async () => {
  const contents = someContents();
  const backup = await staged(fileHolding(contents));

  await Promise.all([backup.swapIn(), backup.abandon(), backup.swapIn()]);
  await backup.abandon();

  expect(journalNow()).toEqual(onceRestored(contents));
});

describe.each(FAULT_KINDS)('with each write in turn %s', (kind) => {
  /** Calls `check` after each failed write, with whether the import reported success. */
  async function failEachWrite(start, file, check) {
    await start();
    await imported(file);
    const writes = faults.writeCount();
    expect(writes).toBeGreaterThan(5);
    for (let write = 0; write < writes; write++) {
      await start();
      faults.failWrite(write, kind);
      await check(await succeeds(imported(file)));
    }
  }

  test.each([
    ['another journal’s backup', someContents()],
    ['the journal’s own backup', present],
  ])('%s gives the whole old journal or the whole new one, as reported', async (_, contents) => {
    const old = journalNow();
    await failEachWrite(
      () => startWith(present),
      fileHolding(contents),
      async (isRestored) => {
        const expected = isRestored ? onceRestored(contents) : old;
        expect(journalNow()).toEqual(expected);
        if (!isRestored && kind !== 'killed') expect(strayFiles()).toEqual([]);

        await restart();

        expect(journalNow()).toEqual(expected);
        expect(strayFiles()).toEqual([]);
        const named = shardKeysOf(decodeRoot(storedValues.get(ROOT_KEY)));
        expect([...storedValues.keys()].sort()).toEqual([ROOT_KEY, ...named].sort());
      },
    );
  });

  test('an unreadable store is replaced whole or keeps its records, and always keeps its photos', async () => {
    const contents = someContents();
    const oldPhotos = Object.fromEntries(storedFiles);
    const unreadable = { ...diskNow(), [ROOT_KEY]: '{' };
    async function startUnreadable() {
      await startWith(present);
      storedValues.set(ROOT_KEY, '{');
      await restart();
    }
    await failEachWrite(startUnreadable, fileHolding(contents), async (isRestored) => {
      await restart();

      if (isRestored || status() === 'ready') expect(journalNow()).toEqual(onceRestored(contents));
      else expect(diskNow()).toMatchObject(unreadable);
      expect(diskNow()).toMatchObject(oldPhotos);
    });
  });
});

test('a swap that lands as the storage stops answering keeps the new journal’s photos', async () => {
  const contents = someContents();
  jest.spyOn(keyValue, 'write').mockImplementationOnce(async (key, value) => {
    storedValues.set(key, value);
    jest.spyOn(keyValue, 'read').mockRejectedValue(new Error('I/O error'));
    throw new Error('I/O error');
  });

  await expect(imported(fileHolding(contents))).rejects.toThrow('I/O error');
  jest.restoreAllMocks();
  await restart();

  expect(journalNow()).toEqual(onceRestored(contents));
  expect(strayFiles()).toEqual([]);
});
