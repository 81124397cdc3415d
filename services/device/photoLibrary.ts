import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { IncomingPicture, PhotoLibrary } from './photoLibrary.types';

const ANDROID_13 = 33;

/** An older Android's picker may ignore a limit, and the library then drops the rest unsaid. */
const showsLimit = () => Platform.OS !== 'android' || Platform.Version >= ANDROID_13;

const picturesIn = (result: ImagePickerResult | null): IncomingPicture[] =>
  (result?.assets ?? []).map(({ uri, fileName, fileSize, exif }) => ({
    uri,
    name: fileName ?? undefined,
    bytes: fileSize,
    readExifTime: async () => exif?.DateTimeOriginal,
  }));

export default {
  handsOverLate: true,
  choose: async (room, beforeLeavingApp) => {
    await beforeLeavingApp();
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: showsLimit() ? room : 0,
      exif: true,
      // With these two the picker copies each file as it is, and returns without decoding any.
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return picturesIn(result);
  },
  recoverChoice: async () => {
    const result = await getPendingResultAsync();
    if (result && 'code' in result) throw new Error(result.message);
    return picturesIn(result);
  },
} satisfies PhotoLibrary;
