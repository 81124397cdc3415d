import { useEffect, useState } from 'react';

import camera from '@/services/device/camera';
import type { CameraAccess, CameraFailure } from '@/services/device/camera.types';

import useOnForeground from './useOnForeground';

/** Asks for the camera. `access` is undefined until the user has answered. */
export default function useCameraAccess() {
  const [access, setAccess] = useState<CameraAccess>();

  useEffect(() => {
    if (!access) void camera.requestAccess().then(setAccess);
  }, [access]);
  // Only looks, since asking brings the app to the foreground again on Android.
  useOnForeground(async () => {
    if (access === 'denied' && (await camera.isAllowed())) setAccess('granted');
  });

  return {
    access,
    askAgain: () => setAccess(undefined),
    reportFailure: (failure: CameraFailure) => setAccess(failure),
  };
}
