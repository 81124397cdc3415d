import { daySchema } from '@/types/fields';
import { type Day, isPickableDay } from '@/utils/days';

export const PHOTO_SIDE = 2048;
export const JPEG_QUALITY = 0.8;
export const LARGEST_PICTURE_MB = 100;

/** Fills a tile of the grid on a phone's sharpest screen. */
const THUMBNAIL_SHORT_SIDE = 384;

export interface PictureSize {
  width: number;
  height: number;
}

export const isTooLarge = (bytes: number) => bytes > LARGEST_PICTURE_MB * 1_000_000;

/** The longest side of a thumbnail. Tiles crop to a square, so it is the short side that counts. */
export function thumbnailSideFor({ width, height }: PictureSize): number {
  const elongation = Math.max(width / height, height / width);
  return Math.round(THUMBNAIL_SHORT_SIDE * Math.min(elongation, 2.5));
}

/** EXIF gives the camera's own clock, as `2026:11:14 18:30:00`. One never set gives zeros. */
export function dayOfExifTime(exifTime: unknown, today: Day): Day | undefined {
  const day = String(exifTime).slice(0, 10).replaceAll(':', '-');
  return daySchema.safeParse(day).success && isPickableDay(day) && day <= today ? day : undefined;
}

export function withPhotoMoved<Item extends { id: string }>(
  photos: readonly Item[],
  id: string,
  toIndex: number,
): Item[] {
  const moved = photos.filter((photo) => photo.id !== id);
  moved.splice(toIndex, 0, ...photos.filter((photo) => photo.id === id));
  return moved;
}
