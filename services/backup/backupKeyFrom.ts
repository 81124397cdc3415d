import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';

import { ITERATIONS } from '@/rules/backup/header';

/** Each pause can cost a frame, so slices are as long as typing allows. */
const SLICE_MS = 30;

export default function backupKeyFrom(password: string, salt: Uint8Array): Promise<Uint8Array> {
  return pbkdf2Async(sha256, password, salt, { c: ITERATIONS, dkLen: 32, asyncTick: SLICE_MS });
}
