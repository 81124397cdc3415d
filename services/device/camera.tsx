import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPreviewProps, DeviceCamera } from './camera.types';

function Preview({ ref, facing, flash, onReady, onFailure }: CameraPreviewProps) {
  const view = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    takeShot: async () => {
      const shot = await view.current?.takePictureAsync();
      if (!shot) throw new Error('The camera has closed');
      return shot.uri;
    },
  }));
  return (
    <CameraView
      ref={view}
      facing={facing}
      flash={flash}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={() => onFailure('unavailable')}
      style={StyleSheet.absoluteFill}
    />
  );
}

const camera: DeviceCamera = {
  hasFlash: true,
  isAllowed: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestAccess: () =>
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => (granted ? 'granted' : 'denied'),
      () => 'unavailable',
    ),
  Preview,
};

export default camera;
