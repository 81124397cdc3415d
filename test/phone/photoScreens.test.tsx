import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { renderRouter } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { AppState, Linking } from 'react-native';

import { PHOTOS_FOLDER } from '@/rules/photoPaths';
import files from '@/services/device/files';
import { readDrafts, writeDraft } from '@/services/storage/draftStorage';
import { currentJournal } from '@/stores/journalStore';
import renderApp from '@/test/support/phone/renderApp';
import { aGift, aJournal, aPhoto } from '@/test/support/records';

import { Camera, phoneCamera } from './mocks/camera';
import { cachedPicture } from './mocks/imageManipulator';

jest.mock('expo-camera', () => jest.requireActual('./mocks/camera'));
jest.mock('expo-image-manipulator', () => jest.requireActual('./mocks/imageManipulator'));
jest.mock('expo-image-picker');
jest.mock('expo-sharing');

const findButton = (name) => screen.findByRole('button', { name });
const press = async (name) => fireEvent.press(await findButton(name));
const openEditor = () => renderApp({ url: '/gift/new', journal: aJournal() });

const moveAppTo = (state) =>
  act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));

const aChoice = () => ({
  canceled: false,
  assets: [
    {
      uri: cachedPicture({ width: 4000, height: 3000 }),
      fileName: 'IMG_1.HEIC',
      exif: { DateTimeOriginal: '2021:03:14 10:00:00' },
    },
  ],
});

async function savedPhotos() {
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Tea set');
  await press('Save');
  await waitFor(() => expect(currentJournal().timeline).toHaveLength(1));
  return currentJournal().photos.all();
}

async function openCamera() {
  await openEditor();
  await press('Take photo');
  expect(await findButton('Shutter')).toBeDisabled();
  await act(() => phoneCamera.view.onCameraReady());
}

beforeEach(() => {
  jest.clearAllMocks();
  phoneCamera.isAllowed = true;
  new Directory(Paths.document, PHOTOS_FOLDER).create({ overwrite: true });
});

test('a library photo is saved with its day, and leaves nothing in the cache', async () => {
  launchImageLibraryAsync.mockResolvedValue(aChoice());
  await openEditor();
  await press('Choose photos');
  await press('Use photo’s day: Mar 14, 2021');
  expect(await savedPhotos()).toMatchObject([{ width: 2048, height: 1536 }]);
  expect(currentJournal().timeline[0].date).toBe('2021-03-14');
  expect(Paths.cache.list()).toEqual([]);
});

test('a choice that outlived the app joins its draft', async () => {
  launchImageLibraryAsync.mockReturnValue(new Promise(() => {}));
  AppState.addEventListener.mockClear();
  await openEditor();
  await press('Choose photos');
  await press('Choose photos');
  await waitFor(() => expect(launchImageLibraryAsync).toHaveBeenCalledTimes(1));
  await moveAppTo('background');
  // A killed app tidies nothing up, so what was on disk at that moment is put back.
  const [draft] = await readDrafts();
  await screen.unmount();
  await writeDraft(draft);

  getPendingResultAsync.mockResolvedValue(aChoice());
  await renderRouter('./app');
  await press('Continue');
  expect(await findButton('Photo 1 of 1, Cover')).toBeOnTheScreen();
});

test('a library that is denied links to system settings', async () => {
  launchImageLibraryAsync.mockRejectedValue(new Error('User rejected permissions'));
  await openEditor();
  await press('Choose photos');
  await press('Open system settings');
  expect(screen.getByRole('alert')).toHaveTextContent(/isn’t allowed to open your photos/);
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('Done waits for the shot that is being taken, and a double tap takes one', async () => {
  await openCamera();
  await press('Flash: Off');
  await press('Switch camera');
  expect(phoneCamera.view).toMatchObject({ flash: 'auto', facing: 'front' });
  let finishShot;
  phoneCamera.takePictureAsync.mockReturnValueOnce(
    new Promise((resolve) => (finishShot = resolve)),
  );
  await press('Shutter');
  await press('Shutter');
  await press('Done');
  expect(await findButton('Shutter')).toBeBusy();
  await act(() => finishShot({ uri: cachedPicture({ width: 3000, height: 4000 }) }));
  expect(await savedPhotos()).toMatchObject([{ width: 1536, height: 2048 }]);
  expect(Paths.cache.list()).toEqual([]);
});

test('a shot that fails says so, and a camera that fails can be started again', async () => {
  await openCamera();
  phoneCamera.takePictureAsync.mockRejectedValueOnce(new Error('Failed to capture image'));
  await press('Shutter');
  expect(await screen.findByText('The photo wasn’t taken. Try again.')).toBeOnTheScreen();
  await press('Shutter');
  await act(() => phoneCamera.view.onMountError({ message: 'Camera session was reset' }));
  await press('Try again');
  expect(await screen.findByText('9 photos left')).toBeOnTheScreen();
});

test('a denied camera links to system settings, and starts on coming back allowed', async () => {
  phoneCamera.isAllowed = false;
  await openEditor();
  await press('Take photo');
  await press('Open system settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  phoneCamera.isAllowed = true;
  await moveAppTo('active');
  expect(await findButton('Shutter')).toBeOnTheScreen();
  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('the viewer shares the full photo, and says when that fails', async () => {
  const photo = aPhoto();
  const gift = aGift({ id: photo.giftId, photoIds: [photo.id] });
  await files.adopt(cachedPicture(photo), photo.filePath);
  await renderApp({
    url: `/gift/${gift.id}`,
    journal: aJournal({ gifts: [gift], photos: [photo] }),
  });
  await press('Photo 1 of 1');
  shareAsync.mockRejectedValueOnce(new Error('Failed to share the file'));
  await press('Share photo');
  expect(shareAsync).toHaveBeenCalledWith(Paths.document.uri + photo.filePath);
  expect(await screen.findByText(/couldn’t be shared/)).toBeOnTheScreen();
});
