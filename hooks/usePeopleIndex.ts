import { useEffect } from 'react';

import { mayBePinyin } from '@/rules/search/pinyinKeys';
import { indexPeople, usePinyinStore } from '@/stores/peopleIndex';
import type { Journal } from '@/types/journal';

/** Keeps people ready to be searched, and gives their pinyin to a query that can use it. */
export default function usePeopleIndex(people: Journal['people'], query: string) {
  const wantsPinyin = mayBePinyin(query);
  useEffect(() => indexPeople(people), [people]);
  return usePinyinStore((state) => (wantsPinyin ? state.keys : undefined));
}
