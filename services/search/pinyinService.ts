import { type PinyinKeys, pinyinKeysBy } from '@/rules/search/pinyinKeys';

/** The dictionary is large, so only a journal with a name in Han characters loads it. */
export async function loadPinyinKeys(): Promise<PinyinKeys> {
  const { pinyin } = await import('pinyin-pro');
  return pinyinKeysBy((name) => {
    const read = (surname: 'head' | 'all' | 'off') =>
      pinyin(name, { type: 'array', toneType: 'none', nonZh: 'consecutive', surname });
    // A family name has its own reading (曾 is zeng, not ceng), and may follow 小 or 老.
    const asFamilyNames = read('all');
    const asWords = read('off');
    if (asFamilyNames.join() === asWords.join()) return [asWords];
    return [read('head'), asFamilyNames, asWords];
  });
}
