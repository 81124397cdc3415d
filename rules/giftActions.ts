import type { Gift } from '@/types/gift';
import type { EditContext, Journal, JournalChange } from '@/types/journal';
import type { Day } from '@/utils/days';

export type GiftPatch = Partial<Pick<Gift, 'status' | 'date' | 'thankYouState'>>;

/** A plan done before its day is dated today. */
export const donePatch = (gift: Gift, today: Day): GiftPatch => ({
  status: 'done',
  date: gift.date > today ? today : gift.date,
});

export function giftPatched(
  journal: Journal,
  giftId: string,
  patch: GiftPatch,
  { now }: EditContext,
): JournalChange {
  const gifts = journal.gifts.pick([giftId]).map((gift) => ({ ...gift, ...patch, updatedAt: now }));
  return { put: { gifts } };
}

/** The gifts that answer any of `giftIds`, each without its link. */
export function returnGiftsUnlinked(journal: Journal, giftIds: readonly string[], now: string) {
  const answered = new Set<string | undefined>(giftIds);
  return journal.timeline
    .filter((gift) => answered.has(gift.returnForId) && !answered.has(gift.id))
    .map((gift): Gift => ({ ...gift, returnForId: undefined, updatedAt: now }));
}

/** Removes gifts with their photos. A return gift for one of them stays, and loses its link. */
export const giftsRemoved = (
  journal: Journal,
  giftIds: readonly string[],
  { now }: EditContext,
): JournalChange => ({
  put: { gifts: returnGiftsUnlinked(journal, giftIds, now) },
  remove: { gifts: giftIds, photos: journal.gifts.pick(giftIds).flatMap((gift) => gift.photoIds) },
});
