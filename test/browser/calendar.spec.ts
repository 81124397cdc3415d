import { aBirthday, aPlan, aThankYou } from '@/test/reminders/datedRecords';
import { start } from '@/test/reminders/watchedPage';
import {
  button,
  expect,
  expectAccessible,
  field,
  heading,
  openTab,
  press,
  seedJournal,
  storedJournal,
  test,
} from '@/test/support/browser';
import { aGift, aJournal } from '@/test/support/records';

const mei = aBirthday('1990-06-17', { name: 'Mei' });
const ren = aBirthday('06', { name: 'Ren' });
const scarf = aPlan('2026-06-17', { title: 'Scarf', personId: mei.id, amount: '8000' });
const family = {
  people: [mei, ren],
  gifts: [
    scarf,
    aPlan('2019-12-24', { title: 'Sled' }),
    aThankYou('2026-06-11', { title: 'Melon', date: '2026-06-04', personId: ren.id }),
  ],
};

async function openCalendar(page, records, address = '/calendar') {
  await page.clock.setFixedTime('2026-06-10T12:00+09:00');
  if (records) await seedJournal(page, aJournal(records));
  await page.goto(address);
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });

    test('acceptance check 1: a fresh install shows the month and an empty state', async ({
      page,
    }) => {
      await openCalendar(page);
      await expect(heading(page, 'June 2026')).toBeVisible();
      await expect(heading(page, 'Nothing coming up')).toBeInViewport();
      await expectAccessible(page);
    });

    test('a day says what is on it, and lists it when tapped', async ({ page }) => {
      await openCalendar(page, family);
      await expect(button(page, 'Wed, Jun 10, 2026, Today')).toBeVisible();
      await expect(button(page, 'Thu, Jun 11, 2026, 1 thank-you due')).toBeVisible();
      await expect(button(page, 'Wed, Jun 17, 2026, 1 birthday, 1 planned gift')).toBeVisible();

      await button(page, 'Thu, Jun 4, 2026, 1 gift').click();
      await expect(page.getByRole('button', { pressed: true })).toHaveText('4');
      await expect(button(page, 'Melon, From Ren, Done · Thu, Jun 4, 2026')).toBeInViewport();
      await expectAccessible(page);

      await button(page, 'Close').click();
      await expect(button(page, /^Melon/)).toBeHidden();
    });
  });
}

test('each item opens its record', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 1400 });
  await openCalendar(page, family);
  for (const [name, address] of [
    [/^Scarf, To Mei · 8,000 JPY/, `/gift/${scarf.id}`],
    [/^Mei, Birthday · Turns 36/, `/person/${mei.id}`],
    ['Ren', `/person/${ren.id}`],
  ]) {
    await button(page, name).click();
    await expect(page).toHaveURL(address);
    await button(page, 'Back').click();
  }
});

test('the arrows turn the month, and Today comes back', async ({ page }) => {
  await openCalendar(page, family);
  await expect(page.getByRole('group', { name: 'Birthday in June' })).toContainText('Ren');
  await button(page, 'Previous month').click();
  await expect(heading(page, 'May 2026')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Birthday in' })).toBeHidden();
  for (let turn = 0; turn < 8; turn++) await button(page, 'Next month').press('Enter');
  await expect(button(page, 'Sun, Jan 31, 2027')).toBeVisible();
  await expect(button(page, 'Next month')).toBeFocused();

  await button(page, 'Today').click();
  await expect(heading(page, 'Wed, Jun 10, 2026')).toBeVisible();
  await expect(page.getByText('Nothing on this day.')).toBeVisible();
});

test('Upcoming puts Overdue first, and marks a plan done with Undo', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 1400 });
  await openCalendar(page, family);
  const tops = [];
  for (const name of [
    'Overdue, 1 item',
    'Sled, Given, Planned · Tue, Dec 24, 2019',
    'Ren, Birthday, Sometime in June',
    'Thank Ren, Melon, Due · Tomorrow',
    /^Mei, Birthday/,
    /^Scarf/,
  ]) {
    tops.push((await button(page, name).boundingBox()).y);
  }
  expect(tops).toEqual([...tops].sort((a, b) => a - b));

  await button(page, 'Mark as done, Scarf').click();
  await expect(button(page, /^Scarf/)).toBeHidden();
  await expect(button(page, 'Wed, Jun 10, 2026, Today, 1 gift')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, /^Scarf/)).toBeVisible();
  expect((await storedJournal(page)).gifts.get(scarf.id)).toMatchObject({
    status: 'planned',
    date: '2026-06-17',
  });
});

test('thousands of thank-yous are drawn a screenful at a time, and fold away', async ({ page }) => {
  const gifts = Array.from({ length: 3000 }, () => aThankYou('2026-06-01'));
  await openCalendar(page, { gifts, people: [mei] });
  const cards = button(page, /^Send a thank-you/);
  await expect(cards.first()).toBeVisible();
  expect(await cards.count()).toBeLessThan(30);

  await button(page, 'Overdue, 3,000 items').click();
  await expect(button(page, /^Mei, Birthday/)).toBeInViewport();

  await button(page, 'Mon, Jun 1, 2026, 3,000 thank-yous due').click();
  await expect(cards.first()).toBeVisible();
  expect(await cards.count()).toBeLessThan(30);
});

test('on a small phone, days are wide enough to tap and their items come into sight', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openCalendar(
    page,
    { people: [aBirthday('08')], gifts: [aGift({ date: '2026-08-03' })] },
    '/calendar?day=2026-08-03',
  );
  await expect(button(page, /^Tea set/)).toBeInViewport({ ratio: 1 });
  const { width, height } = await button(page, /^Mon, Aug 3,/).boundingBox();
  expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
});

test('a chosen day’s items stay in sight when a notice appears above them', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 605 });
  await start(page, '/calendar?day=2026-06-03', { gifts: [aGift({ date: '2026-06-03' })] });
  await expect(button(page, /^Tea set/)).toBeInViewport({ ratio: 1 });
  await page.evaluate(() => {
    window.notificationWatch.permission = 'denied';
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(page.getByText(/^Reminders are off/)).toBeVisible();
  await expect(button(page, /^Tea set/)).toBeInViewport({ ratio: 1 });
});

test('a chosen day’s list keeps its place while one of its gifts is open', async ({ page }) => {
  const gifts = Array.from({ length: 40 }, (_unused, index) =>
    aGift({ title: `Envelope ${index}`, date: '2026-06-03' }),
  );
  await openCalendar(page, { gifts }, '/calendar?day=2026-06-03');
  await button(page, /^Envelope/)
    .first()
    .hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(heading(page, 'Upcoming')).toBeInViewport({ timeout: 500 });
  }).toPass();
  const place = await heading(page, 'Upcoming').boundingBox();
  await page.mouse.click(place.x + 100, place.y - 60);
  await press(page, 'Back');
  await heading(page, 'Upcoming').hover();
  expect(await heading(page, 'Upcoming').boundingBox()).toEqual(place);
});

test('drawn ahead, it stays out of reach, and then shows what was saved since', async ({
  page,
}) => {
  await openCalendar(page, family, '/');
  const historyLength = () => page.evaluate(() => history.length);
  const lengthAtStart = await historyLength();
  const search = page.getByRole('searchbox');
  await search.focus();

  await expect(page.getByText('Upcoming', { exact: true })).toBeAttached();
  await expect(page.getByText('Upcoming', { exact: true })).toBeHidden();
  await expect(button(page, 'Next month')).toHaveCount(0);
  await expect(search).toBeFocused();
  await expect(page).toHaveURL('/');
  expect(await historyLength()).toBe(lengthAtStart);
  await expectAccessible(page);

  await press(page, 'Add gift');
  await field(page, 'Title').fill('Peaches');
  await press(page, 'Save');
  await openTab(page, 'Calendar');
  await expect(button(page, 'Overdue, 1 item')).toBeInViewport();
  await press(page, 'Wed, Jun 10, 2026, Today, 1 gift');
  await expect(button(page, /^Peaches/)).toBeInViewport();
});

test('a link to a day that does not exist opens this month', async ({ page }) => {
  await openCalendar(page, family, '/calendar?day=2026-02-31');
  await expect(heading(page, 'June 2026')).toBeVisible();
});

for (const [locale, firstDay] of [
  ['en-US', 'Sun, Jun 14, 2026'],
  ['en-GB', 'Mon, Jun 15, 2026'],
  ['ar-EG', 'Sat, Jun 13, 2026'],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test('the week starts where the region starts it', async ({ page }) => {
      await openCalendar(page);
      expect((await button(page, firstDay).boundingBox()).x).toBeLessThan(20);
      const weekday = page.getByText(firstDay.slice(0, 3), { exact: true });
      expect((await weekday.boundingBox()).x).toBeLessThan(20);
    });
  });
}

for (const [language, today, comma] of [
  ['ja', '今日', '、'],
  ['ko', '오늘', ','],
  ['zh-Hans', '今天', '，'],
]) {
  test(`no English is shown or spoken in ${language}`, async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 1400 });
    await openCalendar(page, {
      settings: { language },
      people: family.people.map((person) => ({ ...person, name: '林' })),
      gifts: family.gifts.map((gift) => ({ ...gift, title: '茶', amount: undefined })),
    });
    await button(page, today).click();
    const names = await page
      .locator('[aria-label]')
      .evaluateAll((all) => all.map((one) => one.ariaLabel));
    const words = [await page.getByRole('main').innerText(), ...names].join(' ');
    expect(words).toContain('茶');
    expect(words.match(/[a-z]+/gi)).toBeNull();
    expect(new Set(words.match(/[,、，]/g))).toEqual(new Set([comma]));
  });
}
