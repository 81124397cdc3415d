import { DRAWINGS } from '@/dev/sample/drawingNames';
import { drawingBytes } from '@/dev/sample/photoFiles';
import { VALUES } from '@/dev/seedBrowser';
import { TEST_PASSWORD, WRONG_PASSWORD } from '@/dev/testPasswords';
import { fileHolding, onceRestored, photoFilesIn } from '@/test/backup/contents';
import { unseal } from '@/test/backup/referenceFormat';
import {
  expect,
  press,
  seedJournal,
  shown,
  storedJournal,
  storedValues,
  test,
} from '@/test/support/browser';
import { aGift, aJournal, anId, aPerson, aPhoto } from '@/test/support/records';

import {
  chooseFile,
  downloadBackup,
  journalIn,
  openWith,
  photoPathsIn,
  replaceAll,
  seed,
} from '@/test/support/browser/backupSteps';

const NAMES = ['Margaret Okafor', '田中 愛子', '김민준'];
const TITLES = ['Picture book', 'Bouquet', 'ショートケーキ', '커플 머그컵', '水果礼盒'];

function threePeopleAndFiveGifts(settings = {}) {
  const people = NAMES.map((name) => aPerson({ name }));
  const gifts = TITLES.map((title, at) =>
    aGift({ title, personId: people[at % 3].id, photoIds: [anId()] }),
  );
  const photos = gifts.map(({ id, photoIds }) => aPhoto({ id: photoIds[0], giftId: id }));
  return {
    manifest: {
      exportedAt: '2024-06-01T03:00:00.000Z',
      people,
      gifts,
      photos,
      labels: [],
      reminders: [],
      settings: aJournal({ settings }).settings,
    },
    jpegs: Object.fromEntries(photos.map(({ id }, at) => [id, drawingBytes(DRAWINGS[at])])),
  };
}

const counts = (page, name) => page.getByRole('group', { name });

test('acceptance checks 8 and 9: a backup shows no names, and restores everything after a reinstall', async ({
  page,
  browser,
  baseURL,
}) => {
  const contents = threePeopleAndFiveGifts();
  await page.clock.setFixedTime('2025-03-09T16:00:00Z');
  await seed(page, contents);
  await page.goto('/settings');
  await press(page, 'Export backup');

  const { name, file } = await downloadBackup(page);

  expect(name).toBe('ribbonbook-2025-03-10.ribbonbook');
  expect([...NAMES, ...TITLES, 'personId'].filter((text) => file.includes(text))).toEqual([]);

  const reinstalled = await (await browser.newContext({ baseURL })).newPage();
  await reinstalled.goto('/settings');
  await press(reinstalled, 'Import backup');
  const empty = await journalIn(reinstalled);
  expect([empty.people, empty.gifts]).toEqual([{}, {}]);
  await chooseFile(reinstalled, file, name);
  await openWith(reinstalled, WRONG_PASSWORD);
  await expect(reinstalled.getByRole('alert')).toHaveText('Password incorrect or file damaged.');
  expect(await journalIn(reinstalled)).toEqual(empty);
  expect(await photoPathsIn(reinstalled)).toEqual([]);

  await openWith(reinstalled, TEST_PASSWORD);
  await expect(counts(reinstalled, 'In the backup')).toContainText('People3Gifts5Photos5');
  await expect(counts(reinstalled, 'On this device')).toContainText('People0Gifts0Photos0');
  await replaceAll(reinstalled);

  await expect(shown(reinstalled, /^Mar 10, 2025$/)).toBeVisible();
  const { exportedAt } = unseal(file, TEST_PASSWORD).manifest;
  expect(await journalIn(reinstalled)).toEqual(
    onceRestored({ ...contents, manifest: { ...contents.manifest, exportedAt } }),
  );
  await reinstalled.getByRole('tab', { name: 'People' }).click();
  for (const person of NAMES)
    await expect(reinstalled.getByRole('button', { name: person })).toBeVisible();
  await reinstalled.getByRole('tab', { name: 'Gifts' }).click();
  for (const title of TITLES) {
    const picture = reinstalled.getByRole('button', { name: title }).locator('img');
    await expect.poll(() => picture.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  }
  await reinstalled.context().close();
});

test('the nudge leads to an export, and goes only once the user has the file', async ({ page }) => {
  const nudge = shown(page, 'Your journal has no backup yet.');
  await page.clock.setFixedTime('2025-03-10T03:00:00Z');
  await seedJournal(page, aJournal({ gifts: Array.from({ length: 10 }, () => aGift()) }));
  await page.goto('/settings');
  await expect(nudge).toBeVisible();
  await page.goto('/');
  await press(page, 'Back up');

  await downloadBackup(page);
  await press(page, 'Not yet');
  expect((await storedJournal(page)).settings.lastBackupAt).toBeUndefined();
  await Promise.all([page.waitForEvent('download'), press(page, 'Download again')]);
  await press(page, 'Yes, I saved it');

  await expect(page).toHaveURL('/');
  await expect(nudge).toHaveCount(0);
  await page.goto('/settings');
  await expect(shown(page, 'Mar 10, 2025')).toBeVisible();
  await expect(shown(page, 'Losing the device or uninstalling the app loses it')).toBeVisible();

  await page.clock.setFixedTime('2025-04-10T03:00:00Z');
  await expect(shown(page, 'Your last backup is over 30 days old.')).toBeVisible();
});

test('the backup’s language, appearance and reminders take over with no restart', async ({
  page,
}) => {
  const contents = threePeopleAndFiveGifts({ language: 'ko', appearance: 'dark' });
  const [person] = contents.manifest.people;
  Object.assign(person, { birthdayPrecision: 'month', birthMonth: 3, birthdayReminder: true });
  await seed(page, threePeopleAndFiveGifts());
  await page.goto('/settings');
  await press(page, 'Import backup');
  await chooseFile(page, fileHolding(contents));
  await openWith(page);
  await replaceAll(page);

  await expect(page.getByRole('status').filter({ hasText: '백업을 복원했어요' })).toBeVisible();
  await expect(shown(page, '2024년 6월 1일')).toBeVisible();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
  expect(await journalIn(page)).toEqual(onceRestored(contents));
  expect(await photoPathsIn(page)).toHaveLength(5);
  await expect
    .poll(async () => (await storedValues(page)).get('reminders/scheduled') ?? '')
    .toContain(person.id);
});

test('a store that cannot be read is restored from a backup, and its photos are kept', async ({
  page,
}) => {
  const [lost, contents] = [threePeopleAndFiveGifts(), threePeopleAndFiveGifts()];
  await seed(page, lost);
  await page.goto('/backup/import');
  await expect(shown(page, 'Restore from a backup')).toBeVisible();
  await page.evaluate(
    ({ database, store }) =>
      new Promise((resolve) => {
        indexedDB.open(database).onsuccess = ({ target }) => {
          const write = target.result.transaction(store, 'readwrite');
          write.objectStore(store).put('{', 'journal');
          write.oncomplete = () => resolve();
        };
      }),
    VALUES,
  );
  await page.goto('/');

  await press(page, 'Import backup');
  await press(page, 'Back');
  await expect(
    page.getByRole('heading', { name: 'Your journal couldn’t be opened' }),
  ).toBeVisible();
  await press(page, 'Import backup');
  await chooseFile(page, fileHolding(contents));
  await openWith(page);
  await expect(counts(page, 'On this device')).toContainText('can’t be counted');
  await replaceAll(page);

  await expect(page.getByRole('button', { name: TITLES[0] })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: TITLES[0] })).toBeVisible();
  expect(await journalIn(page)).toEqual(onceRestored(contents));
  expect(await photoPathsIn(page)).toEqual(expect.arrayContaining(Object.keys(photoFilesIn(lost))));
});
