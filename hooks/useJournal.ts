import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

import { currentJournal, useJournalStore } from '@/stores/journalStore';
import type { Journal } from '@/types/journal';

const followEdits = (listener: () => void) => useJournalStore.subscribe(listener);
const ignoreEdits = () => () => {};

/**
 * The journal, for a screen. A screen that is out of sight catches up when it is next shown,
 * so that a save costs the same however many screens lie beneath the editor.
 */
export default function useJournal(): Journal {
  return useSyncExternalStore(useIsFocused() ? followEdits : ignoreEdits, currentJournal);
}
