import { readFileSync } from 'node:fs';

import { TEST_PASSWORD } from '@/dev/testPasswords';
import { comparable, journalHolding, photoFilesIn } from '@/test/backup/contents';
import { press, seedJournal, storedFiles, storedJournal, toggle } from '@/test/support/browser';

export const passwordField = (page) => page.getByLabel('Password', { exact: true });

export const seed = (page, contents) =>
  seedJournal(page, journalHolding(contents), photoFilesIn(contents));

export const journalIn = async (page) =>
  comparable(await storedJournal(page), await storedFiles(page));

export const photoPathsIn = async (page) =>
  Object.keys(await storedFiles(page)).filter((path) => !path.endsWith('.thumb.jpg'));

export async function startExport(page) {
  await passwordField(page).fill(TEST_PASSWORD);
  await page.getByLabel('Repeat password').fill(TEST_PASSWORD);
  await toggle(page, 'I understand').setChecked(true);
  await press(page, 'Export');
}

export async function downloadBackup(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 60_000 }),
    startExport(page),
  ]);
  return { name: download.suggestedFilename(), file: readFileSync(await download.path()) };
}

export async function chooseFile(page, buffer, name = 'mine.ribbonbook') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, 'Choose file'),
  ]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

export async function openWith(page, password = TEST_PASSWORD) {
  await passwordField(page).fill(password);
  await press(page, 'Open backup');
}

export async function replaceAll(page) {
  await press(page, 'Replace all');
  await press(page, 'Confirm');
}

/** Makes the page's reads of the backup file wait from the `nth` on. Returns a function that lets them go. */
export async function holdFileReads(page, nth) {
  const gate = await page.evaluateHandle((first) => {
    const { promise, resolve } = Promise.withResolvers();
    const { arrayBuffer } = Blob.prototype;
    let reads = 0;
    Blob.prototype.arrayBuffer = async function () {
      if (this.type !== 'image/jpeg' && ++reads >= first) await promise;
      return arrayBuffer.call(this);
    };
    return { resolve };
  }, nth);
  return () => gate.evaluate(({ resolve }) => resolve());
}
