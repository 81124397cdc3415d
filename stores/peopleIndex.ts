import { create } from 'zustand';

import { foldedNamesOf } from '@/rules/search/findPeople';
import { hasHanName, type PinyinKeys } from '@/rules/search/pinyinKeys';
import indexInSlices from '@/services/search/indexInSlices';
import { loadPinyinKeys } from '@/services/search/pinyinService';
import type { Journal } from '@/types/journal';

export const usePinyinStore = create<{ keys?: PinyinKeys }>(() => ({}));

let loading: Promise<PinyinKeys | undefined> | undefined;

/** If the load fails, people are still found by name and reading, and the next need tries again. */
async function neededPinyinKeys() {
  loading ??= loadPinyinKeys().catch(() => (loading = undefined));
  const keys = await loading;
  usePinyinStore.setState({ keys });
  return keys;
}

/** Indexes names in the background, and then their pinyin. Returns a function that stops it. */
export function indexPeople(people: Journal['people']): () => void {
  let isStopped = false;
  let stopSlices = indexInSlices(people, foldedNamesOf, async () => {
    const keys = people.all().some(hasHanName) && (await neededPinyinKeys());
    if (keys && !isStopped) stopSlices = indexInSlices(people, keys);
  });
  return () => {
    isStopped = true;
    stopSlices();
  };
}
