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

/** Removes gifts with their photos. A return gift for one of them stays, and loses its link. */
export function giftsRemoved(
  journal: Journal,
  giftIds: readonly string[],
  { now }: EditContext,
): JournalChange {
  const gone = new Set<string | undefined>(giftIds);
  const unlinked = journal.timeline
    .filter((gift) => gone.has(gift.returnForId) && !gone.has(gift.id))
    .map((gift) => ({ ...gift, returnForId: undefined, updatedAt: now }));
  const photos = journal.gifts.pick(giftIds).flatMap((gift) => gift.photoIds);
  return { put: { gifts: unlinked }, remove: { gifts: giftIds, photos } };
}
