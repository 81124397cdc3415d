import { createReader } from 'exifreader/core';
import { heic, jpeg, png, webp } from 'exifreader/formats';
import { DateTimeOriginal } from 'exifreader/tags/exif';

/** Cameras write EXIF ahead of the picture. */
const HEAD_BYTES = 256_000;

const reader = createReader({ formats: [jpeg, heic, png, webp], tags: [DateTimeOriginal] });

export async function exifTimeOf(file: File): Promise<string | undefined> {
  const tags = await reader.load(file.slice(0, HEAD_BYTES));
  return tags.exif?.DateTimeOriginal?.description;
}
