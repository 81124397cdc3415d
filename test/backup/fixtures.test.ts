import { readdirSync, readFileSync } from 'node:fs';

import { storedFiles } from '@/dev/fakes/files';
import { storedValues } from '@/dev/fakes/keyValue';
import { TEST_PASSWORD } from '@/dev/testPasswords';
import { readReminderRecords } from '@/services/reminders/reminderStorage';
import { readDrafts } from '@/services/storage/draftStorage';
import { useDraftStore } from '@/stores/draftStore';
import { openJournal } from '@/stores/journalLifecycle';
import { currentJournal } from '@/stores/journalStore';
import draft from '@/test/fixtures/version-1/draft.json';
import manifest from '@/test/fixtures/version-1/manifest.json';
import entries from '@/test/fixtures/version-1/store.json';
import { TABLE_NAMES } from '@/types/journal';

import { onceRestored } from './contents';
import { diskNow, imported, journalNow, strayFiles } from './fakeDevice';
import { unseal } from './referenceFormat';

const FIXTURES = 'test/fixtures/version-1';
const PHOTO_FOLDER = 'photos/51000000-0000-4000-8000-000000000001';

const fixture = (path) => readFileSync(`${FIXTURES}/${path}`);
const jpegs = Object.fromEntries(
  manifest.photos.map(({ id, filePath }) => [id, fixture(filePath)]),
);
const titles = () => currentJournal().timeline.map(({ title }) => title);

beforeEach(() => {
  storedValues.clear();
  storedFiles.clear();
  for (const [key, value] of Object.entries(entries)) storedValues.set(key, value);
  for (const name of readdirSync(`${FIXTURES}/${PHOTO_FOLDER}`)) {
    storedFiles.set(
      `${PHOTO_FOLDER}/${name}`,
      fixture(`${PHOTO_FOLDER}/${name}`).toString('base64'),
    );
  }
});

test('a version-1 store opens with every record, its draft and its reminders, and loses no file', async () => {
  const before = diskNow();

  await openJournal();

  expect(titles()).toEqual(['内祝いのタオル', 'Teddy bear 🧸', '축의금', '月饼']);
  for (const name of TABLE_NAMES) {
    // By id, which also holds each record to the shard that version 1 put it in.
    expect(currentJournal()[name].pick(manifest[name].map(({ id }) => id))).toEqual(manifest[name]);
  }
  expect(currentJournal().settings).toEqual(manifest.settings);
  expect(useDraftStore.getState().offered).toEqual([draft]);
  expect(await readReminderRecords()).toEqual(
    ['2026-05-16', '2026-05-27', '2026-07-14'].map((fireDay, at) => ({
      ...manifest.reminders[at],
      fireDay,
    })),
  );
  expect(diskNow()).toEqual(before);
});

test('a version-1 backup restores every record and photo, and clears the draft', async () => {
  await openJournal();

  await imported(fixture('backup.ribbonbook'));

  expect(journalNow()).toEqual(onceRestored({ manifest, jpegs }));
  expect(currentJournal().settings.lastBackupAt).toBe('2026-05-12T03:00:00.000Z');
  expect(await readDrafts()).toEqual([]);
  expect(strayFiles()).toEqual([]);
});

test('the version-1 backup holds the example manifest, reminders included', () => {
  expect(unseal(fixture('backup.ribbonbook'), TEST_PASSWORD)).toEqual({ manifest, jpegs });
});
