import type { PictureSize } from '@/rules/photos';

export interface PictureJob {
  uri: string;
  longestSide: number;
  quality: number;
  /** The colour that transparent parts take. */
  backdrop: string;
}

export type PictureOutcome = (PictureSize & { jpeg: Blob }) | { failure: string };

async function redraw({ uri, longestSide, quality, backdrop }: PictureJob) {
  const response = await fetch(uri);
  // Decoding turns the picture upright, and a canvas holds no EXIF.
  const bitmap = await createImageBitmap(await response.blob());
  try {
    const scale = Math.min(1, longestSide / Math.max(bitmap.width, bitmap.height));
    const width = Math.max(1, Math.round(bitmap.width * scale));
    const height = Math.max(1, Math.round(bitmap.height * scale));
    const canvas = new OffscreenCanvas(width, height);
    const pen = canvas.getContext('2d');
    if (!pen) throw new Error('The browser gave no canvas');
    pen.fillStyle = backdrop;
    pen.fillRect(0, 0, width, height);
    pen.imageSmoothingQuality = 'high';
    pen.drawImage(bitmap, 0, 0, width, height);
    return { jpeg: await canvas.convertToBlob({ type: 'image/jpeg', quality }), width, height };
  } finally {
    bitmap.close();
  }
}

self.onmessage = async ({ data, ports }: MessageEvent<PictureJob>) => {
  const outcome: PictureOutcome = await redraw(data).catch((error: unknown) => ({
    failure: String(error),
  }));
  ports[0]?.postMessage(outcome);
};
