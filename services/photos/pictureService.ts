import pLimit from 'p-limit';

import { thumbnailPathOf } from '@/rules/photoPaths';
import { PHOTO_SIDE, type PictureSize, thumbnailSideFor } from '@/rules/photos';
import files from '@/services/device/files';
import { newId } from '@/services/device/ids';
import { shrinkPicture } from '@/services/device/pictures';
import { discardPhotoFiles } from '@/services/storage/photoFiles';
import type { StoredPicture } from '@/types/photo';

/** A decoded photo takes tens of megabytes, so there is only ever one. */
const oneAtATime = pLimit(1);

async function writeShrunk(source: string, side: number, path: string): Promise<PictureSize> {
  const { uri, width, height } = await oneAtATime(() => shrinkPicture(source, side));
  try {
    await files.adopt(uri, path);
  } catch (error) {
    files.dropTemporary(uri);
    throw error;
  }
  return { width, height };
}

/** Resolves with whether it was written. */
export async function writeThumbnail(photo: StoredPicture): Promise<boolean> {
  const link = await files.link(photo.filePath).catch(() => undefined);
  if (!link) return false;
  try {
    await writeShrunk(link.uri, thumbnailSideFor(photo), thumbnailPathOf(photo.filePath));
    return true;
  } catch {
    // A thumbnail is derived: whoever next misses it makes it again.
    return false;
  } finally {
    link.release();
  }
}

/** Writes a picture as a photo, with its thumbnail. If it rejects, it has left no file. */
export async function storePicture(uri: string, filePath: string): Promise<StoredPicture> {
  try {
    const photo = { id: newId(), filePath, ...(await writeShrunk(uri, PHOTO_SIDE, filePath)) };
    await writeThumbnail(photo);
    return photo;
  } catch (error) {
    await discardPhotoFiles([filePath]);
    throw error;
  }
}
