import { readAmount } from '@/rules/amounts/readAmount';
import { TEXT_LIMITS } from '@/types/fields';
import { giftSchema, MAX_PHOTOS } from '@/types/gift';
import { type GiftEntry, giftEntrySchema } from '@/types/giftEntry';
import type { Journal } from '@/types/journal';
import { isPickableDay } from '@/utils/days';
import { isLongerThan, tidyText } from '@/utils/text';

import personMeant from './personMeant';

function problemsOf(entry: GiftEntry, journal: Journal) {
  const { kind } = personMeant(journal.people, entry);
  const tooLong = (text: string, limit: number) =>
    kind === 'new' && isLongerThan(tidyText(text), limit) && 'tooLong';
  const notADay = (text: string | null) => text !== null && !isPickableDay(text) && 'notADay';
  const isThankYouPending = entry.direction === 'received' && entry.thankYouState === 'pending';
  return {
    photos: entry.photos.length > MAX_PHOTOS && 'tooMany',
    personName: kind === 'namesakes' ? kind : tooLong(entry.personName, TEXT_LIMITS.name),
    newPersonReading: tooLong(entry.newPersonReading, TEXT_LIMITS.reading),
    amount: readAmount(entry.amount, entry.currency).problem,
    date: notADay(entry.date),
    chosenThankYouDue: isThankYouPending && notADay(entry.chosenThankYouDue),
  };
}

/** What an entry has to pass to be saved into the journal that `journalNow` gives. */
export default function checkedEntrySchema(journalNow: () => Journal) {
  return giftEntrySchema
    .extend({ title: giftSchema.shape.title, notes: giftSchema.shape.notes })
    .superRefine((entry, context) => {
      for (const [field, message] of Object.entries(problemsOf(entry, journalNow()))) {
        if (message) context.addIssue({ code: 'custom', path: [field], message });
      }
    });
}
