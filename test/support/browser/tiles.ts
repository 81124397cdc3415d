import { expect } from '@playwright/test';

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
