import { create } from 'zustand';

import { entryResumed, unsavedPhotoPaths } from '@/rules/drafts';
import { entryOfGift } from '@/rules/entry/startingEntries';
import { newId } from '@/services/device/ids';
import { removeDraft, writeDraft } from '@/services/storage/draftStorage';
import { leaveToSweep } from '@/services/storage/journalStorage';
import { discardPhotoFiles, picturesOnDisk } from '@/services/storage/photoFiles';
import type { GiftDraft } from '@/types/giftEntry';

import { currentJournal } from './journalStore';
import { inWriteQueue } from './writeQueue';

/** The drafts that were found at start, and are waiting to be taken up or thrown away. */
export const useDraftStore = create<{ offered: readonly GiftDraft[] }>(() => ({ offered: [] }));

/** A draft is a spare copy of a form that is still open, so failing to write it stops nothing. */
export const keepDraft = (draft: GiftDraft) =>
  inWriteQueue(() => writeDraft(draft)).catch(() => {});

export function forgetDraft(draftId: string): Promise<void> {
  const { offered } = useDraftStore.getState();
  if (offered.some(({ id }) => id === draftId)) {
    useDraftStore.setState({ offered: offered.filter(({ id }) => id !== draftId) });
  }
  return inWriteQueue(() => removeDraft(draftId)).catch(leaveToSweep);
}

export async function discardDraft(draft: GiftDraft): Promise<void> {
  await forgetDraft(draft.id);
  await discardPhotoFiles(unsavedPhotoPaths(currentJournal(), draft));
}

export async function takeUpDraft(draftId: string): Promise<GiftDraft | undefined> {
  const draft = useDraftStore.getState().offered.find(({ id }) => id === draftId);
  if (!draft) return undefined;
  const journal = currentJournal();
  const entry = entryResumed(journal, draft);
  const gift = journal.gifts.get(entry.giftId);
  return {
    ...draft,
    entry: { ...entry, photos: await picturesOnDisk(entry.photos) },
    original: gift && entryOfGift(journal, gift),
  };
}

/** Where the editing of a saved gift starts. */
export function draftOfGift(giftId: string): GiftDraft | undefined {
  const journal = currentJournal();
  const gift = journal.gifts.get(giftId);
  if (!gift) return undefined;
  const entry = entryOfGift(journal, gift);
  return { id: newId(), entry, original: entry, batchIds: [] };
}
