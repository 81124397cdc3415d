import { drawingBytes } from '@/dev/sample/photoFiles';
import {
  button,
  expect,
  field,
  heading,
  openApp,
  radio,
  storedFiles,
  storedJournal,
  test,
  tiles,
  toggle,
} from '@/test/support/browser';
import { aGift, aJournal, anId, aPerson, aPhoto } from '@/test/support/records';

const mei = aPerson({ name: 'Sato Mei' });
const received = aGift({
  direction: 'received',
  personId: mei.id,
  amount: '12000',
  thankYouState: 'pending',
  thankYouDue: '2026-11-21',
});
const withReceived = {
  journal: aJournal({ people: [mei], gifts: [received] }),
  url: `/gift/${received.id}`,
};

test('deleting asks first, and removes the photos too', async ({ page }) => {
  const photo = aPhoto();
  const journal = aJournal({
    gifts: [aGift({ id: photo.giftId, photoIds: [photo.id] })],
    photos: [photo],
  });
  await openApp(page, { journal, files: { [photo.filePath]: drawingBytes('tea') } });
  await expect(tiles(page).locator('img')).toBeVisible();
  await tiles(page).click();
  await button(page, 'Delete').click();
  await button(page, 'Cancel').click();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(heading(page, 'No gifts yet')).toBeVisible();
  await expect.poll(() => storedFiles(page)).toEqual({});
});

test('a plan marked done before its day is dated today, and Undo puts it back', async ({
  page,
}) => {
  const plan = aGift({ status: 'planned', date: '2026-12-24' });
  await openApp(page, { journal: aJournal({ gifts: [plan] }), url: `/gift/${plan.id}` });
  await button(page, 'Mark as done').click();
  await expect(page.getByText('Sat, Nov 14, 2026')).toBeVisible();
  await expect(page.getByRole('status')).toContainText('Marked as done');
  await button(page, 'Undo').click();
  await expect(page.getByText('Thu, Dec 24, 2026')).toBeVisible();
  await expect(button(page, 'Mark as done')).toBeVisible();
});

test('a sent thank-you stays sent through an edit, until the user takes it back', async ({
  page,
}) => {
  await openApp(page, withReceived);
  await button(page, 'Mark thank-you sent').click();
  await expect(page.getByText('Thank-you sent', { exact: true })).toBeVisible();
  await button(page, 'Edit').click();
  await field(page, 'Title').fill('Teapot');
  await button(page, 'Save').click();
  await expect(heading(page, 'Teapot')).toBeVisible();
  expect((await storedJournal(page)).timeline[0].thankYouState).toBe('sent');

  await button(page, 'Edit').click();
  await toggle(page, 'Thank-you sent').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Due Nov 21, 2026')).toBeVisible();
});

test('a gift and its return gift show each other, and deleting one leaves the other', async ({
  page,
}) => {
  await openApp(page, withReceived);
  await button(page, 'Plan a return gift').click();
  await expect(field(page, 'Person')).toHaveValue('Sato Mei');
  await expect(radio(page, 'Given')).toBeChecked();
  await expect(radio(page, 'Planned')).toBeChecked();
  await field(page, 'Title').fill('Towels');
  await button(page, 'Save').click();

  await button(page, 'Return gift Towels · Planned').click();
  await button(page, 'In return for Tea set · 12,000 JPY').click();
  await expect(heading(page, 'Tea set')).toBeVisible();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(heading(page, 'Towels')).toBeVisible();
  await expect(page.getByRole('button', { name: 'In return for' })).toHaveCount(0);
  const { timeline } = await storedJournal(page);
  expect(timeline.map(({ title, returnForId }) => [title, returnForId])).toEqual([
    ['Towels', undefined],
  ]);
});

for (const [what, url, words] of [
  ['a gift that is gone', `/gift/${anId()}`, 'This gift is no longer here'],
  ['the editor of no gift', '/gift/nonsense/edit', 'This gift is no longer here'],
  ['no screen at all', '/no/such/page', 'There’s nothing here'],
]) {
  test(`a link to ${what} leads back to Gifts`, async ({ page }) => {
    await openApp(page, { url });
    await expect(heading(page, words)).toBeVisible();
    await button(page, 'Go to Gifts').click();
    await expect(heading(page, 'No gifts yet')).toBeVisible();
  });
}

test('the second half of a double tap on Save does not press what lay beneath it', async ({
  page,
}) => {
  await openApp(page, withReceived);
  await button(page, 'Edit').click();
  await button(page, 'Save').click();
  await button(page, 'Mark thank-you sent').hover();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await button(page, 'Edit').click();
  await expect(field(page, 'Thank-you due')).toHaveValue('2026-11-21');
  expect((await storedJournal(page)).timeline[0].thankYouState).toBe('pending');
});

test('an imported thank-you with no due day is due on the same day on every screen', async ({
  page,
}) => {
  const gift = aGift({ direction: 'received', date: '2026-11-12', thankYouState: 'pending' });
  await openApp(page, { journal: aJournal({ gifts: [gift] }), url: '/calendar' });
  await page.getByRole('button', { name: 'Due · Thu, Nov 19, 2026' }).click();
  await expect(page.getByText('Due Nov 19, 2026')).toBeVisible();
  await button(page, 'Edit').click();
  await expect(field(page, 'Thank-you due')).toHaveValue('2026-11-19');
});
