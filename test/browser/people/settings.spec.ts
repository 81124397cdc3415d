import { version } from '@/package.json';
import {
  button,
  choose,
  expect,
  heading,
  press,
  radio,
  shown,
  storedJournal,
  test,
} from '@/test/support/browser';

import { openWith } from './steps';

test('currencies are found by code or by name, the likeliest first', async ({ page }) => {
  await openWith(page, '/settings', { settings: { currency: 'EUR', language: 'ja' } });
  await press(page, '通貨');
  await expect(page.getByRole('radio').first()).toHaveAccessibleName('EUR ユーロ');
  await expect(page.getByRole('radio').nth(1)).toHaveAccessibleName('JPY 日本円');
  await page.getByRole('searchbox').fill('ｔｗｄ');
  await expect(page.getByRole('radio')).toHaveText([/^TWD/]);
  await page.getByRole('searchbox').fill('ばーつ');
  await page.getByRole('radio', { name: 'THB' }).click();
  await expect(button(page, '通貨')).toHaveAccessibleDescription('THB');
});

test('languages stand in their own words, and the choice outlasts a restart', async ({ page }) => {
  await page.goto('/settings');
  await press(page, 'Language');
  const names = ['System', '日本語', 'English', '한국어', '简体中文'];
  await expect(page.getByRole('radio')).toContainText(names);
  await radio(page, '简体中文').click();
  await expect(heading(page, '设置')).toBeVisible();
  await page.reload();
  await choose(page, '语言', '跟随系统');
  await expect(heading(page, 'Settings')).toBeVisible();
});

test('the appearance follows the system until one is chosen', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/settings');
  const title = heading(page, 'Settings');
  await expect(title).toHaveCSS('color', 'rgb(255, 255, 255)');
  await choose(page, 'Appearance', 'Light');
  await expect(title).toHaveCSS('color', 'rgb(51, 51, 51)');
  expect((await storedJournal(page)).settings.appearance).toBe('light');
});

test('it shows the app’s version', async ({ page }) => {
  await page.goto('/settings');
  await expect(shown(page, version)).toBeVisible();
});
