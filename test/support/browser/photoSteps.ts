import { expect } from '@playwright/test';

import { seedJournal } from '@/dev/seedBrowser';
import { aGift, aJournal, anId, aPhoto } from '@/test/support/records';

import { button, field } from './controls';
import { lookAt, plainPictures } from './pictures';
import { storedFiles, storedJournal } from './stored';

export async function openNewGift(page) {
  await page.goto('/');
  await button(page, 'Add gift').first().click();
  await field(page, 'Title').fill('Tea set');
}

export async function choosePhotos(page, files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose photos').click();
  await (await chooser).setFiles(files);
}

/** Waits until the editor holds this many finished photos. */
export async function expectPhotoCount(page, count) {
  await expect(button(page, /^Photo \d+ of/)).toHaveCount(count, { timeout: 60_000 });
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

/** Saves the gift, and gives the files of its photos, in order. */
export async function saveAndReadPhotos(page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Choose photos')).toBeHidden({ timeout: 60_000 });
  const [journal, files] = await Promise.all([storedJournal(page), storedFiles(page)]);
  return journal.photos.pick(journal.timeline[0].photoIds).map(({ filePath }) => files[filePath]);
}

export async function saveAndReadColors(page) {
  const photos = await saveAndReadPhotos(page);
  return Promise.all(photos.map(async (photo) => (await lookAt(page, photo)).corners[0]));
}

/** Stores one gift with a plain photo of each colour and, as after an import, no thumbnails. */
export async function seedGiftWithPhotos(page, colors, changeFiles = (files, _photos) => files) {
  const giftId = anId();
  const photos = colors.map(() => aPhoto({ giftId, width: 600, height: 400 }));
  const gift = aGift({ id: giftId, photoIds: photos.map(({ id }) => id) });
  const pictures = await plainPictures(page, colors);
  const files = Object.fromEntries(
    photos.map(({ filePath }, at) => [filePath, pictures[at].buffer]),
  );
  await seedJournal(page, aJournal({ gifts: [gift], photos }), changeFiles(files, photos));
  return { gift, photos };
}

export async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Moves one finger along each `[from, to]`, after holding still for `holdMs`. */
export async function slideFingers(page, strokes, holdMs = 0) {
  const STEPS = 12;
  const session = await page.context().newCDPSession(page);
  // Stamped a frame apart, so that the stroke's speed is the same on a busy machine.
  let timestamp = Date.now() / 1000;
  const send = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp: (timestamp += 1 / 30),
    });
  const pointsAt = (part) =>
    strokes.map(([from, to], id) => ({
      id,
      x: from.x + (to.x - from.x) * part,
      y: from.y + (to.y - from.y) * part,
    }));
  await send('touchStart', pointsAt(0));
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= STEPS; step++) {
    // A finger starts slowly, and its direction is read from those first moves.
    await send('touchMove', pointsAt(Math.sin((step / STEPS) * (Math.PI / 2)) ** 4));
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await send('touchEnd', []);
  await session.detach();
}
