import { faults } from '@/dev/fakes/faults';
import { storedFiles } from '@/dev/fakes/files';
import { storedValues } from '@/dev/fakes/keyValue';
import { storeEntriesOf } from '@/dev/sample/storeEntries';
import { openJournal } from '@/stores/journalLifecycle';
import { useJournalStore } from '@/stores/journalStore';
import { TABLE_NAMES } from '@/types/journal';

export const backgroundWork = () => new Promise((resolve) => setImmediate(resolve));

/** Starts the store again on whatever the fake device holds. */
export async function restart() {
  await backgroundWork();
  faults.clear();
  await openJournal();
  return useJournalStore.getState();
}

export function wipeDevice() {
  faults.clear();
  storedValues.clear();
  storedFiles.clear();
}

export async function startWith(journal) {
  await backgroundWork();
  wipeDevice();
  for (const [key, value] of storeEntriesOf(journal)) storedValues.set(key, value);
  for (const photo of journal.photos.all()) storedFiles.set(photo.filePath, btoa(photo.id));
  return restart();
}

/** A journal as plain data, for comparing. */
export const contentOf = (journal) =>
  JSON.parse(
    JSON.stringify({
      ...Object.fromEntries(
        TABLE_NAMES.map((name) => [
          name,
          Object.fromEntries(journal[name].all().map((row) => [row.id, row])),
        ]),
      ),
      order: journal.timeline.map(({ id }) => id),
      settings: journal.settings,
    }),
  );
