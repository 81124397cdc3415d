import { useJournalStore } from '@/stores/journalStore';

export default function useSettings() {
  return useJournalStore((state) => state.journal.settings);
}
