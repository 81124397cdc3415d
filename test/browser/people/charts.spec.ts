import {
  button,
  choose,
  control,
  expect,
  heading,
  openTab,
  press,
  shown,
  storedJournal,
  test,
} from '@/test/support/browser';
import { aGift } from '@/test/support/records';

import { openWith } from './steps';

const totals = (page) => control(page, 'group', 'Totals');
const amounts = (page) => page.getByRole('group', { name: 'Amount by month' });
const counts = (page) => control(page, 'group', 'Gifts by month');

const heightsIn = (chart) =>
  chart.locator('rect').evaluateAll((all) => all.map((rect) => rect.getBBox().height));

test('acceptance check 5: a new currency converts nothing', async ({ page }) => {
  const gift = aGift({ amount: '5000', date: '2026-05-12' });
  await openWith(page, '/charts', { gifts: [gift] });
  await expect(totals(page)).toContainText('1 gift · 5,000 JPY');
  await openTab(page, 'Settings');
  await expect(shown(page, 'Amounts already entered are not converted.')).toBeVisible();
  await choose(page, 'Currency', 'USD');

  await openTab(page, 'Charts');
  await expect(control(totals(page), 'group', 'Given')).toContainText('1 gift · 0.00 USD');
  await expect(totals(page)).toContainText('1 record in another currency.');
  expect(await heightsIn(amounts(page))).toEqual([]);
  expect(await heightsIn(counts(page))).toHaveLength(1);
  await openTab(page, 'Gifts');
  await expect(page.getByRole('button', { name: 'Tea set' })).toContainText('5,000 JPY');
  expect((await storedJournal(page)).timeline).toEqual([gift]);
});

test('a tap, the arrows or a screen reader give a month’s exact figures', async ({ page }) => {
  const gifts = [
    { date: '2026-03-01', amount: '1500' },
    { date: '2026-03-31', amount: '500' },
    { date: '2026-03-10', amount: '4000', direction: 'received' },
    { date: '2026-03-11', amount: '9000', status: 'planned' },
    { date: '2026-05-05', amount: '3000' },
    { date: '2023-03-01', amount: '777' },
  ].map(aGift);
  await openWith(page, '/charts', { gifts });
  const legend = amounts(page).getByRole('status');
  await expect(amounts(page).getByRole('img', { name: ': given' })).toHaveCount(12);
  await expect(legend).toHaveText(/May.*Given3,000 JPY.*Received0 JPY/);
  expect(await heightsIn(amounts(page))).toEqual([50, 100, 75]);

  await control(page, 'img', 'March: given 2,000 JPY, received 4,000 JPY').tap();
  await expect(legend).toHaveText(/March.*Given2,000 JPY.*Received4,000 JPY/);
  await expect(counts(page).getByRole('status')).toHaveText(/March.*Given2 gifts.*Received1 gift/);
  await press(amounts(page), 'Next month');
  await expect(legend).toHaveText(/April.*Given0 JPY/);

  await choose(page, 'Year', '2023');
  await expect(totals(page)).toContainText('1 gift · 777 JPY');
});

test('with no gifts it offers to add one, and an empty year says so', async ({ page }) => {
  await page.goto('/charts');
  await expect(heading(page, 'Nothing to chart yet')).toBeVisible();
  await expect(button(page, 'Add gift')).toBeVisible();

  await openWith(page, '/charts', { gifts: [aGift({ date: '2020-01-01' })] });
  await expect(amounts(page)).toContainText('No amounts in JPY in 2026');
  await expect(counts(page)).toContainText('No gifts in 2026');
});

for (const [language, topTick] of [
  ['en', '2T'],
  ['ja', '2兆'],
  ['ko', '2조'],
  ['zh-Hans', '2万亿'],
]) {
  test(`twelve-digit amounts fit a narrow phone in ${language}`, async ({ page }) => {
    const gifts = ['999999999999.99', '999999999999.99', '0.01'].map((amount, index) =>
      aGift({
        date: '2026-05-12',
        amount,
        currency: 'USD',
        direction: index < 2 ? 'given' : 'received',
      }),
    );
    await page.setViewportSize({ width: 320, height: 1400 });
    await openWith(page, '/charts', { gifts, settings: { currency: 'USD', language } });
    const chart = page.getByRole('group', { name: 'USD' });
    await expect(chart.getByText(topTick, { exact: true })).toBeInViewport({ ratio: 1 });
    await expect(chart.getByText('1,999,999,999,999.98 USD')).toBeInViewport({ ratio: 1 });
    expect(await heightsIn(chart)).toEqual([148, 2]);
  });
}
