import { giftsRemoved } from '@/rules/giftActions';
import { settleLabelChoices } from '@/rules/labelChoices';
import type { EditContext, Journal, JournalChange } from '@/types/journal';
import type { Person } from '@/types/person';

import { giftsOfPerson } from './history';
import { type PersonEntry, trimmedBirthday } from './personEntry';

export type FateOfGifts = 'keepGifts' | 'deleteGifts';

/** Makes or changes the person with this id, together with any labels that are new. */
export function personSaved(
  journal: Journal,
  id: string,
  { reading, birthday, labels, ...fields }: PersonEntry,
  { now, newId }: EditContext,
): JournalChange {
  const { ids, made } = settleLabelChoices(journal.labels, labels, newId);
  const person: Person = {
    id,
    ...fields,
    reading: reading || undefined,
    ...trimmedBirthday(birthday),
    labelIds: ids,
    createdAt: journal.people.get(id)?.createdAt ?? now,
    updatedAt: now,
  };
  return { put: { people: [person], labels: made } };
}

export function personRemoved(
  journal: Journal,
  personId: string,
  fate: FateOfGifts,
  context: EditContext,
): JournalChange {
  const theirs = giftsOfPerson(journal.timeline, personId);
  if (fate === 'keepGifts') {
    const gifts = theirs.map((gift) => ({ ...gift, personId: undefined, updatedAt: context.now }));
    return { put: { gifts }, remove: { people: [personId] } };
  }
  const giftIds = theirs.map(({ id }) => id);
  const { put, remove } = giftsRemoved(journal, giftIds, context);
  return { put, remove: { ...remove, people: [personId] } };
}
