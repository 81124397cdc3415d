import type { BackupOutbox } from './backupOutbox.types';
import sourceOfBlob from './sourceOfBlob';

let downloadUrl: string | undefined;

/** A blob that the browser had no room for fails only when it is read, and does not say why. */
async function storedBlob(parts: BlobPart[]): Promise<Blob> {
  const blob = new Blob(parts, { type: 'application/octet-stream' });
  try {
    await blob.slice(-1).arrayBuffer();
  } catch (cause) {
    throw new Error('The browser is out of space', { cause });
  }
  return blob;
}

const backupOutbox: BackupOutbox = {
  handsOverBy: 'download',
  empty: async () => {
    if (downloadUrl) URL.revokeObjectURL(downloadUrl);
    downloadUrl = undefined;
  },
  create: async (name) => {
    // The browser keeps blobs outside the page's heap, and can move them to disk.
    let parts: Blob[] = [];
    let whole = new Blob();
    return {
      write: async (bytes) => void parts.push(await storedBlob([bytes.slice()])),
      close: async () => {
        whole = await storedBlob(parts);
      },
      discard: async () => {
        parts = [];
      },
      contents: () => sourceOfBlob(whole),
      handOver: async () => {
        downloadUrl ??= URL.createObjectURL(whole);
        Object.assign(document.createElement('a'), { href: downloadUrl, download: name }).click();
      },
    };
  },
};

export default backupOutbox;
