import { useRef, useState } from 'react';

import type { Shutter } from '@/services/device/camera.types';

/** Takes one shot at a time. `whenStill` resolves once none is being taken. */
export default function useShutter(onShot: (uri: string) => void) {
  const exposure = useRef<Promise<void>>(undefined);
  const [state, setState] = useState<'still' | 'shooting' | 'misfired'>('still');

  const shoot = (shutter: Shutter | null) => {
    if (!shutter || exposure.current) return;
    setState('shooting');
    exposure.current = shutter
      .takeShot()
      .then((uri) => {
        onShot(uri);
        setState('still');
      })
      .catch(() => setState('misfired'))
      .finally(() => (exposure.current = undefined));
  };

  return { state, shoot, whenStill: async () => exposure.current };
}
