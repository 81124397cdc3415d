import restoredJournal from '@/rules/backup/restoredJournal';
import backupPicker from '@/services/device/backupPicker';
import type { PickedFile } from '@/services/device/backupPicker.types';
import files from '@/services/device/files';
import { discardPhotoFiles } from '@/services/storage/photoFiles';
import type { ByteSource, TaskWatch } from '@/types/backup';
import type { Journal } from '@/types/journal';

import { readBackup, readBackupHeader } from './backupReader';
import requireSpace from './requireSpace';

/** Photos shrink by this much as they come out of base64. */
const RESTORED_SHARE = 3 / 4;

export interface UnpackedBackup {
  journal: Journal;
  exportedAt: string;
  missingPhotos: number;
}

/** Lets go of a picked file. It never fails: a copy that stays behind is in the system's cache. */
export const releasePicked = (file: PickedFile) => Promise.allSettled([file.release()]);

/** Resolves with undefined if the user picks nothing, and refuses a file that is not for us. */
export async function pickBackup(): Promise<PickedFile | undefined> {
  const file = await backupPicker.pick();
  if (!file) return undefined;
  try {
    await readBackupHeader(file);
    return file;
  } catch (error) {
    await releasePicked(file);
    throw error;
  }
}

/** Writes a backup's photos under fresh paths. If it rejects, none of them is left. */
export async function unpackBeside(
  source: ByteSource,
  password: string,
  freshPath: () => string,
  watch?: TaskWatch,
): Promise<UnpackedBackup> {
  requireSpace(source.size * RESTORED_SHARE);
  const pathsById = new Map<string, string>();
  const keepPhoto = (photoId: string, base64: string) => {
    const path = freshPath();
    pathsById.set(photoId, path);
    return files.writeBase64(path, base64);
  };
  try {
    const { manifest, missingPhotos } = await readBackup(source, password, { keepPhoto }, watch);
    const journal = restoredJournal(manifest, pathsById);
    return { journal, exportedAt: manifest.exportedAt, missingPhotos };
  } catch (error) {
    await discardPhotoFiles([...pathsById.values()]);
    throw error;
  }
}
