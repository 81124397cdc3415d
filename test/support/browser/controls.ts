import { expect } from '@playwright/test';

import { seedJournal } from '@/dev/seedBrowser';

/** Midday on Saturday 14 November 2026, in the time zone of the tests. */
const NOON = new Date('2026-11-14T12:00:00+09:00');

export async function openApp(page, { journal = undefined, files = undefined, url = '/' } = {}) {
  await page.clock.setFixedTime(NOON);
  if (journal) await seedJournal(page, journal, files);
  await page.goto(url);
}

const control = (role) => (scope, name) => scope.getByRole(role, { name, exact: true });

export const button = control('button');
export const field = control('textbox');
export const radio = control('radio');
export const toggle = control('switch');
export const picker = control('combobox');
export const heading = control('heading');

export const tiles = (page) => page.getByRole('button', { name: /, (Given|Received), / });

export const tileNames = (page) =>
  tiles(page).evaluateAll((all) =>
    all
      .map((tile) => ({ name: tile.ariaLabel, box: tile.getBoundingClientRect() }))
      .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
      .map(({ name }) => name),
  );

export const expectTitles = (page, titles) =>
  expect
    .poll(async () => (await tileNames(page)).map((name) => name.split(', ')[0]))
    .toEqual(titles);

export async function choose(page, pickerName, option) {
  await picker(page, pickerName).click();
  await page.getByRole('dialog').getByRole('radio', { name: option }).click();
}
