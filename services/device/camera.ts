import { Camera, CameraView } from 'expo-camera';
import { Platform } from 'react-native';

export { CameraView } from 'expo-camera';

export type CameraAccess = 'granted' | 'denied' | 'unavailable';

export const isCameraAllowed = () =>
  Camera.getCameraPermissionsAsync().then(
    ({ granted }) => granted,
    () => false,
  );

/** The system asks the user only while it still may, and otherwise answers at once. */
export async function requestCameraAccess(): Promise<CameraAccess> {
  try {
    // A browser with no camera would report that as a refusal.
    if (Platform.OS === 'web' && !(await CameraView.isAvailableAsync())) return 'unavailable';
    if (await isCameraAllowed()) return 'granted';
    const { granted } = await Camera.requestCameraPermissionsAsync();
    return granted ? 'granted' : 'denied';
  } catch {
    return 'unavailable';
  }
}

/** Resolves with the URI of a temporary file. */
export async function takeShot(camera: CameraView): Promise<string> {
  const { uri } = await camera.takePictureAsync({ quality: 0.95, imageType: 'jpg' });
  return uri;
}
