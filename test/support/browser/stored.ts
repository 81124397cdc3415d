import { FILES, VALUES } from '@/dev/seedBrowser';
import { decodeJournal, decodeRoot, ROOT_KEY } from '@/services/storage/storeFormat';

/** Runs in the page. Opening a database that the app has yet to make would leave it storeless. */
async function entriesIn({ database, store }) {
  if (!(await indexedDB.databases()).some(({ name }) => name === database)) return [];
  const resultOf = (request) =>
    new Promise((resolve, reject) => {
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });
  const connection = await resultOf(indexedDB.open(database));
  const rows = connection.transaction(store).objectStore(store);
  const [keys, values] = await Promise.all([rows.getAllKeys(), rows.getAll()].map(resultOf));
  connection.close();
  return Promise.all(
    values.map(async (value, index) => [
      keys[index],
      value instanceof Blob ? new Uint8Array(await value.arrayBuffer()) : value,
    ]),
  );
}

/** The whole key-value store, drafts included, as a Map. */
export const storedValues = async (page) => new Map(await page.evaluate(entriesIn, VALUES));

/** The journal as the next start would read it, or undefined while there is no store. */
export async function storedJournal(page) {
  const values = await storedValues(page);
  return values.has(ROOT_KEY) ? decodeJournal(decodeRoot(values.get(ROOT_KEY)), values) : undefined;
}

/** Every stored file, as an object of Buffers by path. */
export async function storedFiles(page) {
  const entries = await page.evaluate(entriesIn, FILES);
  return Object.fromEntries(entries.map(([path, bytes]) => [path, Buffer.from(bytes)]));
}
