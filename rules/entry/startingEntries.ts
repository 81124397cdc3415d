import { editableFigure } from '@/rules/money';
import type { Gift } from '@/types/gift';
import type { GiftEntry } from '@/types/giftEntry';
import type { Journal } from '@/types/journal';
import type { Label, LabelChoice } from '@/types/label';
import type { Person } from '@/types/person';

import { thankYouDueOf } from './followingTheDate';

const USUAL_REMINDER_DAYS = 3;

type EntryStart = Pick<GiftEntry, 'giftId' | 'direction' | 'date' | 'currency'> &
  Partial<GiftEntry>;

export const choiceOfLabel = (label: Label | undefined): LabelChoice | null =>
  label ? { id: label.id, kind: label.kind, name: label.name } : null;

export const choiceOfPerson = (person: Person | undefined) => ({
  personName: person?.name ?? '',
  personChoice: person?.id ?? null,
});

export const blankEntry = (start: EntryStart): GiftEntry => ({
  title: '',
  chosenStatus: null,
  ...choiceOfPerson(undefined),
  newPersonReading: '',
  newPersonLabel: null,
  photos: [],
  amount: '',
  occasion: null,
  shop: null,
  notes: '',
  hasReminder: false,
  reminderDaysBefore: USUAL_REMINDER_DAYS,
  thankYouState: 'none',
  chosenThankYouDue: null,
  returnForId: null,
  ...start,
});

export const entryOfGift = (journal: Journal, gift: Gift) =>
  blankEntry({
    giftId: gift.id,
    title: gift.title,
    direction: gift.direction,
    chosenStatus: gift.status,
    ...choiceOfPerson(journal.people.get(gift.personId)),
    date: gift.date,
    photos: journal.photos
      .pick(gift.photoIds)
      .map(({ id, filePath, width, height }) => ({ id, filePath, width, height })),
    amount: gift.amount === undefined ? '' : editableFigure(gift.amount, gift.currency),
    currency: gift.currency,
    occasion: gift.occasion ?? null,
    shop: choiceOfLabel(journal.labels.get(gift.shopLabelId)),
    notes: gift.notes,
    hasReminder: gift.reminderDaysBefore !== undefined,
    reminderDaysBefore: gift.reminderDaysBefore ?? USUAL_REMINDER_DAYS,
    thankYouState: gift.thankYouState,
    chosenThankYouDue: gift.thankYouState === 'none' ? null : thankYouDueOf(gift),
    returnForId: gift.returnForId ?? null,
  });

/** What "Save and add another" carries over to the next gift. */
export const nextEntryInBatch = (saved: GiftEntry, giftId: string) =>
  blankEntry({
    giftId,
    direction: saved.direction,
    chosenStatus: saved.chosenStatus,
    date: saved.date,
    occasion: saved.occasion,
    title: saved.title,
    currency: saved.currency,
    thankYouState: saved.thankYouState,
    chosenThankYouDue: saved.chosenThankYouDue,
    newPersonLabel: saved.newPersonLabel,
  });
