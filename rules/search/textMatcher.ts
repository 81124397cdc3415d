import { foldField, searchWordsOf } from './searchWords';

/** For short lists of options, which need no index. A blank query matches every text. */
export function textMatcher(query: string): (text: string) => boolean {
  const words = searchWordsOf(query);
  if (words.length === 0) return () => true;
  return (text) => {
    const folded = foldField(text);
    return words.every((word) => word.isInName(folded));
  };
}
