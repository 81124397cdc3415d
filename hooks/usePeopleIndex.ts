import { useEffect, useState } from 'react';

import { foldedNamesOf } from '@/rules/search/findPeople';
import { hasHanName, mayBePinyin, type PinyinKeys } from '@/rules/search/pinyinKeys';
import indexInSlices from '@/services/search/indexInSlices';
import { loadPinyinKeys } from '@/services/search/pinyinService';
import type { Journal } from '@/types/journal';

/** Keeps people ready to be searched. Gives their pinyin once a query has called for it. */
export default function usePeopleIndex(people: Journal['people'], query: string) {
  const [pinyinKeys, setPinyinKeys] = useState<PinyinKeys>();
  const lacksPinyin = !pinyinKeys && mayBePinyin(query) && people.all().some(hasHanName);

  useEffect(() => indexInSlices(people, foldedNamesOf), [people]);
  useEffect(() => {
    if (!lacksPinyin) return;
    // Without the dictionary, people are still found by name and reading.
    loadPinyinKeys().then(
      (keys) => setPinyinKeys(() => keys),
      () => undefined,
    );
  }, [lacksPinyin]);

  return pinyinKeys;
}
