import { useMemo } from 'react';

import { findPeople } from '@/rules/search/findPeople';
import type { Journal } from '@/types/journal';
import type { Person } from '@/types/person';

import usePeopleIndex from './usePeopleIndex';

/** Those of `people` whom the query finds, in the same order. A blank query gives `people` itself. */
export default function usePeopleSearch(
  journal: Journal,
  people: readonly Person[],
  query: string,
): readonly Person[] {
  const pinyinKeys = usePeopleIndex(journal.people, query);
  return useMemo(() => findPeople(people, query, pinyinKeys), [people, query, pinyinKeys]);
}
