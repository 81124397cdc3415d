import type { IncomingPicture, PhotoLibrary } from '@/services/device/photoLibrary.types';

/** What the user picks the next time the library opens. */
export const nextChoice: IncomingPicture[] = [];

export default {
  handsOverLate: true,
  choose: async (_room, beforeLeavingApp) => {
    await beforeLeavingApp();
    return nextChoice.splice(0);
  },
  recoverChoice: async () => nextChoice.splice(0),
} satisfies PhotoLibrary;
