import { useEffect, useState } from 'react';

import { type CameraAccess, isCameraAllowed, requestCameraAccess } from '@/services/device/camera';

import useOnForeground from './useOnForeground';

/** Asks for the camera. `access` is undefined until the user has answered. */
export default function useCameraAccess() {
  const [access, setAccess] = useState<CameraAccess>();

  useEffect(() => {
    if (!access) void requestCameraAccess().then(setAccess);
  }, [access]);
  // Only looks, since asking brings the app to the foreground again on Android.
  useOnForeground(async () => {
    if (access === 'denied' && (await isCameraAllowed())) setAccess('granted');
  });

  return {
    access,
    askAgain: () => setAccess(undefined),
    reportFailure: () => setAccess('unavailable'),
  };
}
