import { useState } from 'react';

import peopleInOrder from '@/rules/people/peopleInOrder';
import type { Journal } from '@/types/journal';

import useLanguage from './useLanguage';
import usePeopleSearch from './usePeopleSearch';

/** People in alphabetical order, narrowed by a search and by one label. */
export default function usePeopleList(journal: Journal) {
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const [chosenLabelId, setLabelId] = useState<string>();
  // The chosen label may have been deleted since.
  const labelId = journal.labels.get(chosenLabelId)?.id;
  const found = usePeopleSearch(journal, peopleInOrder(journal.people, language), query);
  const people = labelId ? found.filter((person) => person.labelIds.includes(labelId)) : found;
  return { people, query, setQuery, labelId, setLabelId };
}
