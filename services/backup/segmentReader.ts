import { gcm } from '@noble/ciphers/aes.js';

import BackupRefusal from '@/rules/backup/BackupRefusal';
import { segmentNonce } from '@/rules/backup/header';
import { HEADER_BYTES, SEGMENT_BYTES } from '@/rules/backup/layout';
import type { ByteSource, TaskWatch } from '@/types/backup';

/** Gives a file's plaintext in order, and no byte of it before its segment's tag has passed. */
export default function segmentReader(
  source: ByteSource,
  header: Uint8Array,
  key: Uint8Array,
  { signal, onProgress }: TaskWatch,
) {
  let unread: Uint8Array = new Uint8Array();
  let offset = HEADER_BYTES;
  let index = 0;

  async function nextPiece(): Promise<Uint8Array> {
    signal?.throwIfAborted();
    const length = Math.min(SEGMENT_BYTES, source.size - offset);
    const segment = await source.read(offset, length);
    offset += length;
    onProgress?.(offset / source.size);
    const nonce = segmentNonce(header, index++, offset === source.size);
    try {
      return gcm(key, nonce, header).decrypt(segment);
    } catch {
      throw new BackupRefusal('damaged');
    }
  }

  async function read(length: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(length);
    for (let filled = 0; filled < length;) {
      if (unread.length === 0) unread = await nextPiece();
      const part = unread.subarray(0, length - filled);
      bytes.set(part, filled);
      filled += part.length;
      unread = unread.subarray(part.length);
    }
    return bytes;
  }

  return { read, isAtEnd: () => unread.length === 0 && offset === source.size };
}
