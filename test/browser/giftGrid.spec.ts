import {
  button,
  choose,
  expect,
  expectTitles,
  heading,
  openApp,
  radio,
  seedJournal,
  test,
  tileNames,
  tiles,
} from '@/test/support/browser';
import { aGift, aJournal, aLabel, aPerson } from '@/test/support/records';
import { shiftDay } from '@/utils/days';

const club = aLabel({ kind: 'organization', name: 'Tennis club' });
const shop = aLabel({ kind: 'shop', name: 'Café Kotori' });
const [minsu, wei, mei] = [
  aPerson({ name: '김민수', labelIds: [club.id] }),
  aPerson({ name: '张伟' }),
  aPerson({ name: '佐藤 芽衣', reading: 'さとう めい' }),
];
const journal = aJournal({
  labels: [club, shop],
  people: [minsu, wei, mei],
  gifts: [
    aGift({
      title: 'Old book',
      date: '2025-03-01',
      amount: '2000',
      personId: mei.id,
      notes: 'Signed copy',
    }),
    aGift({ title: 'Wine', date: '2026-10-24', amount: '40', currency: 'USD', personId: wei.id }),
    aGift({
      title: 'Envelope',
      date: '2026-11-03',
      amount: '30000',
      direction: 'received',
      personId: minsu.id,
      occasion: 'wedding',
    }),
    aGift({
      title: 'Tea',
      date: '2026-11-03',
      amount: '4400',
      personId: mei.id,
      shopLabelId: shop.id,
    }),
    aGift({
      title: 'Scarf',
      date: '2026-11-28',
      amount: '6800',
      status: 'planned',
      personId: mei.id,
    }),
  ],
});

const aGiftEachDay = (length) =>
  aJournal({
    settings: { lastBackupAt: new Date().toISOString() },
    gifts: Array.from({ length }, (_unused, index) =>
      aGift({ title: `Gift ${index}`, date: shiftDay('2026-10-31', -index) }),
    ),
  });

const search = (page) => page.getByRole('searchbox', { name: 'Search gifts' });
const total = (page, name) => page.getByRole('group', { name, exact: true });

test('gifts stand newest first, three to a row, under their months', async ({ page }) => {
  await openApp(page, { journal });
  await expectTitles(page, ['Scarf', 'Tea', 'Envelope', 'Wine', 'Old book']);
  expect((await tileNames(page))[0]).toBe(
    'Scarf, Given, 佐藤 芽衣, Nov 28, 2026, 6,800 JPY, Planned',
  );
  const tops = await tiles(page).evaluateAll((all) =>
    all.map((tile) => tile.getBoundingClientRect().top),
  );
  expect(tops.filter((top) => top === Math.min(...tops))).toHaveLength(3);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'November 2026',
    'October 2026',
    'March 2025',
  ]);
});

test('the filters and the year narrow the grid, and the totals follow', async ({ page }) => {
  await openApp(page, { journal });
  await expect(page.getByText('5 gifts')).toBeVisible();
  await expect(total(page, 'Given 6,400 JPY')).toBeVisible();
  await expect(total(page, 'Received 30,000 JPY')).toBeVisible();
  await expect(page.getByText('1 record in another currency.')).toBeVisible();

  await radio(page, 'Planned').click();
  await expectTitles(page, ['Scarf']);
  await expect(total(page, 'Given 6,800 JPY')).toBeVisible();

  await radio(page, 'Given').click();
  await choose(page, 'Year', '2026');
  await expectTitles(page, ['Scarf', 'Tea', 'Wine']);
  await search(page).fill('サトウ');
  await expectTitles(page, ['Scarf', 'Tea']);
  await expect(total(page, 'Given 4,400 JPY')).toBeVisible();

  await radio(page, 'Received').click();
  await expect(heading(page, 'No gifts match')).toBeVisible();
  await button(page, 'Show all gifts').click();
  await expect(tiles(page)).toHaveCount(5);
  await expect(search(page)).toHaveValue('');
});

test('search finds a gift by anything that is known of it', async ({ page }) => {
  await openApp(page, { journal });
  for (const [query, titles] of [
    ['ㄱㅁㅅ', ['Envelope']],
    ['zhangwei', ['Wine']],
    ['tennis', ['Envelope']],
    ['zw', ['Wine']],
    ['ＣＡＦＥ', ['Tea']],
    ['wedding', ['Envelope']],
    ['signed さとう', ['Old book']],
    ['30,000', ['Envelope']],
    ['signed wine', []],
  ]) {
    await search(page).fill(query);
    await expectTitles(page, titles);
  }
});

test('a long grid mounts few tiles, and keeps its place while a gift is open', async ({ page }) => {
  await openApp(page, { journal: aGiftEachDay(3000) });
  await tiles(page).first().hover();
  await page.mouse.wheel(0, 20_000);
  await expect(page.getByRole('button', { name: /^Gift 0,/ })).toHaveCount(0);
  await expect(page.getByRole('button', { name: /^Gift 3\d\d,/ }).first()).toBeVisible();

  const names = await tileNames(page);
  const tile = button(page, names[Math.floor(names.length / 2)]);
  await tile.scrollIntoViewIfNeeded();
  const place = await tile.boundingBox();
  await tile.click();
  await button(page, 'Back').click();
  await expect.poll(() => tile.boundingBox()).toEqual(place);
  expect(await tiles(page).count()).toBeLessThan(100);

  await search(page).pressSequentially('gift 2');
  await expect(search(page)).toBeFocused();
  await expect(page.getByRole('button', { name: /^Gift 2,/ })).toBeInViewport();
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 360, height: 950 },
  { width: 1024, height: 1366 },
]) {
  test(`a new filter fills ${viewport.width}×${viewport.height} in every frame, and reaches the last gift`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    // With the real clock, since a set one has frames of its own.
    await seedJournal(page, aGiftEachDay(90));
    await page.goto('/');

    const tabsTop = (await page.getByRole('tablist').boundingBox()).y;

    for (const filter of ['Given', 'All']) {
      const gridEnds = await radio(page, filter).evaluate(async (chip) => {
        chip.click();
        const ends = [];
        while (ends.length < 15) {
          await new Promise(requestAnimationFrame);
          const drawn = [...document.querySelectorAll('button[aria-label^="Gift "]')];
          const boxes = drawn.map((tile) => tile.parentElement.getBoundingClientRect());
          const inSight = boxes.filter(({ top }) => top < innerHeight);
          ends.push(Math.max(0, ...inSight.map(({ bottom }) => bottom)));
        }
        return ends;
      });
      expect(Math.min(...gridEnds)).toBeGreaterThanOrEqual(tabsTop);
      await expect(button(page, /^Gift 0,/)).toBeInViewport();

      await button(page, /^Gift 0,/).hover();
      await expect(async () => {
        await page.mouse.wheel(0, 20_000);
        await expect(button(page, /^Gift 89,/)).toBeInViewport({ timeout: 500 });
      }).toPass();
    }
  });
}
