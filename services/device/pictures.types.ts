import type { PictureSize } from '@/rules/photos';

/**
 * Writes a picture to a temporary file as an upright JPEG without EXIF, no longer than
 * `longestSide` and never enlarged. It rejects if the picture cannot be read.
 */
export type ShrinkPicture = (
  uri: string,
  longestSide: number,
) => Promise<PictureSize & { uri: string }>;
