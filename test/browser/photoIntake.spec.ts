import { truncate, writeFile } from 'node:fs/promises';

import { button, expect, field, storedFiles, storedJournal, test } from '@/test/support/browser';
import {
  choosePhotos,
  expectPhotoCount,
  openNewGift,
  saveAndReadColors,
  saveAndReadPhotos,
} from '@/test/support/browser/photoSteps';
import {
  aCameraPicture,
  aPicture,
  lookAt,
  plainPictures,
  UPRIGHT,
} from '@/test/support/browser/pictures';

const notAPicture = (name) => ({ name, mimeType: 'image/jpeg', buffer: Buffer.from('Dear Aiko') });

test.beforeEach(({ page }) => openNewGift(page));

test('all eight EXIF orientations come out upright, with no EXIF and so no position', async ({
  page,
}) => {
  const orientations = [1, 2, 3, 4, 5, 6, 7, 8];
  await choosePhotos(
    page,
    await Promise.all(orientations.map((orientation) => aCameraPicture(page, { orientation }))),
  );
  // Saved at once, so Save has to wait for them.
  const photos = await saveAndReadPhotos(page);
  expect(photos).toHaveLength(8);
  for (const photo of photos) {
    expect(await lookAt(page, photo)).toEqual({ width: 600, height: 400, corners: UPRIGHT });
  }
  const files = Object.values(await storedFiles(page));
  expect(files.map((file) => file.includes('Exif'))).toEqual(Array(16).fill(false));
});

test('large pictures shrink to 2048, small ones stay, and transparency turns white', async ({
  page,
}) => {
  const corners = ['transparent', 'red', 'blue', 'transparent'];
  await choosePhotos(page, [
    await aPicture(page, { width: 4000, height: 3000 }),
    await aPicture(page, { width: 1000, height: 4096 }),
    await aPicture(page, { name: 'sticker.png', width: 32, height: 32, corners }),
    await aPicture(page, { name: 'thread.png', width: 9000, height: 1 }),
  ]);
  const photos = await saveAndReadPhotos(page);
  expect(await Promise.all(photos.map((photo) => lookAt(page, photo)))).toMatchObject([
    { width: 2048, height: 1536, corners: UPRIGHT },
    { width: 500, height: 2048, corners: UPRIGHT },
    { width: 32, height: 32, corners: ['white', 'red', 'blue', 'white'] },
    { width: 2048, height: 1 },
  ]);
  expect(photos.map((photo) => photo.toString('hex', 0, 3))).toEqual(Array(4).fill('ffd8ff'));
});

test('a file that is no picture is refused by name, and the rest stays', async ({ page }) => {
  const [red, blue] = await plainPictures(page, ['red', 'blue']);
  const letter = { ...notAPicture('<b>{{limit}} $t(x).txt'), mimeType: 'text/plain' };
  await choosePhotos(page, [red, letter, notAPicture('torn.jpg'), blue]);
  await expect(page.getByRole('alert')).toContainText(
    '“<b>{{limit}} $t(x).txt”, “torn.jpg” couldn’t be read',
  );
  await expect(field(page, 'Title')).toHaveValue('Tea set');
  expect(await saveAndReadColors(page)).toEqual(['red', 'blue']);
});

test('a picture over 100 MB is refused by name', async ({ page }, testInfo) => {
  const path = testInfo.outputPath('huge.jpg');
  await writeFile(path, (await aPicture(page)).buffer);
  await truncate(path, 100_000_001);
  await choosePhotos(page, path);
  await expect(page.getByRole('alert')).toHaveText(/“huge.jpg”.*100 MB/);
  expect(await storedFiles(page)).toEqual({});
});

test('of eleven at once the first ten are kept', async ({ page }) => {
  const colors = [...Array(9).fill('red'), 'lime', 'blue'];
  await choosePhotos(page, await plainPictures(page, colors));
  await expectPhotoCount(page, 10);
  await expect(page.getByText('1 photo was left out')).toBeVisible();
  await expect(page.getByText('10/10')).toBeVisible();
  await expect(button(page, 'Take photo')).toBeDisabled();
  expect(await saveAndReadColors(page)).toEqual(colors.slice(0, 10));
  expect(Object.keys(await storedFiles(page))).toHaveLength(20);
});

test('a full disk is named as the cause', async ({ page }) => {
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (value instanceof Blob) throw new DOMException('', 'QuotaExceededError');
      return put.call(this, value, key);
    };
  });
  await choosePhotos(page, await aPicture(page));
  await expect(page.getByRole('alert')).toHaveText(/“gift.jpg”.*out of storage/);
});

test('the day a photo was taken is one tap away', async ({ page }) => {
  await choosePhotos(page, await aCameraPicture(page, { takenAt: '2021:03:14 23:30:00' }));
  await button(page, 'Use photo’s day: Mar 14, 2021').click();
  await expect(button(page, /^Use photo’s day/)).toBeHidden();
  await saveAndReadPhotos(page);
  expect((await storedJournal(page)).timeline[0].date).toBe('2021-03-14');
});

test('the next entry of a batch starts without photos, messages or an offered day', async ({
  page,
}) => {
  await choosePhotos(page, [notAPicture('torn.jpg'), await aCameraPicture(page)]);
  await expectPhotoCount(page, 1);
  await button(page, 'Save and add another').click();
  await expect(page.getByText('0/10')).toBeVisible();
  await expect(page.getByText(/torn.jpg|Use photo’s day/)).toHaveCount(0);
  expect(Object.keys(await storedFiles(page))).toHaveLength(2);
});

test.describe('while pictures are being worked on', () => {
  let letWorkBegin;

  test.beforeEach(async ({ context }) => {
    const begun = new Promise((resolve) => (letWorkBegin = resolve));
    await context.route('**/pictureWorker*', (route) => begun.then(() => route.continue()));
  });

  test('each shows its progress, and can be taken back', async ({ page }) => {
    await choosePhotos(page, await plainPictures(page, ['red', 'lime', 'blue']));
    await expect(page.getByRole('progressbar', { name: 'Adding photo 1' })).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Photo 3 is waiting' })).toBeVisible();
    await button(page, 'Remove photo 1').click();
    letWorkBegin();
    expect(await saveAndReadColors(page)).toEqual(['lime', 'blue']);
    expect(Object.keys(await storedFiles(page))).toHaveLength(4);
  });

  test('a refusal during Save keeps the editor open on its message', async ({ page }) => {
    await choosePhotos(page, [notAPicture('torn.jpg'), await aPicture(page)]);
    await field(page, 'Notes').fill('From the market');
    await button(page, 'Save').click();
    letWorkBegin();
    await expectPhotoCount(page, 1);
    await expect(page.getByText(/“torn.jpg”/)).toBeInViewport();
    expect((await storedJournal(page))?.timeline ?? []).toEqual([]);
    expect(await saveAndReadPhotos(page)).toHaveLength(1);
  });
});
