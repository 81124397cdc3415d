import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import { cachedPicture } from './imageManipulator';

/** `view` holds the props of the running preview, through which a test plays the native side. */
export const phoneCamera = {
  isAllowed: true,
  view: undefined,
  takePictureAsync: jest.fn(async () => {
    const size = { width: 3000, height: 4000 };
    return { uri: cachedPicture(size), ...size, format: 'jpg' };
  }),
};

const permission = async () => ({
  status: phoneCamera.isAllowed ? 'granted' : 'denied',
  granted: phoneCamera.isAllowed,
  canAskAgain: phoneCamera.isAllowed,
  expires: 'never',
});

export const Camera = {
  getCameraPermissionsAsync: permission,
  requestCameraPermissionsAsync: jest.fn(permission),
};

export function CameraView({ ref, ...props }) {
  useImperativeHandle(ref, () => Object.assign(phoneCamera, { view: props }));
  return <View />;
}
