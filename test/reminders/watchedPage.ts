import { expect, seedJournal, storedValues } from '@/test/support/browser';
import { aJournal } from '@/test/support/records';

/** Runs in the page. The browser's own notifications, listed, under a permission of our choosing. */
function watchNotifications({ permission, answer }) {
  const watch = (window.notificationWatch = { permission, shown: [], timesAsked: 0 });
  window.Notification = class extends Notification {
    constructor(...given) {
      super(...given);
      watch.shown.push(this);
    }
    static get permission() {
      return watch.permission;
    }
    static async requestPermission() {
      watch.timesAsked++;
      return (watch.permission = answer);
    }
  };
}

export async function start(page, address, { permission = 'granted', answer, ...records } = {}) {
  await page.clock.install({ time: '2026-06-10T12:00+09:00' });
  await seedJournal(page, aJournal(records));
  await page.addInitScript(watchNotifications, { permission, answer });
  await page.goto(address);
}

/** Moves the clock on to a time in Tokyo, running the timers that fall due. */
export async function waitUntil(page, time) {
  const now = await page.evaluate(() => Date.now());
  await page.clock.fastForward(Date.parse(`${time}+09:00`) - now);
}

export const shown = (page) =>
  page.evaluate(() => window.notificationWatch.shown.map(({ title, body }) => `${title}: ${body}`));

export const tapNotification = (page) =>
  page.evaluate(() => window.notificationWatch.shown.at(-1).dispatchEvent(new Event('click')));

export const expectScheduled = (page, times) =>
  expect
    .poll(async () =>
      JSON.parse((await storedValues(page)).get('reminders/scheduled') ?? '[]')
        .filter(({ osNotificationId }) => osNotificationId)
        .map(({ fireAt }) => new Date(fireAt)),
    )
    .toEqual(times.map((time) => new Date(`${time}+09:00`)));
