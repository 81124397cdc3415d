import { journalOf } from '@/rules/journal';
import { emptyRoot, encodeCommit, ROOT_KEY } from '@/services/storage/storeFormat';
import type { Journal } from '@/types/journal';

export const SAMPLE_STORE_ID = '5a3b1e00-0000-4000-8000-000000000001';

/** The key-value entries of a store that holds `journal`. The root comes last, as in a commit. */
export function storeEntriesOf(journal: Journal): [key: string, value: string][] {
  const { root, freshShards } = encodeCommit(
    emptyRoot(SAMPLE_STORE_ID, journal.settings),
    journalOf({}, journal.settings),
    journal,
    'sample',
  );
  return [...freshShards, [ROOT_KEY, JSON.stringify(root)]];
}
