import { useState } from 'react';

import type { Journal } from '@/types/journal';

import useJournal from './useJournal';

/** The journal, for a screen that can delete its record and must still show it as it slides away. */
export default function useJournalUntilGone(goBack: () => void) {
  const latest = useJournal();
  const [beforeDeletion, setBeforeDeletion] = useState<Journal>();
  const leaveAfter = async (deletion: () => Promise<boolean>) => {
    setBeforeDeletion(latest);
    if (await deletion()) goBack();
    else setBeforeDeletion(undefined);
  };
  return { journal: beforeDeletion ?? latest, leaveAfter };
}
