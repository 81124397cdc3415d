import { create } from 'zustand';

import type { GiftDraft } from '@/types/giftEntry';

/** The drafts that were found at start, and are waiting to be taken up or thrown away. */
export const useDraftStore = create<{ offered: readonly GiftDraft[] }>(() => ({ offered: [] }));
