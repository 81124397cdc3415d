import { useEffect } from 'react';

import quickAmounts from '@/rules/entry/quickAmounts';
import recentChoices from '@/rules/entry/recentChoices';
import { placerIn } from '@/rules/people/peopleInOrder';
import { giftsByPerson } from '@/rules/timeline';
import runInSlices from '@/services/runInSlices';
import indexInSlices from '@/services/search/indexInSlices';
import type { Journal } from '@/types/journal';

import useLanguage from './useLanguage';

/** The memoized rules that read every gift. */
function* passesOver(journal: Journal) {
  yield recentChoices(journal);
  yield quickAmounts(journal.timeline, journal.settings.currency);
  yield giftsByPerson(journal.timeline);
}

/** Works out, while the user reads, what the editor and People will ask of the whole journal. */
export default function useGroundwork(journal: Journal): void {
  const language = useLanguage();
  useEffect(() => runInSlices(passesOver(journal)), [journal]);
  useEffect(() => indexInSlices(journal.people, placerIn(language)), [journal.people, language]);
}
