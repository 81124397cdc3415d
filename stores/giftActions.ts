import entrySaved from '@/rules/entry/entrySaved';
import { type GiftPatch, giftPatched, giftsRemoved } from '@/rules/giftActions';
import type { GiftEntry } from '@/types/giftEntry';

import { commitEdit } from './journalStore';

export const saveEntry = (entry: GiftEntry) =>
  commitEdit((journal, context) => entrySaved(journal, entry, context));

export const patchGift = (giftId: string, patch: GiftPatch) =>
  commitEdit((journal, context) => giftPatched(journal, giftId, patch, context));

export const removeGift = (giftId: string) =>
  commitEdit((journal, context) => giftsRemoved(journal, [giftId], context));
