import { readFile } from 'node:fs/promises';

import { thumbnailPathOf } from '@/rules/photoPaths';
import { button, expect, expectAccessible, storedFiles, test } from '@/test/support/browser';
import {
  choosePhotos,
  middleOf,
  openNewGift,
  saveAndReadPhotos,
  seedGiftWithPhotos,
  slideFingers,
} from '@/test/support/browser/photoSteps';
import { aPicture, lookAt } from '@/test/support/browser/pictures';

const viewerIn = (page) => page.getByRole('dialog', { name: 'Photo viewer' });
const giftTile = (page) => button(page, /^Tea set/);
const at = (x, y = 420) => ({ x, y });

const decodedWidths = (within) =>
  within.locator('img').evaluateAll((images) => images.map((image) => image.naturalWidth));

test('after a reload the grid shows a thumbnail, and the gift both photos', async ({ page }) => {
  await openNewGift(page);
  await choosePhotos(page, [
    await aPicture(page, { width: 1600, height: 1200 }),
    await aPicture(page),
  ]);
  await saveAndReadPhotos(page);
  await page.reload();
  await expect.poll(() => decodedWidths(giftTile(page))).toEqual([512]);
  await giftTile(page).click();
  await expect.poll(() => decodedWidths(button(page, 'Photo 1 of 2'))).toContain(1600);
  await expect.poll(() => decodedWidths(button(page, 'Photo 2 of 2'))).toContain(600);
});

for (const [state, thumbnail] of [['missing'], ['unreadable', Buffer.from('torn')]]) {
  test(`a thumbnail that is ${state} is made again`, async ({ page }) => {
    const { photos } = await seedGiftWithPhotos(page, ['blue'], (files, [{ filePath }]) =>
      thumbnail ? { ...files, [thumbnailPathOf(filePath)]: thumbnail } : files,
    );
    await page.goto('/');
    await expect.poll(() => decodedWidths(giftTile(page))).toEqual([576]);
    const made = (await storedFiles(page))[thumbnailPathOf(photos[0].filePath)];
    expect((await lookAt(page, made)).corners[0]).toBe('blue');
  });
}

for (const [state, photo] of [['missing'], ['unreadable', Buffer.from('torn')]]) {
  test(`a photo whose file is ${state} says so`, async ({ page }) => {
    await seedGiftWithPhotos(page, ['blue'], (_files, [{ filePath }]) =>
      photo ? { [filePath]: photo } : {},
    );
    await page.goto('/');
    await giftTile(page).click();
    await expect(page.getByText('This photo is no longer on this device.')).toBeVisible();
    await expectAccessible(page);
  });
}

test.describe('a gift with three photos', () => {
  test.beforeEach(async ({ page }) => {
    await seedGiftWithPhotos(page, ['red', 'lime', 'blue']);
    await page.goto('/');
    await giftTile(page).click();
  });

  test('the carousel swipes, and follows the viewer', async ({ page }) => {
    const { y } = await middleOf(button(page, 'Photo 1 of 3'));
    await slideFingers(page, [[at(340, y), at(60, y)]]);
    await expect(button(page, 'Photo 2 of 3')).toBeInViewport({ ratio: 1 });
    await button(page, 'Photo 2 of 3').tap();
    await expect(viewerIn(page).getByRole('status')).toHaveText('Photo 2 of 3');
    await slideFingers(page, [[at(360), at(30)]]);
    await expect(viewerIn(page).getByRole('status')).toHaveText('Photo 3 of 3');
    await slideFingers(page, [[at(200, 300), at(200, 650)]]);
    await expect(viewerIn(page)).toBeHidden();
    await expect(button(page, 'Photo 3 of 3')).toBeInViewport({ ratio: 1 });
  });

  test('the viewer zooms by double tap and by pinch, up to five times', async ({ page }) => {
    await button(page, 'Photo 1 of 3').tap();
    const zoom = async () =>
      (await viewerIn(page).locator('img').first().boundingBox()).width / 390;
    await expect.poll(zoom).toBeCloseTo(1);
    await page.mouse.dblclick(195, 420);
    await expect.poll(zoom).toBeCloseTo(5);
    await page.mouse.dblclick(195, 420);
    await expect.poll(zoom).toBeCloseTo(1);
    await slideFingers(page, [
      [at(155), at(55)],
      [at(235), at(335)],
    ]);
    await expect.poll(zoom).toBeGreaterThan(2);
  });

  test('the viewer works by keyboard, and is accessible', async ({ page }) => {
    await button(page, 'Photo 1 of 3').press('Enter');
    const position = viewerIn(page).getByRole('status');
    await expect(position).toHaveText('Photo 1 of 3');
    await page.keyboard.press('ArrowRight');
    await expect(position).toHaveText('Photo 2 of 3');
    await page.mouse.click(195, 420);
    await page.keyboard.press('ArrowRight');
    await expect(position).toHaveText('Photo 3 of 3');
    await button(viewerIn(page), 'Next photo').press('Enter');
    await expect(position).toHaveText('Photo 1 of 3');
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await expectAccessible(page);
    }
    await page.keyboard.press('Escape');
    await expect(button(page, 'Photo 1 of 3')).toBeFocused();
  });

  test('the photo in view is shared, or downloaded where the browser cannot share', async ({
    page,
  }) => {
    await page.evaluate(() => (navigator.canShare = () => false));
    await button(page, 'Photo 1 of 3').hover();
    await button(page, 'Next photo').click();
    await button(page, 'Photo 2 of 3').click();
    const download = page.waitForEvent('download');
    await button(page, 'Share photo').click();
    const file = await readFile(await (await download).path());
    expect(await lookAt(page, file)).toMatchObject({ width: 600, corners: Array(4).fill('lime') });

    const shared = await page.evaluateHandle(() => {
      const sizes = [];
      navigator.canShare = () => true;
      navigator.share = async ({ files }) => void sizes.push(files[0].size);
      return sizes;
    });
    await button(page, 'Share photo').click();
    await expect.poll(() => shared.jsonValue()).toEqual([file.length]);
  });

  test('leaving the gift lets go of its photos', async ({ page }) => {
    const first = button(page, 'Photo 1 of 3');
    await expect.poll(() => decodedWidths(first)).toEqual([576, 600]);
    const held = await first.locator('img').evaluateAll((images) => images.map(({ src }) => src));
    const released = await page.evaluateHandle(() => {
      const uris = [];
      URL.revokeObjectURL = (uri) => uris.push(uri);
      return uris;
    });
    await button(page, 'Back').click();
    await expect.poll(() => released.jsonValue()).toEqual(expect.arrayContaining(held));
  });
});
