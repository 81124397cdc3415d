import { File, Paths } from 'expo-file-system';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import photoLibrary from '@/services/device/photoLibrary';
import { shrinkPicture } from '@/services/device/pictures';
import isOutOfSpace from '@/utils/isOutOfSpace';

import { cachedPicture, unreleased } from './mocks/imageManipulator';

jest.mock('expo-image-manipulator', () => jest.requireActual('./mocks/imageManipulator'));
jest.mock('expo-image-picker');

afterEach(() => jest.restoreAllMocks());

describe('shrinking a picture', () => {
  test.each([
    [
      { width: 3000, height: 4000 },
      { width: 1536, height: 2048 },
    ],
    [
      { width: 32, height: 32 },
      { width: 32, height: 32 },
    ],
  ])('%p becomes a JPEG of %p at quality 0.8', async (before, after) => {
    const shrunk = await shrinkPicture(cachedPicture(before), 2048);
    expect(shrunk).toMatchObject(after);
    expect(await new File(shrunk.uri).json()).toEqual({ ...after, format: 'jpeg', compress: 0.8 });
    expect(unreleased.size).toBe(0);
  });

  test('one that cannot be read holds no memory', async () => {
    await expect(shrinkPicture(cachedPicture('text'), 2048)).rejects.toThrow('Could not load');
    expect(unreleased.size).toBe(0);
  });

  test('nothing is begun on a disk that could not hold the result', async () => {
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(200_000);
    const shrinking = shrinkPicture(cachedPicture({ width: 9, height: 9 }), 2048);
    expect(await shrinking.catch(isOutOfSpace)).toBe(true);
  });
});

describe('the photo library', () => {
  const cancelled = { canceled: true, assets: null };
  const chosen = {
    canceled: false,
    assets: [
      {
        uri: 'file:///a.heic',
        fileName: 'IMG_1.HEIC',
        fileSize: 9,
        exif: { DateTimeOriginal: '2021:03:14 10:00:00' },
      },
      { uri: 'file:///b.png', fileName: null, exif: null },
    ],
  };

  test('opens only once the draft is saved, and a cancelled choice is empty', async () => {
    const steps = [];
    launchImageLibraryAsync.mockImplementation(async () => steps.push('picker') && cancelled);
    const saveDraft = () => new Promise(setImmediate).then(() => steps.push('draft'));
    expect(await photoLibrary.choose(3, saveDraft)).toEqual([]);
    expect(steps).toEqual(['draft', 'picker']);
  });

  test.each([
    [33, 3],
    [30, Platform.OS === 'android' ? 0 : 3],
  ])('on system %i, with room for 3, has the limit %i', async (version, selectionLimit) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    launchImageLibraryAsync.mockResolvedValue(cancelled);
    await photoLibrary.choose(3, async () => {});
    expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ selectionLimit, allowsMultipleSelection: true, exif: true }),
    );
  });

  test('gives each picture its name, size and time, where it has them', async () => {
    launchImageLibraryAsync.mockResolvedValue(chosen);
    const pictures = await photoLibrary.choose(3, async () => {});
    expect(pictures).toMatchObject([{ name: 'IMG_1.HEIC', bytes: 9 }, { name: undefined }]);
    const times = await Promise.all(pictures.map((picture) => picture.readExifTime()));
    expect(times).toEqual(['2021:03:14 10:00:00', undefined]);
  });

  test('recovers a choice that outlived the app, or its failure, or nothing', async () => {
    getPendingResultAsync
      .mockResolvedValueOnce(chosen)
      .mockResolvedValueOnce({ code: 'ERR_FAILED_TO_WRITE_FILE', message: 'Failed to write' })
      .mockResolvedValueOnce(null);
    expect(await photoLibrary.recoverChoice()).toHaveLength(2);
    await expect(photoLibrary.recoverChoice()).rejects.toThrow('Failed to write');
    expect(await photoLibrary.recoverChoice()).toEqual([]);
  });
});
