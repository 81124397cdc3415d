import { JPEG_QUALITY } from '@/rules/photos';
import { palettes } from '@/theme/colors';

import type { ShrinkPicture } from './pictures.types';
import type { PictureJob, PictureOutcome } from './pictureWorker.web';

let worker: Worker | undefined;

const inWorker = (job: PictureJob) =>
  new Promise<PictureOutcome>((resolve, reject) => {
    worker ??= new Worker(new URL('./pictureWorker.web', window.location.href));
    worker.onerror = (event) => {
      event.preventDefault();
      worker = undefined;
      reject(new Error('The picture worker did not start'));
    };
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data }: MessageEvent<PictureOutcome>) => {
      port1.close();
      resolve(data);
    };
    worker.postMessage(job, [port2]);
  });

/** expo-image-manipulator would work on the main thread here, and hold up typing. */
export const shrinkPicture: ShrinkPicture = async (uri, longestSide) => {
  const backdrop = palettes.light.surface;
  const outcome = await inWorker({ uri, longestSide, quality: JPEG_QUALITY, backdrop });
  if ('failure' in outcome) throw new Error(outcome.failure);
  const { jpeg, width, height } = outcome;
  return { uri: URL.createObjectURL(jpeg), width, height };
};
