import type { GiftDraft, GiftEntry } from '@/types/giftEntry';
import type { Journal } from '@/types/journal';
import type { LabelChoice } from '@/types/label';

import { choiceOfLabel, choiceOfPerson, entryOfGift } from './entry/startingEntries';

/** The app can be killed between saving a new gift and forgetting its draft. */
export const isAlreadySaved = (journal: Journal, draft: GiftDraft) =>
  !draft.original && journal.gifts.get(draft.entry.giftId) !== undefined;

/** The files that only the draft names. */
export const unsavedPhotoPaths = (journal: Journal, draft: GiftDraft) =>
  draft.entry.photos.filter(({ id }) => !journal.photos.get(id)).map(({ filePath }) => filePath);

/** Lays only what the draft changed over the gift as it is today, so that later edits survive. */
function overTodaysGift(journal: Journal, { entry, original }: GiftDraft): GiftEntry {
  const gift = journal.gifts.get(entry.giftId);
  if (!gift || !original) return entry;
  const current = entryOfGift(journal, gift);
  const changes = Object.entries(entry).filter(
    ([field, value]) =>
      JSON.stringify(value) !== JSON.stringify(original[field as keyof GiftEntry]),
  );
  const merged: GiftEntry = { ...current, ...Object.fromEntries(changes) };
  const knownPhotos = new Set([...original.photos, ...merged.photos].map(({ id }) => id));
  const laterPhotos = current.photos.filter(({ id }) => !knownPhotos.has(id));
  return { ...merged, photos: [...merged.photos, ...laterPhotos] };
}

/** A draft's entry, checked against a journal that may have changed since. */
export function entryResumed(journal: Journal, draft: GiftDraft): GiftEntry {
  const entry = overTodaysGift(journal, draft);
  const person = journal.people.get(entry.personChoice ?? undefined);
  const asLabelStands = (choice: LabelChoice | null) =>
    choice?.id ? choiceOfLabel(journal.labels.get(choice.id)) : choice;
  return {
    ...entry,
    // Someone who has been deleted keeps their name, as a new person.
    ...(person ? choiceOfPerson(person) : { personChoice: entry.personChoice && 'new' }),
    shop: asLabelStands(entry.shop),
    newPersonLabel: asLabelStands(entry.newPersonLabel),
    returnForId: journal.gifts.get(entry.returnForId ?? undefined)?.id ?? null,
  };
}
