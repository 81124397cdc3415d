import { TEST_PASSWORD, WRONG_PASSWORD } from '@/dev/testPasswords';
import { fileHolding, fullWidth, someContents } from '@/test/backup/contents';
import { seal, unseal } from '@/test/backup/referenceFormat';
import { expect, expectAccessible, press, shown, test } from '@/test/support/browser';

import {
  chooseFile,
  downloadBackup,
  holdFileReads,
  journalIn,
  openWith,
  passwordField,
  photoPathsIn,
  seed,
  startExport,
} from '@/test/support/browser/backupSteps';

for (const appearance of ['light', 'dark']) {
  test.describe(`in ${appearance}`, () => {
    const contents = someContents([300_000, 0, 300_000]);
    contents.manifest.settings.appearance = appearance;
    test.beforeEach(({ page }) => seed(page, contents));

    test('export takes only six digits, can be cancelled, and reports a missing photo', async ({
      page,
    }) => {
      await page.goto('/backup/export');
      await passwordField(page).pressSequentially('a1 ２.');
      await expect(passwordField(page)).toHaveValue('12');
      await press(page, 'Export');
      await expect(page.getByRole('alert')).toHaveText([
        'Enter six digits.',
        'The two passwords don’t match.',
        'Turn this on to confirm that you’ve read the warning.',
      ]);
      await expectAccessible(page);
      await passwordField(page).fill(fullWidth(`${WRONG_PASSWORD}0`));
      await expect(passwordField(page)).toHaveValue(WRONG_PASSWORD);
      await page.getByLabel('Repeat password').fill(WRONG_PASSWORD);

      const letGo = await holdFileReads(page, 3);
      await startExport(page);
      await expect(page.getByRole('progressbar', { name: 'Making your backup' })).toHaveText(
        /^\d\d%$/,
      );
      await expectAccessible(page);
      await press(page, 'Cancel');
      await letGo();
      await expect(shown(page, 'Cancelled. The unfinished file was deleted.')).toBeVisible();

      const { file } = await downloadBackup(page);
      expect(unseal(file, TEST_PASSWORD).manifest.photos).toHaveLength(3);
      await expect(shown(page, '1 photo was already missing')).toBeVisible();
      await expectAccessible(page);
    });

    test('import changes nothing when it is refused, cancelled, out of room or left', async ({
      page,
    }) => {
      await page.goto('/backup/import');
      await expect(shown(page, 'Restore from a backup')).toBeVisible();
      const stored = async () => [await journalIn(page), await photoPathsIn(page)];
      const before = await stored();
      await expectAccessible(page);

      await chooseFile(page, seal(Buffer.from('later'), TEST_PASSWORD, { version: 2 }));
      await expect(page.getByRole('dialog')).toContainText('made by a newer version');
      await expectAccessible(page);
      await press(page, 'OK');

      await chooseFile(page, fileHolding(contents));
      await openWith(page, '12');
      await expect(page.getByRole('alert')).toHaveText('Enter six digits.');
      await expectAccessible(page);

      const letGo = await holdFileReads(page, 4);
      await openWith(page);
      await expect.poll(() => photoPathsIn(page)).toHaveLength(4);
      await press(page, 'Cancel');
      await letGo();
      await expect(shown(page, 'Cancelled. Your journal is unchanged.')).toBeVisible();
      expect(await stored()).toEqual(before);

      await openWith(page);
      await expect(shown(page, '1 photo was already missing')).toBeVisible();
      await expectAccessible(page);
      await press(page, 'Replace all');
      await expectAccessible(page);
      await page.evaluate(() => {
        const { put } = IDBObjectStore.prototype;
        IDBObjectStore.prototype.put = () => {
          IDBObjectStore.prototype.put = put;
          throw new DOMException('', 'QuotaExceededError');
        };
      });
      await press(page, 'Confirm');
      await expect(page.getByRole('dialog')).toContainText(
        'Storage ran out. Your journal is unchanged.',
      );
      await press(page, 'OK');
      expect(await stored()).toEqual(before);

      await openWith(page);
      await expect(shown(page, 'Ready to restore')).toBeVisible();
      await press(page, 'Cancel');
      await expect.poll(stored).toEqual(before);
    });
  });
}

test('going back in the middle of an import removes the photos written so far', async ({
  page,
}) => {
  await page.goto('/settings');
  await press(page, 'Import backup');
  await chooseFile(page, fileHolding(someContents([300_000, 300_000])));
  await expect(passwordField(page)).toBeFocused();
  const letGo = await holdFileReads(page, 4);
  await openWith(page);
  await expect.poll(() => photoPathsIn(page)).toHaveLength(1);

  await page.goBack();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await letGo();

  await expect(shown(page, 'Cancelled. Your journal is unchanged.')).toBeVisible();
  expect(await photoPathsIn(page)).toEqual([]);
});

test('a browser with no room for the file says so, and offers no download', async ({ page }) => {
  await page.goto('/backup/export');
  await page.evaluate(() => {
    Blob.prototype.arrayBuffer = () => Promise.reject(new DOMException('', 'NotReadableError'));
  });

  await startExport(page);

  await expect(page.getByRole('dialog')).toContainText('Storage ran out');
  await press(page, 'OK');
  await expect(passwordField(page)).toHaveValue(TEST_PASSWORD);
});
