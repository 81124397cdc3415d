import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let holds = 0;

/** Keeps the screen on while `work` runs. A device or browser that refuses does not stop the work. */
export default async function keepAwake<Result>(work: () => Promise<Result>): Promise<Result> {
  const tag = `work-${++holds}`;
  const held = Promise.allSettled([activateKeepAwakeAsync(tag)]);
  try {
    return await work();
  } finally {
    void Promise.allSettled([held.then(() => deactivateKeepAwake(tag))]);
  }
}
