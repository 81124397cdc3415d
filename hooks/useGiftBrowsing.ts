import { useState } from 'react';

import { filteredGifts, type GiftFilter } from '@/rules/giftGrid';
import type { Journal } from '@/types/journal';

import useGiftSearch from './useGiftSearch';

export interface GiftView {
  query: string;
  filter: GiftFilter;
  year: number | undefined;
}

const EVERYTHING: GiftView = { query: '', filter: 'all', year: undefined };

/** The gifts that the search, the filter and the year let through. */
export default function useGiftBrowsing(journal: Journal) {
  const [view, setView] = useState(EVERYTHING);
  const { query, filter, year } = view;
  const gifts = useGiftSearch(journal, filteredGifts(journal.timeline, filter, year), query);
  return {
    view,
    gifts,
    narrow: (change: Partial<GiftView>) => setView((current) => ({ ...current, ...change })),
    showEverything: () => setView(EVERYTHING),
  };
}
