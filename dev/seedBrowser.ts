import type { Page } from '@playwright/test';

import type { Journal } from '@/types/journal';

import { storeEntriesOf } from './sample/storeEntries';

/** The databases and object stores of the web's key-value and file adapters. */
export const VALUES = { database: 'ribbonbook', store: 'values' };
export const FILES = { database: 'ribbonbook-files', store: 'files' };

type Entries = (readonly [key: string, value: string | Uint8Array])[];

const BLANK_PATH = '/blank-page-for-seeding';

/** Runs in the page, so it can use nothing from this module. */
async function putAll({ database, store, entries }: typeof VALUES & { entries: Entries }) {
  const opening = indexedDB.open(database);
  opening.addEventListener('upgradeneeded', () => opening.result.createObjectStore(store));
  await new Promise((onsuccess, onerror) => Object.assign(opening, { onsuccess, onerror }));
  const transaction = opening.result.transaction(store, 'readwrite');
  for (const [key, value] of entries) {
    const stored =
      typeof value === 'string' ? value : new Blob([value.slice()], { type: 'image/jpeg' });
    transaction.objectStore(store).put(stored, key);
  }
  await new Promise((oncomplete, onabort) => Object.assign(transaction, { oncomplete, onabort }));
  opening.result.close();
}

/**
 * Stores a journal, and JPEG files by their paths, at the page's `baseURL`. It leaves the page
 * blank: go to the app next. A reload does not seed again.
 */
export async function seedJournal(
  page: Page,
  journal: Journal,
  files: Record<string, Uint8Array> = {},
) {
  await page.route(BLANK_PATH, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
  );
  await page.goto(BLANK_PATH);
  await page.unroute(BLANK_PATH);
  await page.evaluate(putAll, { ...VALUES, entries: [...storeEntriesOf(journal)] });
  for (const [path, bytes] of Object.entries(files)) {
    await page.evaluate(putAll, { ...FILES, entries: [[path, new Uint8Array(bytes)] as const] });
  }
}
