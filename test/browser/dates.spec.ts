import { AWKWARD_MOMENTS, TIME_ZONES } from '@/test/reminders/awkwardMoments';
import { aBirthday, aPlan } from '@/test/reminders/datedRecords';
import { button, expect, field, seedJournal, storedJournal, test } from '@/test/support/browser';
import { aJournal } from '@/test/support/records';

const DAY_NAMES = {
  '2026-03-08': 'Sun, Mar 8, 2026',
  '2026-11-01': 'Sun, Nov 1, 2026',
  '2026-12-31': 'Thu, Dec 31, 2026',
  '2027-01-01': 'Fri, Jan 1, 2027',
};

const people = Object.keys(DAY_NAMES).map((day) =>
  aBirthday(`1990${day.slice(4)}`, { name: `Born ${day.slice(5)}` }),
);

for (const timezoneId of TIME_ZONES) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a new gift is dated today, and today’s birthday is today, at any hour', async ({
      page,
    }) => {
      test.slow();
      await seedJournal(page, aJournal({ people }));
      await page.clock.setFixedTime('2026-01-15');
      await page.goto('/');
      for (const { day, time } of AWKWARD_MOMENTS) {
        const title = `${day}T${time}`;
        await test.step(title, async () => {
          await page.clock.setFixedTime(await page.evaluate((local) => Date.parse(local), title));
          await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
          await page.getByRole('tab', { name: 'Gifts' }).click();
          await button(page, 'Add gift').click();
          await field(page, 'Title').fill(title);
          await button(page, 'Save').click();
          await page.getByRole('tab', { name: 'Calendar' }).click();

          await expect(
            button(page, new RegExp(`^${DAY_NAMES[day]}, Today, 1 birthday`)),
          ).toBeVisible();
          await expect(
            button(page, new RegExp(`^Born ${day.slice(5)}, Birthday.*, Today$`)),
          ).toBeVisible();
          const { timeline } = await storedJournal(page);
          expect(timeline[0]).toMatchObject({ title, date: day, status: 'done' });
        });
      }
    });
  });
}

test('the calendar turns the year at midnight while it is open', async ({ page }) => {
  await page.clock.install({ time: '2026-12-31T23:55+09:00' });
  await seedJournal(page, aJournal({ people, gifts: [aPlan('2026-12-31')] }));
  await page.goto('/calendar');
  await expect(page.getByRole('heading', { name: 'December 2026' })).toBeVisible();
  await page.clock.fastForward('10:00');
  await expect(button(page, 'Fri, Jan 1, 2027, Today, 1 birthday')).toBeVisible();
  await expect(button(page, 'Overdue, 1 item')).toBeVisible();
});
