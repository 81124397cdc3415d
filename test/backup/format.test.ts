// These run on the app's own key derivation, which the other tests replace with a quicker one.
import { TEST_PASSWORD } from '@/dev/testPasswords';

import {
  comparable,
  fileHolding,
  journalHolding,
  onceRestored,
  photoFilesIn,
  someContents,
} from './contents';
import { exported, imported, journalNow, startWith } from './fakeDevice';
import { unseal } from './referenceFormat';

const contents = someContents([400_000, 1, 200_001]);

test('node:crypto opens a file that the app exported', async () => {
  await startWith(contents);
  const { file, backup } = await exported();

  const opened = unseal(file, TEST_PASSWORD);

  expect(Object.keys(opened.manifest)).toEqual([
    'exportedAt',
    'people',
    'gifts',
    'photos',
    'labels',
    'reminders',
    'settings',
  ]);
  expect(opened.manifest.exportedAt).toBe(backup.exportedAt);
  expect(JSON.stringify(opened.manifest)).not.toContain('null');
  expect(comparable(journalHolding(opened), photoFilesIn(opened))).toEqual(journalNow());
});

test('the app imports a file that node:crypto wrote', async () => {
  await startWith();

  await imported(fileHolding(contents));

  expect(journalNow()).toEqual(onceRestored(contents));
});
