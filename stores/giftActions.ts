import { type GiftPatch, giftPatched, giftsRemoved } from '@/rules/giftActions';

import { commitEdit } from './journalStore';

export const patchGift = (giftId: string, patch: GiftPatch) =>
  commitEdit((journal, context) => giftPatched(journal, giftId, patch, context));

export const removeGift = (giftId: string) =>
  commitEdit((journal, context) => giftsRemoved(journal, [giftId], context));
