import { outboxFiles, pickedFolderFiles } from '@/dev/fakes/backupOutbox';
import { sourceOfBytes } from '@/dev/fakes/backupPicker';
import { faults } from '@/dev/fakes/faults';
import { storedFiles } from '@/dev/fakes/files';
import { fakeDisk } from '@/dev/fakes/freeSpace';
import { storedValues } from '@/dev/fakes/keyValue';
import { storeEntriesOf } from '@/dev/sample/storeEntries';
import { TEST_PASSWORD } from '@/dev/testPasswords';
import BackupRefusal from '@/rules/backup/BackupRefusal';
import { keyRemembered } from '@/services/backup/exportKeys';
import refusalText from '@/services/backup/refusalText';
import { i18n } from '@/services/languageService';
import { exportBackup, stageBackup } from '@/stores/backupActions';
import { openJournal } from '@/stores/journalLifecycle';
import { currentJournal } from '@/stores/journalStore';

import { comparable, journalHolding, photoFilesIn } from './contents';

/** Opens the app on a device that holds `contents`, or on a fresh install. */
export async function startWith(contents = undefined) {
  for (const store of [storedValues, storedFiles, outboxFiles, pickedFolderFiles, faults])
    store.clear();
  fakeDisk.freeBytes = Infinity;
  if (contents) {
    for (const [key, value] of storeEntriesOf(journalHolding(contents)))
      storedValues.set(key, value);
    for (const [path, bytes] of Object.entries(photoFilesIn(contents))) {
      storedFiles.set(path, bytes.toString('base64'));
    }
  }
  await openJournal();
  faults.clear();
}

export const journalNow = () =>
  comparable(
    currentJournal(),
    Object.fromEntries(
      [...storedFiles].map(([path, base64]) => [path, Buffer.from(base64, 'base64')]),
    ),
  );

export const diskNow = () => ({
  ...Object.fromEntries(storedValues),
  ...Object.fromEntries(storedFiles),
});

export const strayFiles = () =>
  [...storedFiles.keys()].filter(
    (path) =>
      !currentJournal()
        .photos.all()
        .some(({ filePath }) => filePath === path),
  );

export async function exported(watch = {}, key = keyRemembered()(TEST_PASSWORD)) {
  const backup = await exportBackup(key, watch);
  return { backup, file: Buffer.concat(outboxFiles.get(backup.name)) };
}

export const staged = (file, watch = {}, password = TEST_PASSWORD) =>
  stageBackup(sourceOfBytes(file), password, watch);

export const imported = async (file) => (await staged(file)).swapIn();

/** The words with which the app refuses, or `accepted`. Any other error is thrown on. */
export const answerTo = (work) =>
  work.then(
    () => 'accepted',
    (error) => {
      if (error instanceof BackupRefusal) return refusalText(i18n.getFixedT('en'), error);
      throw error;
    },
  );

/** Tries to import a file, checks that nothing on the device changed, and gives the app's words. */
export async function refusalOf(file, password = TEST_PASSWORD) {
  const [journal, disk] = [currentJournal(), diskNow()];
  const answer = await answerTo(staged(file, {}, password).then((backup) => backup.swapIn()));
  expect(answer).not.toBe('accepted');
  expect(currentJournal()).toBe(journal);
  expect(diskNow()).toEqual(disk);
  return answer;
}

export const WORDS = {
  notBackup: 'This file is not a Ribbonbook backup.',
  newer: 'This backup was made by a newer version of Ribbonbook. Update the app to open it.',
  damaged: 'Password incorrect or file damaged.',
  manifestLimit: 'The records are over a backup’s limit of 64 MiB.',
  photoLimit: 'A photo is over a backup’s limit of 16 MiB for one photo.',
  people: 'A person’s record is damaged, so this backup can’t be used.',
  gifts: 'A gift’s record is damaged, so this backup can’t be used.',
  photos: 'A photo’s record is damaged, so this backup can’t be used.',
  labels: 'A label’s record is damaged, so this backup can’t be used.',
  settings: 'The settings are damaged, so this backup can’t be used.',
};
