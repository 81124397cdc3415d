import { Paths } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { JPEG_QUALITY } from '@/rules/photos';

import type { ShrinkPicture } from './pictures.types';

const ROOM_FOR_ANY_JPEG = 10_000_000;

export const shrinkPicture: ShrinkPicture = async (uri, longestSide) => {
  // On a full disk, Android's encoder leaves half a file and the library reports success.
  if (Paths.availableDiskSpace < ROOM_FOR_ANY_JPEG) throw new Error('The disk is full');
  const context = ImageManipulator.manipulate(uri, {
    maxWidth: longestSide,
    maxHeight: longestSide,
  });
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    image?.release();
    context.release();
  }
};
