import pLimit from 'p-limit';

import type { SaltedKey } from '@/services/backup/exportKeys';
import { type FinishedBackup, writeBackup } from '@/services/backup/exportService';
import { unpackBeside, type UnpackedBackup } from '@/services/backup/importService';
import { nextTimestamp } from '@/services/clock';
import keyValue from '@/services/device/keyValue';
import { readScheduledReminders } from '@/services/reminders/reminderStorage';
import { discardPhotoFiles } from '@/services/storage/photoFiles';
import { ROOT_KEY } from '@/services/storage/storeFormat';
import type { ByteSource, TaskWatch } from '@/types/backup';

import { replaceJournal } from './journalLifecycle';
import { changeSettings, currentJournal, newPhotoPath } from './journalStore';

/** A cancelled export deletes its file before the next one makes a file of the same name. */
const inExportQueue = pLimit(1);

export const exportBackup = (key: Promise<SaltedKey>, watch?: TaskWatch) =>
  inExportQueue(async () => {
    const journal = currentJournal();
    const manifest = {
      exportedAt: nextTimestamp(),
      people: journal.people.all(),
      gifts: journal.timeline,
      photos: journal.photos.all(),
      labels: journal.labels.all(),
      // No reader needs them, so they must not cost the user a backup.
      reminders: await readScheduledReminders().catch(() => []),
      settings: journal.settings,
    };
    return writeBackup(manifest, key, watch);
  });

/** For a backup that is known to have left the app. */
export const recordBackup = ({ exportedAt }: FinishedBackup) =>
  changeSettings({ lastBackupAt: exportedAt });

/** A backup that has passed every check, and whose photos lie beside the journal's. */
export interface StagedBackup extends UnpackedBackup {
  swapIn(): Promise<void>;
  /** Does nothing once `swapIn` has been called, as the photos may be the journal's by then. */
  abandon(): Promise<void>;
}

const storedRoot = () => keyValue.read(ROOT_KEY).catch(() => undefined);

export async function stageBackup(
  source: ByteSource,
  password: string,
  watch?: TaskWatch,
): Promise<StagedBackup> {
  const unpacked = await unpackBeside(source, password, newPhotoPath, watch);
  const { journal } = unpacked;
  const removePhotos = () => discardPhotoFiles(journal.photos.all().map((photo) => photo.filePath));
  let isAbandoned = false;
  let swap: Promise<void> | undefined;

  async function swapOnce() {
    if (isAbandoned) throw new Error('The staged photos have been removed');
    const rootBefore = await storedRoot();
    try {
      await replaceJournal(journal);
    } catch (error) {
      // A commit that reports failure may still have landed. Unless the root shows that it did not,
      // the photos of both journals stay, and the next start sweeps away those that it does not name.
      if (rootBefore !== undefined && rootBefore === (await storedRoot())) await removePhotos();
      throw error;
    }
  }

  return {
    ...unpacked,
    swapIn: () => (swap ??= swapOnce()),
    abandon: async () => {
      if (swap) return;
      isAbandoned = true;
      await removePhotos();
    },
  };
}
