import { concatBytes, equalBytes } from '@noble/ciphers/utils.js';

import BackupRefusal from './BackupRefusal';
import { HEADER_BYTES, uint32At, uint32Bytes } from './layout';

const MAGIC = Uint8Array.from('RIBBONBK', (letter) => letter.charCodeAt(0));
const VERSION = 1;

export const SALT_BYTES = 16;
export const NONCE_BYTES = 12;
export const ITERATIONS = 310_000;

const VERSION_AT = 8;
const SALT_AT = 12;
const NONCE_AT = 28;
const ITERATIONS_AT = 40;

export const headerWith = (salt: Uint8Array, nonce: Uint8Array): Uint8Array =>
  concatBytes(MAGIC, uint32Bytes(VERSION), salt, nonce, uint32Bytes(ITERATIONS));

export const saltIn = (header: Uint8Array) => header.subarray(SALT_AT, SALT_AT + SALT_BYTES);

/** Refuses what no password could open, so that none is asked for. */
export function checkIsOurs(header: Uint8Array): void {
  if (header.length < HEADER_BYTES || !equalBytes(header.subarray(0, MAGIC.length), MAGIC)) {
    throw new BackupRefusal('notBackup');
  }
  if (uint32At(header, VERSION_AT) > VERSION) throw new BackupRefusal('newerVersion');
}

export const isSoundHeader = (header: Uint8Array) =>
  uint32At(header, VERSION_AT) === VERSION && uint32At(header, ITERATIONS_AT) === ITERATIONS;

/** Ties a segment to its place, and the last one to the end of the file. */
export function segmentNonce(header: Uint8Array, index: number, isLast: boolean): Uint8Array {
  const mask = concatBytes(new Uint8Array(7), uint32Bytes(index), Uint8Array.of(isLast ? 1 : 0));
  return mask.map((byte, at) => byte ^ (header[NONCE_AT + at] ?? 0));
}
