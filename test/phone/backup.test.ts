import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { SAMPLE_STORE_ID } from '@/dev/sample/storeEntries';
import { TEST_PASSWORD, WRONG_PASSWORD } from '@/dev/testPasswords';
import { photoFolderOf } from '@/rules/photoPaths';
import files from '@/services/device/files';
import { removeGift } from '@/stores/giftActions';
import { currentJournal } from '@/stores/journalStore';
import {
  comparable,
  fileHolding,
  fullWidth,
  journalHolding,
  onceRestored,
  photoFilesIn,
  someContents,
} from '@/test/backup/contents';
import quickKey from '@/test/backup/quickKey';
import { unseal } from '@/test/backup/referenceFormat';
import renderApp from '@/test/support/phone/renderApp';

jest.mock('@/services/backup/backupKeyFrom', () => jest.requireActual('@/test/backup/quickKey'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
// Like the real sheet, it resolves the same way whatever the user does.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const PHOTO_FOLDER = photoFolderOf(SAMPLE_STORE_ID);

const contents = someContents([200_000, 50]);
const outbox = new Directory(Paths.cache, 'backup');
const folder = new Directory('file:///picked');
const pickedCopy = new File(Paths.cache, 'DocumentPicker', 'copy.ribbonbook');

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const lastBackupAt = () => currentJournal().settings.lastBackupAt;

function photoFiles() {
  const photos = new Directory(Paths.document, PHOTO_FOLDER)
    .list()
    .filter(({ name }) => !name.includes('.thumb'));
  return Object.fromEntries(
    photos.map((file) => [`${PHOTO_FOLDER}/${file.name}`, file.bytesSync()]),
  );
}

async function openAt(url) {
  for (const [path, bytes] of Object.entries(photoFilesIn(contents))) {
    await files.writeBase64(path, bytes.toString('base64'));
  }
  await renderApp({ url, journal: journalHolding(contents) });
}

async function startExport() {
  await type('Password', TEST_PASSWORD);
  await type('Repeat password', fullWidth(TEST_PASSWORD));
  await fireEvent.press(screen.getByRole('switch', { name: 'I understand' }));
  await press('Export');
}

async function choose(bytes) {
  pickedCopy.create({ intermediates: true });
  await pickedCopy.write(Uint8Array.from(bytes));
  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: pickedCopy.uri, name: 'mine.ribbonbook' }],
  });
  await press('Choose file');
}

beforeEach(() => {
  jest.clearAllMocks();
  for (const used of [outbox, folder, pickedCopy, new Directory(Paths.document, 'photos')]) {
    if (used.exists) used.delete();
  }
  folder.create({ intermediates: true });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
});

test('a backup goes out through the share sheet, and brings back a deleted gift with its photos', async () => {
  await openAt('/backup/export');
  await startExport();

  await screen.findByText('Did you save the file?');
  expect(shareAsync.mock.calls).toEqual([
    [expect.stringMatching(/\/ribbonbook-\d{4}-\d\d-\d\d\.ribbonbook$/)],
  ]);
  expect(lastBackupAt()).toBeUndefined();
  await press('Yes, I saved it');
  await screen.findByText('Backup saved');
  const shared = Buffer.from(new File(shareAsync.mock.calls[0][0]).bytesSync());
  const { exportedAt } = unseal(shared, TEST_PASSWORD).manifest;
  expect(lastBackupAt()).toBe(exportedAt);

  await act(() => removeGift(contents.manifest.gifts[1].id));
  await act(() => router.push('/backup/import'));
  await choose(shared);
  await type('Password', WRONG_PASSWORD);
  await press('Open backup');
  await screen.findByText('Password incorrect or file damaged.');
  await type('Password', TEST_PASSWORD);
  await press('Open backup');
  await press('Replace all');
  expect(currentJournal().gifts.size).toBe(1);
  await press('Confirm');
  await screen.findByText('Backup restored');

  expect(comparable(currentJournal(), photoFiles())).toEqual(
    onceRestored({ ...contents, manifest: { ...contents.manifest, exportedAt } }),
  );
  expect(getDocumentAsync.mock.calls).toEqual([[{ type: '*/*', copyToCacheDirectory: true }]]);
  expect(pickedCopy.exists).toBe(false);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(3);
  expect(deactivateKeepAwake.mock.calls).toEqual(activateKeepAwakeAsync.mock.calls);
});

describe('export', () => {
  beforeEach(() => openAt('/backup/export'));

  test('derives the key while the warning is read, and again when the password changes', async () => {
    await type('Password', WRONG_PASSWORD);
    await type('Repeat password', WRONG_PASSWORD);
    expect(quickKey).toHaveBeenCalledTimes(1);

    await startExport();

    await screen.findByText('Your backup is ready');
    expect(quickKey.mock.calls.map(([password]) => password)).toEqual([
      WRONG_PASSWORD,
      TEST_PASSWORD,
    ]);
    expect(
      unseal(Buffer.from(outbox.list()[0].bytesSync()), TEST_PASSWORD).manifest.gifts,
    ).toHaveLength(2);
  });

  test('counts as a backup once it is in a folder, and not when the pickers are dismissed', async () => {
    await startExport();
    await press('Not yet');
    const code = Platform.select({
      ios: 'ERR_FILE_PICKING_CANCELLED',
      android: 'ERR_PICKER_CANCELLED',
    });
    Directory.pickDirectoryAsync.mockRejectedValueOnce(
      Object.assign(new Error('Cancelled'), { code }),
    );
    await press('Save to folder');
    await screen.findByText('Your backup is ready');
    expect(screen.queryByText('Backup not saved')).toBeNull();
    expect(lastBackupAt()).toBeUndefined();

    const [made] = outbox.list();
    await folder.createFile(made.name, null).write('this morning’s');
    await press('Save to folder');

    await screen.findByText('Backup saved');
    const copy = new File(folder, made.name.replace('.', '-2.'));
    expect(lastBackupAt()).toBe(
      unseal(Buffer.from(copy.bytesSync()), TEST_PASSWORD).manifest.exportedAt,
    );
    expect(new File(folder, made.name).textSync()).toBe('this morning’s');
  });

  test('says so if the share sheet does not open, and can open it again', async () => {
    shareAsync.mockRejectedValueOnce(new Error('Failed to share the file'));
    await startExport();
    await screen.findByText(/couldn’t be shared/);

    await press('Share');

    expect(await screen.findByText('Did you save the file?')).toBeOnTheScreen();
  });

  test('is refused when the phone has too little storage', async () => {
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(1000);
    await startExport();

    await screen.findByText(/isn’t enough storage on this device/);
    expect(outbox.exists).toBe(false);
  });

  test('deletes its file when storage runs out on the way', async () => {
    const message = Platform.select({
      ios: 'The file couldn’t be saved because there isn’t enough space.',
      android: "Unable to write to a file handle: 'No space left on device'",
    });
    const handle = { writeBytes: () => Promise.reject(new Error(message)), close: jest.fn() };
    jest.spyOn(File.prototype, 'open').mockReturnValueOnce(handle);
    await startExport();

    await screen.findByText(/Storage ran out, so the unfinished file was deleted/);
    expect(handle.close).toHaveBeenCalled();
    expect(outbox.list()).toEqual([]);
    expect(shareAsync).not.toHaveBeenCalled();
  });

  test('can be cancelled, which lets the screen sleep again', async () => {
    quickKey.mockReturnValueOnce(new Promise(() => {}));
    await startExport();
    await screen.findByRole('progressbar', { name: 'Making your backup' });
    expect(deactivateKeepAwake).not.toHaveBeenCalled();

    await press('Cancel');

    await screen.findByText('Cancelled. The unfinished file was deleted.');
    expect(screen.getByRole('switch', { name: 'I understand' })).toBeChecked();
    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });
});

describe('import', () => {
  beforeEach(() => openAt('/backup/import'));

  test('stays put when the picker is dismissed, and deletes its copy of a file that it refuses', async () => {
    getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    await press('Choose file');
    await choose(Buffer.from('Dear Aiko,'));

    await screen.findByText('This file is not a Ribbonbook backup.');
    expect(screen.queryByLabelText('Password')).toBeNull();
    expect(pickedCopy.exists).toBe(false);
  });

  test('leaves nothing behind when its screen is left at the summary', async () => {
    await choose(fileHolding(someContents()));
    await type('Password', TEST_PASSWORD);
    await press('Open backup');
    await screen.findByText('Ready to restore');
    expect(Object.keys(photoFiles())).toHaveLength(5);

    await press('Back');

    await waitFor(() =>
      expect(Object.keys(photoFiles())).toEqual(Object.keys(photoFilesIn(contents))),
    );
    expect(pickedCopy.exists).toBe(false);
  });
});
