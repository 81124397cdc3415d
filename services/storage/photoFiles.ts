import { photoFolderOf, thumbnailPathOf } from '@/rules/photoPaths';
import files from '@/services/device/files';
import type { StoredPicture } from '@/types/photo';

import { leaveToSweep } from './journalStorage';

const withThumbnails = (photoPaths: readonly string[]) =>
  photoPaths.flatMap((path) => [path, thumbnailPathOf(path)]);

async function removeEach(paths: readonly string[]): Promise<void> {
  for (const path of paths) await files.remove(path).catch(leaveToSweep);
}

/** Removes photos that no record names, with their thumbnails. It never fails. */
export const discardPhotoFiles = (photoPaths: readonly string[]) =>
  removeEach(withThumbnails(photoPaths));

export async function sweepPhotoFiles(storeId: string, pathsInUse: readonly string[]) {
  const kept = new Set(withThumbnails(pathsInUse));
  const paths = await files.list(photoFolderOf(storeId));
  await removeEach(paths.filter((path) => !kept.has(path)));
}

export async function picturesOnDisk(pictures: readonly StoredPicture[]): Promise<StoredPicture[]> {
  const sizes = await Promise.all(pictures.map(({ filePath }) => files.size(filePath)));
  return pictures.filter((_picture, index) => sizes[index]);
}
