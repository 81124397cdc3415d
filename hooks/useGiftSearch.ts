import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { findGifts, searchEntriesOf, searchEntryOf } from '@/rules/search/findGifts';
import indexInSlices from '@/services/search/indexInSlices';
import type { Gift, Occasion } from '@/types/gift';
import type { Journal } from '@/types/journal';

import usePeopleIndex from './usePeopleIndex';

/** Those of `gifts` that the query finds, in the same order. A blank query gives `gifts` itself. */
export default function useGiftSearch(
  journal: Journal,
  gifts: readonly Gift[],
  query: string,
): readonly Gift[] {
  const { t } = useTranslation();
  const { people, labels } = journal;
  const pinyinKeys = usePeopleIndex(people, query);

  useEffect(
    () => indexInSlices(journal.gifts, searchEntryOf, () => searchEntriesOf(gifts)),
    [journal.gifts, gifts],
  );

  return useMemo(() => {
    const occasionName = (occasion: Occasion) => t(`gifts.occasion.${occasion}`);
    return findGifts({ people, labels, occasionName, pinyinKeys }, gifts, query);
  }, [people, labels, t, pinyinKeys, gifts, query]);
}
