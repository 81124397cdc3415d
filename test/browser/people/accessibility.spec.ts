import { control, expect, expectAccessible, test } from '@/test/support/browser';
import { aGift, aLabel, anId, aPerson } from '@/test/support/records';

import { openWith } from './steps';

const labels = [
  aLabel(),
  aLabel({ name: 'Friend' }),
  aLabel({ kind: 'organization', name: 'Choir' }),
];
const mei = aPerson({
  name: 'Mei',
  reading: 'めい',
  birthdayPrecision: 'month',
  birthMonth: 3,
  birthdayReminder: true,
  labelIds: [labels[0].id],
  notes: 'Likes tea.',
});
const gifts = [
  { amount: '5000' },
  { amount: '20.00', currency: 'EUR', direction: 'received' },
  { amount: '800', status: 'planned' },
].map((fields) => aGift({ personId: mei.id, date: '2026-05-12', ...fields }));
const records = { people: [mei], labels, gifts };

/** A start, and the controls pressed from there, each as its role and its name. */
const WALKS = {
  'the empty tabs': [`/person/${anId()}`, {}, 'button Go to People', 'tab Charts'],
  People: ['/people', records, 'radio Choir'],
  'Person Detail': [`/person/${mei.id}`, records, 'button Delete'],
  'Person Editor': [
    `/person/${mei.id}/edit`,
    records,
    ...['radio Full date', 'button Save', 'combobox Year', 'button Close', 'combobox Day'],
  ],
  Labels: [
    '/labels',
    records,
    ...['button Add shop', 'button Add', 'button Close', 'button Delete Family'],
  ],
  Charts: ['/charts', records, 'combobox Year'],
  Settings: ['/settings', records, 'button Currency', 'button Close', 'button Language'],
};

for (const colorScheme of ['light', 'dark']) {
  for (const [place, [path, journal, ...steps]] of Object.entries(WALKS)) {
    test(`axe finds nothing in ${place}, ${colorScheme}`, async ({ page }) => {
      await page.emulateMedia({ colorScheme });
      await openWith(page, path, journal);
      await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
      await expectAccessible(page);
      for (const step of steps) {
        const [role, ...name] = step.split(' ');
        await control(page, role, name.join(' ')).click();
        await expectAccessible(page);
      }
    });
  }
}
