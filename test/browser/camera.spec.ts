import { button, expect, expectAccessible, field, test } from '@/test/support/browser';
import {
  choosePhotos,
  expectPhotoCount,
  openNewGift,
  saveAndReadPhotos,
} from '@/test/support/browser/photoSteps';
import { lookAt, plainPictures } from '@/test/support/browser/pictures';

const cameraIn = (page) => page.getByRole('dialog', { name: 'Camera' });

async function expectAccessibleInBoth(page) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }
}

/** The browser answers the next request for its camera with this error. */
const refuseCameraOnce = (page, errorName) =>
  page.evaluate((name) => {
    navigator.mediaDevices.getUserMedia = async () => {
      delete navigator.mediaDevices.getUserMedia;
      throw new DOMException('', name);
    };
  }, errorName);

test.beforeEach(({ page }) => openNewGift(page));

test.describe('with access', () => {
  test.use({ permissions: ['camera'] });

  test('several shots in a row are saved, and Done turns the camera off', async ({ page }) => {
    await button(page, 'Take photo').click();
    const camera = cameraIn(page);
    await expect(camera.getByRole('status')).toHaveText('10 photos left');
    await button(camera, 'Shutter').click();
    await expect(camera.getByRole('status')).toHaveText('9 photos left');
    await button(camera, 'Shutter').click();
    await expect(camera.getByRole('status')).toHaveText('8 photos left');
    await expect(camera.getByRole('img', { name: 'Last shot' })).toBeVisible();
    await expectAccessibleInBoth(page);

    const stream = await page.evaluateHandle(() => document.querySelector('video').srcObject);
    await button(camera, 'Done').click();
    await expect(button(page, 'Take photo')).toBeFocused();
    await expect.poll(() => stream.evaluate(({ active }) => active)).toBe(false);
    const photos = await saveAndReadPhotos(page);
    expect(photos).toHaveLength(2);
    expect((await lookAt(page, photos[0])).width).toBeGreaterThan(1000);
  });

  test('switching cameras leaves none running after Done', async ({ page }) => {
    const streams = await page.evaluateHandle(() => {
      const opened = [];
      const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
      navigator.mediaDevices.getUserMedia = async (wishes) => {
        opened.push(await open(wishes));
        return opened.at(-1);
      };
      return opened;
    });
    await button(page, 'Take photo').click();
    await expect(button(page, 'Shutter')).toBeEnabled();
    await button(page, 'Switch camera').click();
    await expect.poll(() => streams.evaluate(({ length }) => length)).toBe(2);
    await button(cameraIn(page), 'Done').click();
    await expect
      .poll(() => streams.evaluate((all) => all.some(({ active }) => active)))
      .toBe(false);
  });

  test('the shutter stops at ten photos', async ({ page }) => {
    await choosePhotos(page, await plainPictures(page, Array(9).fill('red')));
    await button(page, 'Take photo').click();
    await expect(cameraIn(page).getByRole('status')).toHaveText('1 photo left');
    await button(page, 'Shutter').click();
    await expect(button(page, 'Shutter')).toBeDisabled();
    await page.keyboard.press('Escape');
    await expectPhotoCount(page, 10);
  });

  test('a camera that does not start can be tried again', async ({ page }) => {
    await refuseCameraOnce(page, 'NotReadableError');
    await button(page, 'Take photo').click();
    await expect(page.getByRole('heading', { name: 'The camera didn’t start' })).toBeVisible();
    await button(page, 'Try again').click();
    await expect(button(page, 'Shutter')).toBeEnabled();
  });
});

test('denied access is explained, and the form stays', async ({ page }) => {
  await refuseCameraOnce(page, 'NotAllowedError');
  await button(page, 'Take photo').click();
  await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
  await expect(cameraIn(page).getByRole('alert')).toContainText('browser’s settings');
  await expectAccessibleInBoth(page);
  await button(cameraIn(page), 'Close').click();
  await expect(field(page, 'Title')).toHaveValue('Tea set');
});
