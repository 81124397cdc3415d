import { outboxFiles, pickedFolderFiles } from '@/dev/fakes/backupOutbox';
import { faults } from '@/dev/fakes/faults';
import files, { storedFiles } from '@/dev/fakes/files';
import { fakeDisk } from '@/dev/fakes/freeSpace';
import { TEST_PASSWORD, WRONG_PASSWORD } from '@/dev/testPasswords';
import { keyRemembered } from '@/services/backup/exportKeys';
import { copyToFolder, writeBackup } from '@/services/backup/exportService';
import { recordBackup } from '@/stores/backupActions';
import { commitEdit, currentJournal } from '@/stores/journalStore';
import { aGift, anId } from '@/test/support/records';

import { someContents } from './contents';
import { answerTo, exported, imported, journalNow, startWith, WORDS } from './fakeDevice';
import quickKey from './quickKey';
import { PIECE, SEGMENT, unseal } from './referenceFormat';

jest.mock('@/services/backup/backupKeyFrom', () => jest.requireActual('./quickKey'));

const MIB = 1024 * 1024;

const contents = someContents([400_000, 400_000, 10]);
const [firstPhoto] = contents.manifest.photos;

beforeEach(() => startWith(contents));

test.each([
  [PIECE - 1, SEGMENT - 1],
  [PIECE, SEGMENT],
  [PIECE + 1, SEGMENT + 17],
  [2 * PIECE, 2 * SEGMENT],
])('a plaintext of %i bytes makes %i bytes of segments, and reads back', async (plain, sealed) => {
  const manifest = { ...someContents([]).manifest, padding: '' };
  manifest.padding = 'x'.repeat(plain - 4 - Buffer.byteLength(JSON.stringify(manifest)));

  const { name } = await writeBackup(manifest, keyRemembered()(TEST_PASSWORD));

  const file = Buffer.concat(outboxFiles.get(name));
  expect(file.length).toBe(44 + sealed);
  expect(unseal(file, TEST_PASSWORD).manifest).toEqual(manifest);
  expect(await answerTo(imported(file))).toBe('accepted');
});

test('progress is the share of the file that has been written', async () => {
  const shown = [];
  const written = [];
  const { file } = await exported({
    onProgress: (fraction) => {
      shown.push(fraction);
      written.push(Buffer.concat([...outboxFiles.values()].flat()).length);
    },
  });

  expect(shown).toHaveLength(6);
  expect(shown).toEqual(written.map((bytes) => bytes / file.length));
});

test('an edit during the export is not in the file', async () => {
  const key = keyRemembered()(TEST_PASSWORD).then(async (ready) => {
    await new Promise(setImmediate);
    await commitEdit(() => ({ put: { gifts: [aGift()] }, settings: { currency: 'EUR' } }));
    return ready;
  });

  const { manifest } = unseal((await exported({}, key)).file, TEST_PASSWORD);

  expect(currentJournal().gifts.size).toBe(3);
  expect([manifest.gifts.length, manifest.settings.currency]).toEqual([2, 'KRW']);
});

test('a photo whose file is gone gets an empty entry, and is counted', async () => {
  storedFiles.delete(firstPhoto.filePath);

  const { file, backup } = await exported();

  expect(backup.missingPhotos).toBe(1);
  const { jpegs } = unseal(file, TEST_PASSWORD);
  expect(contents.manifest.photos.map(({ id }) => jpegs[id].length)).toEqual([0, 400_000, 10]);
});

test('writing the file is not yet a backup', async () => {
  const { backup } = await exported();
  expect(currentJournal().settings.lastBackupAt).toBeUndefined();

  await recordBackup(backup);
  expect(currentJournal().settings.lastBackupAt).toBe(backup.exportedAt);
});

describe('the key', () => {
  test('is derived once for a password, and each file under it has its own nonce', async () => {
    const keyFor = keyRemembered();
    quickKey.mockClear();

    const first = await exported({}, keyFor(TEST_PASSWORD));
    const second = await exported({}, keyFor(TEST_PASSWORD));

    expect(quickKey).toHaveBeenCalledTimes(1);
    expect(second.file.subarray(28, 40)).not.toEqual(first.file.subarray(28, 40));
  });

  test('of an earlier password is never used', async () => {
    const keyFor = keyRemembered();
    void keyFor(WRONG_PASSWORD);

    const { file } = await exported({}, keyFor(TEST_PASSWORD));

    expect(unseal(file, TEST_PASSWORD).manifest.gifts).toHaveLength(2);
    expect(() => unseal(file, WRONG_PASSWORD)).toThrow('unable to authenticate');
  });
});

describe('no file is left', () => {
  afterEach(() => expect([...outboxFiles.keys()]).toEqual([]));

  test.each([0, 1, 2, 3, 4, 5, 6])('when write %i fails', async (write) => {
    faults.failWrite(write);
    await expect(exported()).rejects.toThrow('disk is full');
  });

  test('when a photo is there but cannot be read', async () => {
    jest.spyOn(files, 'readBase64').mockRejectedValueOnce(new Error('I/O error'));
    await expect(exported()).rejects.toThrow('I/O error');
  });

  test.each([0, 0.5, 1])('when cancelled at %d', async (at) => {
    const cancel = new AbortController();
    const onProgress = (fraction) => fraction >= at && cancel.abort();
    await expect(exported({ signal: cancel.signal, onProgress })).rejects.toMatchObject({
      name: 'AbortError',
    });
  });

  test('when cancelled while the key is being derived', async () => {
    const cancel = new AbortController();
    const key = new Promise(() => setImmediate(() => cancel.abort()));
    await expect(exported({ signal: cancel.signal }, key)).rejects.toMatchObject({
      name: 'AbortError',
    });
  });

  test('when storage is one byte short', async () => {
    fakeDisk.freeBytes = (await exported()).file.length;
    expect(await answerTo(exported())).toBe('accepted');
    fakeDisk.freeBytes -= 1;
    expect(await answerTo(exported())).toBe(
      'There isn’t enough storage on this device. Free about 1 MB more, then try again.',
    );
  });

  test('when a photo is over the limit', async () => {
    storedFiles.set(firstPhoto.filePath, 'A'.repeat(16 * MIB + 4));
    expect(await answerTo(exported())).toBe(WORDS.photoLimit);
  });

  test('when the manifest is over the limit', async () => {
    const manifest = { ...contents.manifest, padding: 'x'.repeat(64 * MIB) };
    expect(await answerTo(writeBackup(manifest, keyRemembered()(TEST_PASSWORD)))).toBe(
      WORDS.manifestLimit,
    );
  });

  test.each([
    ['gifts', { personId: anId() }],
    ['people', { name: '' }],
  ])('when import would refuse one of the %s', async (kind, fault) => {
    const spoiled = someContents();
    Object.assign(spoiled.manifest[kind][0], fault);
    await startWith(spoiled);
    expect(await answerTo(exported())).toBe(WORDS[kind]);
  });
});

test('a photo right at the limit goes out and comes back', async () => {
  storedFiles.set(firstPhoto.filePath, 'A'.repeat(16 * MIB));
  const { photos } = journalNow();

  await imported((await exported()).file);

  expect(journalNow().photos).toEqual(photos);
});

describe('saving to a folder', () => {
  test('copies the file, and never overwrites an earlier one', async () => {
    const { backup, file } = await exported();

    expect([await copyToFolder(backup), await copyToFolder(backup)]).toEqual([true, true]);

    expect(
      [...pickedFolderFiles].map(([name, pieces]) => [name, Buffer.concat(pieces).equals(file)]),
    ).toEqual([
      [backup.name, true],
      [backup.name.replace('.', '-2.'), true],
    ]);
  });

  test.each([0, 1, 2])('leaves nothing there when write %i fails', async (write) => {
    const { backup } = await exported();
    faults.failWrite(write);

    await expect(copyToFolder(backup)).rejects.toThrow('disk is full');

    expect(pickedFolderFiles.size).toBe(0);
  });
});
