import { readFileSync } from 'node:fs';

import {
  button,
  choose,
  control,
  expect,
  field,
  fillStorage,
  heading,
  openTab,
  press,
  radio,
  shown,
  storedFiles,
  storedJournal,
  test,
} from '@/test/support/browser';
import { aGift, aLabel, anId, aPerson, aPhoto } from '@/test/support/records';

import { openWith } from './steps';

const PICTURES = ['tea', 'cups'].map((name) => `dev/sample/drawings/${name}.jpg`);

const labels = [aLabel({ name: 'Friend' }), aLabel({ kind: 'organization', name: 'Tennis club' })];
const mei = aPerson({
  name: 'Sato Mei',
  birthdayPrecision: 'monthDay',
  birthMonth: 11,
  birthDay: 28,
  labelIds: labels.map(({ id }) => id),
  notes: 'Allergic to <b>almonds</b>.',
});
const photo = aPhoto();
const gifts = [
  { title: 'Bouquet', amount: '4400', id: photo.giftId, photoIds: [photo.id] },
  { title: 'Card' },
  { title: 'Wool scarf', amount: '6800', status: 'planned', date: '2024-11-28' },
  { title: 'Tea set', amount: '12000', direction: 'received' },
  { title: 'Wine', amount: '30.00', currency: 'EUR', direction: 'received' },
].map((fields) => aGift({ personId: mei.id, ...fields }));

async function openMei(page) {
  const files = { [photo.filePath]: readFileSync(PICTURES[0]) };
  await openWith(page, '/people', { people: [mei], labels, gifts, photos: [photo] }, files);
  await page.getByRole('button', { name: 'Sato Mei' }).click();
  await expect(page.getByRole('button', { name: 'Bouquet' }).locator('img')).toBeVisible();
}

test('acceptance check 2: a gift with a new person shows in their history', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Add gift').first().click();
  await radio(page, 'Given').click();
  await field(page, 'Title').fill('Tea set');
  await page.getByLabel('Person', { exact: true }).fill('Sato Mei');
  await press(page, 'Add “Sato Mei”');
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose photos');
  await (await chooser).setFiles(PICTURES);
  await field(page, 'Amount').fill('5000');
  await choose(page, 'Currency', 'JPY');
  await press(page, 'Save');

  await expect(page.getByRole('button', { name: 'Tea set' }).locator('img')).toBeVisible();
  await openTab(page, 'People');
  await press(page, 'Sato Mei, 1 gift');
  await expect(control(page, 'group', 'Given')).toContainText('1 gift');
  await expect(control(page, 'group', 'Received')).toContainText('0 gifts');
  await expect(page.getByRole('button', { name: 'Tea set' })).toContainText('5,000 JPY');
  expect((await storedJournal(page)).timeline[0].photoIds).toHaveLength(2);
});

test('totals leave out plans and other currencies, and say so', async ({ page }) => {
  await openWith(page, `/person/${mei.id}`, { people: [mei], labels, gifts: gifts.slice(1) });
  for (const text of ['November 28', 'Friend', 'Tennis club', mei.notes]) {
    await expect(shown(page, text)).toBeVisible();
  }
  await expect(control(page, 'group', 'Given')).toContainText('1 gift · 0 JPY');
  await expect(control(page, 'group', 'Received')).toContainText('2 gifts · 12,000 JPY');
  await expect(shown(page, '1 record in another currency.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Wool scarf' })).toContainText('Planned');
});

test('a gift opens from the history, and links back to its person', async ({ page }) => {
  await openMei(page);
  await page.getByRole('button', { name: 'Tea set' }).click();
  await expect(heading(page, 'Tea set')).toBeVisible();
  await shown(page, 'Sato Mei').click();
  await expect(heading(page, 'Sato Mei')).toBeVisible();
});

test('a gift added for this person is in the history on return', async ({ page }) => {
  await openMei(page);
  await press(page, 'Add gift for this person');
  await radio(page, 'Given').click();
  await field(page, 'Title').fill('Hiking guide');
  await field(page, 'Amount').fill('2200');
  await press(page, 'Save');
  await expect(control(page, 'group', 'Given')).toContainText('3 gifts · 6,600 JPY');
});

test('deleting can keep the gifts, and never shows the person as missing', async ({ page }) => {
  await openMei(page);
  const texts = await page.evaluateHandle(() => {
    const seen = [];
    const watcher = new MutationObserver(() => seen.push(document.body.textContent));
    watcher.observe(document.body, { childList: true, subtree: true, characterData: true });
    return seen;
  });
  await press(page, 'Delete');
  await expect(page.getByRole('dialog', { name: 'Delete Sato Mei?' })).toContainText('5 gifts');
  await press(page, 'Delete, keep gifts');

  await expect(heading(page, 'Add someone who matters.')).toBeVisible();
  expect((await texts.jsonValue()).join()).not.toContain('isn’t in your journal');
  await openTab(page, 'Gifts');
  await expect(page.getByRole('button', { name: 'No person' })).toHaveCount(5);
  expect(Object.keys(await storedFiles(page))).toContain(photo.filePath);
});

test('deleting can take the gifts and their photo files too', async ({ page }) => {
  await openMei(page);
  await press(page, 'Delete');
  await press(page, 'Delete gifts too');
  await expect(heading(page, 'Add someone who matters.')).toBeVisible();
  const journal = await storedJournal(page);
  expect([journal.people.size, journal.gifts.size, journal.photos.size]).toEqual([0, 0, 0]);
  await expect
    .poll(async () => Object.keys(await storedFiles(page)).filter((path) => path.endsWith('.jpg')))
    .toEqual([]);
});

test('a deletion that is cancelled, or cannot be stored, changes nothing', async ({ page }) => {
  await openMei(page);
  await press(page, 'Delete');
  await press(page, 'Cancel');
  await fillStorage(page);
  await press(page, 'Delete');
  await press(page, 'Delete gifts too');
  await press(page.getByRole('dialog', { name: 'Not saved' }), 'OK');
  await expect(heading(page, 'Sato Mei')).toBeVisible();
  expect((await storedJournal(page)).gifts.size).toBe(5);
});

for (const path of ['', '/edit']) {
  test(`a link to a deleted person${path} says so, and leads to People`, async ({ page }) => {
    await openWith(page, `/person/${anId()}${path}`);
    await expect(heading(page, 'This person isn’t in your journal')).toBeVisible();
    await press(page, 'Go to People');
    await expect(heading(page, 'Add someone who matters.')).toBeVisible();
  });
}

test('of 3,000 gifts a screenful is drawn', async ({ page }) => {
  const many = Array.from({ length: 3000 }, () => aGift({ personId: mei.id, amount: '1000' }));
  await openWith(page, `/person/${mei.id}`, { people: [mei], labels, gifts: many });
  await expect(control(page, 'group', 'Given')).toContainText('3,000 gifts · 3,000,000 JPY');
  const drawn = page.getByRole('button', { name: 'Tea set' });
  await expect(drawn.first()).toBeVisible();
  expect(await drawn.count()).toBeLessThan(40);
});
