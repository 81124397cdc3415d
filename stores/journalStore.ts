import { create } from 'zustand';

import afterCheckedChange from '@/rules/afterCheckedChange';
import { journalOf, startingSettings } from '@/rules/journal';
import { currencyFor } from '@/rules/localeDefaults';
import { photoPathIn } from '@/rules/photoPaths';
import { localToday, nextTimestamp } from '@/services/clock';
import { newId } from '@/services/device/ids';
import { deviceLocale } from '@/services/device/locale';
import type { JournalStorage, StoreProblem } from '@/services/storage/journalStorage';
import { discardPhotoFiles } from '@/services/storage/photoFiles';
import type { EditContext, Journal, JournalChange } from '@/types/journal';
import type { Settings } from '@/types/settings';

import { inWriteQueue } from './writeQueue';

interface JournalState {
  status: 'opening' | 'heldElsewhere' | 'ready' | StoreProblem;
  /** Always what is on disk: an edit shows here only after it has been stored. */
  journal: Journal;
  storage?: JournalStorage;
}

export const blankJournal = () => journalOf({}, startingSettings(currencyFor(deviceLocale())));

export const useJournalStore = create<JournalState>(() => ({
  status: 'opening',
  journal: blankJournal(),
}));

export const currentJournal = () => useJournalStore.getState().journal;

export function openedStorage(): JournalStorage {
  const { storage } = useJournalStore.getState();
  if (!storage) throw new Error('The journal has not been opened');
  return storage;
}

/** A path that no photo has had, in the folder that the sweep looks after. */
export const newPhotoPath = () => photoPathIn(openedStorage().storeId, newId());

/**
 * Runs a rule on the latest journal, stores its change, and then publishes it.
 * If it rejects, nothing has changed.
 */
export const commitEdit = (rule: (journal: Journal, context: EditContext) => JournalChange) =>
  inWriteQueue(async (): Promise<Journal> => {
    const { status, journal: before } = useJournalStore.getState();
    if (status !== 'ready') throw new Error('The journal is not open');
    const change = rule(before, { now: nextTimestamp(), today: localToday(), newId });
    const journal = afterCheckedChange(before, change);
    await openedStorage().save(journal);
    useJournalStore.setState({ journal });
    const removedPhotos = before.photos.pick(change.remove?.photos ?? []);
    void discardPhotoFiles(removedPhotos.map((photo) => photo.filePath));
    return journal;
  });

export const changeSettings = (settings: Partial<Settings>) => commitEdit(() => ({ settings }));
