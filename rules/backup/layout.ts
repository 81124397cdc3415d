import { createView } from '@noble/ciphers/utils.js';

import BackupRefusal from './BackupRefusal';

export const MEBIBYTE = 1024 * 1024;

export const HEADER_BYTES = 44;
export const PIECE_BYTES = 262_144;
const TAG_BYTES = 16;
export const SEGMENT_BYTES = PIECE_BYTES + TAG_BYTES;
export const LENGTH_BYTES = 4;

const ENTRY_LIMITS = { manifest: 64 * MEBIBYTE, photo: 16 * MEBIBYTE };

export type EntryKind = keyof typeof ENTRY_LIMITS;

export const uint32At = (bytes: Uint8Array, offset: number) => createView(bytes).getUint32(offset);

export function uint32Bytes(value: number): Uint8Array {
  const bytes = new Uint8Array(LENGTH_BYTES);
  createView(bytes).setUint32(0, value);
  return bytes;
}

export function checkEntryLength(kind: EntryKind, length: number): void {
  if (length > ENTRY_LIMITS[kind]) throw new BackupRefusal(`${kind}TooLarge`, ENTRY_LIMITS[kind]);
}

export const fileSizeFor = (plainSize: number) =>
  HEADER_BYTES + plainSize + Math.ceil(plainSize / PIECE_BYTES) * TAG_BYTES;

export const base64LengthOf = (byteCount: number) => Math.ceil(byteCount / 3) * 4;

/** Phones skip what is not base64 and write the rest, which would be a broken photo. */
export function isPaddedBase64(text: string): boolean {
  // A pattern for the whole text would need a backtracking stack as long as the photo.
  const end = text.search(/[^A-Za-z0-9+/]/);
  return text.length % 4 === 0 && (end === -1 || ['=', '=='].includes(text.slice(end)));
}
