import { seedJournal } from '@/dev/seedBrowser';

/** Midday on Saturday 14 November 2026, in the time zone of the tests. */
const NOON = new Date('2026-11-14T12:00:00+09:00');

export async function openApp(page, { journal = undefined, files = undefined, url = '/' } = {}) {
  await page.clock.setFixedTime(NOON);
  if (journal) await seedJournal(page, journal, files);
  await page.goto(url);
}
