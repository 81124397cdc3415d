import { readAmount } from '@/rules/amounts/readAmount';
import { returnGiftsUnlinked } from '@/rules/giftActions';
import { settleLabelChoices } from '@/rules/labelChoices';
import type { Gift } from '@/types/gift';
import type { GiftEntry } from '@/types/giftEntry';
import type { LabelChoice } from '@/types/label';
import type { EditContext, Journal, JournalChange } from '@/types/journal';
import type { Person } from '@/types/person';
import { type Day, isPickableDay } from '@/utils/days';
import { tidyText } from '@/utils/text';

import { dayToAnswer, statusOfEntry } from './followingTheDate';
import personMeant from './personMeant';

const newPersonOf = (
  entry: GiftEntry,
  labelIds: string[],
  { now, newId }: EditContext,
): Person => ({
  id: newId(),
  name: entry.personName,
  reading: tidyText(entry.newPersonReading) || undefined,
  birthdayPrecision: 'none',
  labelIds,
  notes: '',
  birthdayReminder: false,
  createdAt: now,
  updatedAt: now,
});

function thankYouOf({ direction, thankYouState, chosenThankYouDue, date }: GiftEntry, today: Day) {
  if (direction === 'given' || thankYouState === 'none') return { thankYouState: 'none' } as const;
  const hasOwnDay = chosenThankYouDue !== null && isPickableDay(chosenThankYouDue);
  return { thankYouState, thankYouDue: hasOwnDay ? chosenThankYouDue : dayToAnswer(date, today) };
}

/** Adds or rewrites an entry's gift, with whatever person, labels and photos it brings. */
export default function entrySaved(
  journal: Journal,
  entry: GiftEntry,
  context: EditContext,
): JournalChange {
  const { now, today, newId } = context;
  const meant = personMeant(journal.people, entry);
  const { amount, problem } = readAmount(entry.amount, entry.currency);
  if (problem || meant.kind === 'namesakes') throw new Error('The entry has not been checked');

  const settle = (choice: LabelChoice | null) =>
    settleLabelChoices(journal.labels, choice ? [choice] : [], newId);
  const shop = settle(entry.shop);
  const personLabel = settle(meant.kind === 'new' ? entry.newPersonLabel : null);
  const people = meant.kind === 'new' ? [newPersonOf(entry, personLabel.ids, context)] : [];

  const before = journal.gifts.get(entry.giftId);

  const answered = journal.gifts.get(entry.returnForId ?? undefined);
  const isReturnGift = entry.direction === 'given' && answered?.direction === 'received';
  const gift: Gift = {
    id: entry.giftId,
    title: entry.title,
    direction: entry.direction,
    status: statusOfEntry(entry, today),
    personId: (meant.person ?? people[0])?.id,
    date: entry.date,
    amount,
    currency: entry.currency,
    occasion: entry.occasion ?? undefined,
    shopLabelId: shop.ids[0],
    notes: entry.notes,
    reminderDaysBefore: entry.hasReminder ? entry.reminderDaysBefore : undefined,
    ...thankYouOf(entry, today),
    returnForId: isReturnGift ? answered.id : undefined,
    photoIds: entry.photos.map(({ id }) => id),
    createdAt: before?.createdAt ?? now,
    updatedAt: now,
  };

  const isNoLongerReceived = before?.direction === 'received' && gift.direction === 'given';
  return {
    put: {
      gifts: [gift, ...(isNoLongerReceived ? returnGiftsUnlinked(journal, [gift.id], now) : [])],
      people,
      labels: [...shop.made, ...personLabel.made],
      photos: entry.photos
        .filter(({ id }) => !journal.photos.get(id))
        .map((picture) => ({ ...picture, giftId: gift.id, createdAt: now })),
    },
    remove: { photos: before?.photoIds.filter((id) => !gift.photoIds.includes(id)) },
  };
}
