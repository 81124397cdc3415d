import { isAlreadySaved, unsavedPhotoPaths } from '@/rules/drafts';
import journalLock from '@/services/device/journalLock';
import { readDrafts, removeAllDrafts, removeDraft } from '@/services/storage/draftStorage';
import { type JournalStorage, leaveToSweep, openStorage } from '@/services/storage/journalStorage';
import { discardPhotoFiles, sweepPhotoFiles } from '@/services/storage/photoFiles';
import type { GiftDraft } from '@/types/giftEntry';
import type { Journal } from '@/types/journal';

import { useDraftStore } from './draftStore';
import { blankJournal, currentJournal, openedStorage, useJournalStore } from './journalStore';
import { inWriteQueue } from './writeQueue';

const photoPathsOf = (journal: Journal, drafts: readonly GiftDraft[]) => [
  ...journal.photos.all().map((photo) => photo.filePath),
  ...drafts.flatMap((draft) => unsavedPhotoPaths(journal, draft)),
];

/** Photos are swept last, and so not at all if the drafts that may name them cannot be read. */
async function offerDraftsAndSweep(storage: JournalStorage, journal: Journal): Promise<void> {
  const drafts = await readDrafts();
  const offered = drafts.filter((draft) => !isAlreadySaved(journal, draft));
  useDraftStore.setState({ offered });
  await Promise.allSettled([
    ...drafts.filter((draft) => !offered.includes(draft)).map(({ id }) => removeDraft(id)),
    storage.sweep(),
    sweepPhotoFiles(storage.storeId, photoPathsOf(journal, offered)),
  ]);
}

export const openJournal = () =>
  inWriteQueue(async () => {
    useJournalStore.setState({ status: 'opening' });
    await journalLock.hold(() => useJournalStore.setState({ status: 'heldElsewhere' }));
    const { storage, journal, problem } = await openStorage(blankJournal().settings);
    if (!problem) await offerDraftsAndSweep(storage, journal).catch(leaveToSweep);
    useJournalStore.setState({ status: problem ?? 'ready', journal, storage });
  });

/**
 * Swaps a whole journal in at once, also over a store that could not be read. Its photos must
 * already be on disk, under paths from `newPhotoPath`.
 */
export const replaceJournal = (journal: Journal) =>
  inWriteQueue(async () => {
    const oldPhotoPaths = photoPathsOf(currentJournal(), useDraftStore.getState().offered);
    await openedStorage().save(journal);
    useDraftStore.setState({ offered: [] });
    useJournalStore.setState({ status: 'ready', journal });
    await removeAllDrafts().catch(leaveToSweep);
    await discardPhotoFiles(oldPhotoPaths);
  });
