import { aBirthday, aPlan, aThankYou } from '@/test/reminders/datedRecords';
import {
  expectScheduled,
  shown,
  start,
  tapNotification,
  waitUntil,
} from '@/test/reminders/watchedPage';
import {
  button,
  choose,
  expect,
  expectAccessible,
  field,
  openTab,
  heading,
  radio,
  storedJournal,
  test,
  toggle,
} from '@/test/support/browser';
import { aGift } from '@/test/support/records';

const OFF = 'Reminders are off in system settings.';

const moment = (page, name) => page.getByLabel(name, { exact: true });
const shownText = (page, text) => page.getByText(text).filter({ visible: true });

async function fillMarchBirthday(page) {
  await field(page, 'Name').fill('Mei');
  await radio(page, 'Month only').click();
  await choose(page, 'Month', 'March');
}

async function planForTomorrow(page, title) {
  await button(page, 'Add gift').click();
  await field(page, 'Title').fill(title);
  await moment(page, 'Date').fill('2026-06-11');
  await toggle(page, 'Reminder').click();
  await choose(page, 'Days before', 'On the day');
  await button(page, 'Save').click();
  await expect(page).toHaveURL('/');
}

test.use({ permissions: ['notifications'] });

test('acceptance check 3: a month-only birthday shows in its month’s banner', async ({ page }) => {
  await start(page, '/people');
  await button(page, 'Add person').click();
  await fillMarchBirthday(page);
  await button(page, 'Save').click();
  await openTab(page, 'Calendar');
  for (let turn = 0; turn < 3; turn++) await button(page, 'Previous month').click();
  await expect(page.getByRole('group', { name: 'Birthday in March' })).toContainText('Mei');
});

test('acceptance check 6: tomorrow’s plan fires at the reminder time, unless it is done', async ({
  page,
}) => {
  await start(page, '/');
  await planForTomorrow(page, 'Scarf');
  await planForTomorrow(page, 'Teapot');
  await expectScheduled(page, ['2026-06-11T09:00', '2026-06-11T09:00']);
  await button(page, /^Teapot/).click();
  await button(page, 'Mark as done').click();
  await expectScheduled(page, ['2026-06-11T09:00']);

  await waitUntil(page, '2026-06-11T08:55');
  expect(await shown(page)).toEqual([]);
  await waitUntil(page, '2026-06-11T09:00');
  await expect.poll(() => shown(page)).toEqual(['Gift planned for today: Scarf']);
  await tapNotification(page);
  await expect(heading(page, 'Scarf')).toBeVisible();
});

test('acceptance check 7: a birthday reminder saves though denied, and says so', async ({
  page,
}) => {
  await start(page, '/people', { permission: 'denied' });
  await button(page, 'Add person').click();
  await fillMarchBirthday(page);
  await toggle(page, 'Birthday reminder').click();
  await expect(shownText(page, OFF)).toBeVisible();
  await button(page, 'Save').click();

  await openTab(page, 'Calendar');
  await expect(shownText(page, OFF)).toBeVisible();
  expect((await storedJournal(page)).people.all()).toMatchObject([{ birthdayReminder: true }]);
});

test('acceptance check 10: a pending thank-you is in Upcoming until it is sent', async ({
  page,
}) => {
  await start(page, '/', { gifts: [aGift({ direction: 'received', date: '2026-06-09' })] });
  await button(page, /^Tea set/).click();
  await button(page, 'Edit').click();
  await toggle(page, 'Thank-you needed').click();
  await moment(page, 'Thank-you due').fill('2026-06-13');
  await button(page, 'Save').click();
  await expect(button(page, 'Mark thank-you sent')).toBeVisible();
  await button(page, 'Back').click();

  await openTab(page, 'Calendar');
  const item = button(page, 'Send a thank-you, Tea set, Due · Sat, Jun 13, 2026');
  await expect(item).toBeVisible();
  await expectScheduled(page, ['2026-06-13T09:00']);
  await button(page, 'Mark thank-you sent, Send a thank-you').click();
  await expect(item).toBeHidden();
  await expectScheduled(page, []);
});

test('permission is asked for when a reminder is turned on, and not before', async ({ page }) => {
  const timesAsked = () => page.evaluate(() => window.notificationWatch.timesAsked);
  await start(page, '/gift/new', { permission: 'default', answer: 'denied' });
  await moment(page, 'Date').fill('2026-06-20');
  expect(await timesAsked()).toBe(0);
  await toggle(page, 'Reminder').click();
  await expect(shownText(page, OFF)).toBeVisible();
  expect(await timesAsked()).toBe(1);
});

test('Calendar offers to allow the reminders that an import brought', async ({ page }) => {
  await start(page, '/calendar', {
    permission: 'default',
    answer: 'granted',
    people: [aBirthday('12-24')],
  });
  await button(page, 'Allow').click();
  await expect(button(page, 'Allow')).toBeHidden();
  await expectScheduled(page, ['2026-12-24T09:00']);
  expect(await shown(page)).toEqual([]);
});

test('thank-yous share a notification that outlasts a reload and opens their day', async ({
  page,
}) => {
  const gifts = ['2026-06-20', '2026-07-01', '2026-07-01'].map((day) => aThankYou(day));
  const dayHeading = heading(page, 'Wed, Jul 1, 2026');
  await start(page, `/gift/${gifts[0].id}`, { gifts });
  await expectScheduled(page, ['2026-06-20T09:00', '2026-07-01T09:00']);
  await page.reload();
  await button(page, 'Mark thank-you sent').click();
  await expectScheduled(page, ['2026-07-01T09:00']);
  await waitUntil(page, '2026-07-01T09:00');
  await expect
    .poll(() => shown(page))
    .toEqual(['2 thank-yous due today: Tap to see who to thank.']);

  await tapNotification(page);
  await expect(dayHeading).toBeVisible();
  await button(page, 'Next month').click();
  await openTab(page, 'People');
  await tapNotification(page);
  await expect(dayHeading).toBeVisible();
});

test('a notification does not throw away a half-filled form unasked', async ({ page }) => {
  await start(page, '/', { gifts: [aThankYou('2026-06-11'), aThankYou('2026-06-11')] });
  await expectScheduled(page, ['2026-06-11T09:00']);
  await button(page, 'Add gift').click();
  await field(page, 'Title').fill('Scarf');
  await waitUntil(page, '2026-06-11T09:00');
  await tapNotification(page);
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Title')).toHaveValue('Scarf');
});

for (const colorScheme of ['light', 'dark']) {
  test(`Settings shows the permission and sets the reminder time, in ${colorScheme}`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await start(page, '/settings', {
      permission: 'denied',
      gifts: [aPlan('2026-06-20', { reminderDaysBefore: 1 })],
    });
    await expect(shownText(page, OFF)).toBeVisible();
    await expect(shownText(page, 'only while this page is open')).toBeVisible();
    await moment(page, 'Reminder time').fill('');
    await expect(page.getByRole('alert')).toContainText('reminders stay at 9:00');
    await expectAccessible(page);
    await moment(page, 'Reminder time').fill('19:30');

    await page.evaluate(() => {
      window.notificationWatch.permission = 'granted';
      document.dispatchEvent(new Event('visibilitychange'));
    });
    await expect(shownText(page, 'Allowed')).toBeVisible();
    await expect(shownText(page, OFF)).toBeHidden();
    await expectScheduled(page, ['2026-06-19T19:30']);
  });
}
