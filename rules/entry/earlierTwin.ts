import { Decimal } from 'decimal.js';

import { readAmount } from '@/rules/amounts/readAmount';
import { giftsBetween } from '@/rules/timeline';
import type { Gift } from '@/types/gift';
import type { GiftEntry } from '@/types/giftEntry';
import type { Journal } from '@/types/journal';

import personMeant from './personMeant';

/** A recorded gift with the entry's person, day, direction and amount: perhaps the same envelope. */
export default function earlierTwin(journal: Journal, entry: GiftEntry): Gift | undefined {
  const { person } = personMeant(journal.people, entry);
  if (!person) return undefined;
  const { amount } = readAmount(entry.amount, entry.currency);
  // Two presents on one day are common, so without amounts the titles have to agree.
  const isWorthTheSame = (gift: Gift) =>
    amount === undefined || gift.amount === undefined
      ? amount === gift.amount && gift.title === entry.title
      : gift.currency === entry.currency && new Decimal(amount).equals(gift.amount);
  const isTwin = (gift: Gift) =>
    gift.personId === person.id &&
    gift.date === entry.date &&
    gift.direction === entry.direction &&
    isWorthTheSame(gift);

  const edited = journal.gifts.get(entry.giftId);
  const wasAlreadyAccepted = edited !== undefined && isTwin(edited);
  return wasAlreadyAccepted
    ? undefined
    : giftsBetween(journal.timeline, entry.date, entry.date).find(isTwin);
}
