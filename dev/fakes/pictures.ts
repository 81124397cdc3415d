import type { PictureSize } from '@/rules/photos';
import type { ShrinkPicture } from '@/services/device/pictures.types';

import { contentAt, temporaryFiles } from './files';

let made = 0;

/** Puts a picture in the cache and returns its URI. All that a fake picture holds is its size. */
export function temporaryPicture({ width, height }: PictureSize): string {
  const uri = `temporary:${++made}`;
  temporaryFiles.set(uri, `picture${width}x${height}`);
  return uri;
}

export const shrinkPicture: ShrinkPicture = async (uri, longestSide) => {
  const [, width, height] = /^picture(\d+)x(\d+)$/.exec(contentAt(uri) ?? '')?.map(Number) ?? [];
  if (!width || !height) throw new Error('The picture could not be decoded');
  const scale = Math.min(1, longestSide / Math.max(width, height));
  const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
  return { uri: temporaryPicture(size), ...size };
};
