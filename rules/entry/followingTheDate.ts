import type { Gift, GiftStatus } from '@/types/gift';
import type { GiftEntry } from '@/types/giftEntry';
import { type Day, isPickableDay, shiftDay } from '@/utils/days';

const WEEK = 7;

export const statusOfEntry = (
  { chosenStatus, date }: Pick<GiftEntry, 'chosenStatus' | 'date'>,
  today: Day,
): GiftStatus => chosenStatus ?? (date > today ? 'planned' : 'done');

/** When a gift is answered: a week after it, or a week from today if that is later. */
export const dayToAnswer = (date: string, today: Day): Day =>
  shiftDay(isPickableDay(date) && date > today ? date : today, WEEK);

/** An imported thank-you may have no due day. It counts as entered on its gift's day. */
export const thankYouDueOf = (gift: Gift): Day =>
  gift.thankYouDue ?? dayToAnswer(gift.date, gift.date);
