import { openApp } from '@/test/support/browser';
import { aJournal } from '@/test/support/records';

export const openWith = (page, url, records = {}, files = {}) =>
  openApp(page, { url, journal: aJournal(records), files });
