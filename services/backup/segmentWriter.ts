import { gcm } from '@noble/ciphers/aes.js';

import { segmentNonce } from '@/rules/backup/header';
import { PIECE_BYTES } from '@/rules/backup/layout';

/** Takes plaintext of any length, and hands on encrypted segments. It holds one piece at a time. */
export default function segmentWriter(
  header: Uint8Array,
  key: Uint8Array,
  emit: (segment: Uint8Array) => Promise<void>,
) {
  const piece = new Uint8Array(PIECE_BYTES);
  let filled = 0;
  let index = 0;

  function seal(isLast: boolean): Promise<void> {
    const nonce = segmentNonce(header, index++, isLast);
    const segment = gcm(key, nonce, header).encrypt(piece.subarray(0, filled));
    filled = 0;
    return emit(segment);
  }

  async function write(bytes: Uint8Array): Promise<void> {
    for (let taken = 0; taken < bytes.length;) {
      // A full piece waits for more bytes, as until then it may be the last.
      if (filled === PIECE_BYTES) await seal(false);
      const part = bytes.subarray(taken, taken + PIECE_BYTES - filled);
      piece.set(part, filled);
      filled += part.length;
      taken += part.length;
    }
  }

  return { write, end: () => seal(true) };
}
