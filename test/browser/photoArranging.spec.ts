import { button, expect, expectAccessible, storedFiles, test } from '@/test/support/browser';
import {
  choosePhotos,
  expectPhotoCount,
  middleOf,
  openNewGift,
  saveAndReadColors,
  seedGiftWithPhotos,
  slideFingers,
} from '@/test/support/browser/photoSteps';
import { aCameraPicture, plainPictures } from '@/test/support/browser/pictures';

const tile = (page, number) => button(page, new RegExp(`^Photo ${number} of`));
const fileCount = async (page) => Object.keys(await storedFiles(page)).length;

async function dragByFinger(page, from, to) {
  await page.mouse.move(0, 0);
  await slideFingers(
    page,
    [[await middleOf(tile(page, from)), await middleOf(tile(page, to))]],
    600,
  );
}

test.describe('with three new photos', () => {
  test.beforeEach(async ({ page }) => {
    await openNewGift(page);
    await choosePhotos(page, await plainPictures(page, ['red', 'lime', 'blue']));
    await expectPhotoCount(page, 3);
  });

  test('a finger holds one and drags it', async ({ page }) => {
    await dragByFinger(page, 3, 1);
    expect(await saveAndReadColors(page)).toEqual(['blue', 'red', 'lime']);
  });

  test('a finger drags one to another row, without scrolling the form', async ({ page }) => {
    await choosePhotos(page, await plainPictures(page, ['cyan', 'yellow']));
    await expectPhotoCount(page, 5);
    await dragByFinger(page, 5, 1);
    expect(await saveAndReadColors(page)).toEqual(['yellow', 'red', 'lime', 'blue', 'cyan']);
  });

  test('a finger that lands on one may still scroll the form', async ({ page }) => {
    const touchActions = await tile(page, 2)
      .locator('xpath=ancestor-or-self::*')
      .evaluateAll((all) => all.map((element) => getComputedStyle(element).touchAction));
    expect(touchActions).not.toContain('none');
  });

  test('a mouse drags one at once', async ({ page }) => {
    const to = await middleOf(tile(page, 3));
    await tile(page, 1).hover();
    await page.mouse.down();
    await page.mouse.move(to.x + 20, to.y, { steps: 30 });
    await page.mouse.up();
    expect(await saveAndReadColors(page)).toEqual(['lime', 'blue', 'red']);
  });

  for (const press of ['tap', 'click']) {
    test(`a ${press} chooses the cover`, async ({ page }) => {
      await tile(page, 3)[press]();
      await button(page, 'Make cover')[press]();
      expect(await saveAndReadColors(page)).toEqual(['blue', 'red', 'lime']);
    });
  }

  test('the keyboard moves one, and the focus follows it', async ({ page }) => {
    await tile(page, 1).press('Enter');
    await button(page, 'Move later').press('Enter');
    await expect(page.getByText('Moved to place 2 of 3')).toBeVisible();
    await expect(tile(page, 2)).toBeFocused();
    await tile(page, 3).press('Enter');
    await button(page, 'Move earlier').press('Enter');
    await expect(tile(page, 2)).toBeFocused();
    expect(await saveAndReadColors(page)).toEqual(['lime', 'blue', 'red']);
  });

  test('removing one deletes its files, and discarding the gift deletes the rest', async ({
    page,
  }) => {
    await button(page, 'Remove photo 2').tap();
    await expect.poll(() => fileCount(page)).toBe(4);
    await button(page, 'Cancel').click();
    await button(page, 'Discard').click();
    await expect.poll(() => fileCount(page)).toBe(0);
  });

  for (const colorScheme of ['light', 'dark']) {
    test(`the field, its messages and its options are accessible in ${colorScheme}`, async ({
      page,
    }) => {
      await page.emulateMedia({ colorScheme });
      const torn = { name: 'torn.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(0) };
      await choosePhotos(page, [torn, ...Array(8).fill(await aCameraPicture(page))]);
      await expectPhotoCount(page, 10);
      await expectAccessible(page);
      await tile(page, 2).click();
      await expect(page.getByRole('dialog', { name: 'Photo 2 of 10' })).toBeVisible();
      await expectAccessible(page);
      await button(page, 'View full screen').click();
      await expect(page.getByRole('dialog', { name: 'Photo viewer' })).toContainText('2 of 10');
    });
  }
});

test('a saved photo that is removed keeps its file until the gift is saved', async ({ page }) => {
  const { gift, photos } = await seedGiftWithPhotos(page, ['red', 'blue']);
  const isStored = async () => photos[0].filePath in (await storedFiles(page));
  await page.goto(`/gift/${gift.id}/edit`);
  await button(page, 'Remove photo 1').click();
  await expectPhotoCount(page, 1);
  expect(await isStored()).toBe(true);
  expect(await saveAndReadColors(page)).toEqual(['blue']);
  await expect.poll(isStored).toBe(false);
});
