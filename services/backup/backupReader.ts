import BackupRefusal from '@/rules/backup/BackupRefusal';
import { checkIsOurs, isSoundHeader, saltIn } from '@/rules/backup/header';
import {
  checkEntryLength,
  type EntryKind,
  HEADER_BYTES,
  isPaddedBase64,
  LENGTH_BYTES,
  uint32At,
} from '@/rules/backup/layout';
import type { ByteSource, Manifest, TaskWatch } from '@/types/backup';
import untilAborted from '@/utils/untilAborted';

import backupKeyFrom from './backupKeyFrom';
import checkManifest from './checkManifest';
import segmentReader from './segmentReader';

interface BackupKeeper {
  /** Gets the manifest as the file has it, with whatever this version does not read. */
  keepManifest?(asWritten: unknown): Promise<void>;
  keepPhoto(photoId: string, base64: string): Promise<void>;
}

function orDamaged<Result>(decode: () => Result): Result {
  try {
    return decode();
  } catch {
    throw new BackupRefusal('damaged');
  }
}

const parsedJson = (text: string) => orDamaged((): unknown => JSON.parse(text));

/** Needs no password. */
export async function readBackupHeader(source: ByteSource): Promise<Uint8Array> {
  const header = await source.read(0, HEADER_BYTES);
  checkIsOurs(header);
  return header;
}

/**
 * Reads a whole backup, handing its photos to `keepPhoto` one at a time. The file is known to be
 * sound only once this resolves: if it rejects, whatever was kept must be thrown away.
 */
export async function readBackup(
  source: ByteSource,
  password: string,
  { keepManifest, keepPhoto }: BackupKeeper,
  watch: TaskWatch = {},
): Promise<{ manifest: Manifest; missingPhotos: number }> {
  const header = await readBackupHeader(source);
  if (!isSoundHeader(header)) throw new BackupRefusal('damaged');
  const key = await untilAborted(backupKeyFrom(password, saltIn(header)), watch.signal);
  const plaintext = segmentReader(source, header, key, watch);
  const utf8 = new TextDecoder('utf-8', { fatal: true });

  async function nextEntry(kind: EntryKind): Promise<string> {
    const length = uint32At(await plaintext.read(LENGTH_BYTES), 0);
    checkEntryLength(kind, length);
    const bytes = await plaintext.read(length);
    return orDamaged(() => utf8.decode(bytes));
  }

  // A function of its own, so that the unchecked copy is not held while the photos stream.
  async function nextManifest(): Promise<Manifest> {
    const asWritten = await nextEntry('manifest').then(parsedJson);
    const checked = await checkManifest(asWritten);
    await keepManifest?.(asWritten);
    return checked;
  }

  const manifest = await nextManifest();
  let missingPhotos = 0;
  for (const { id } of manifest.photos) {
    const base64 = await nextEntry('photo');
    if (!isPaddedBase64(base64)) throw new BackupRefusal('damaged');
    if (base64 === '') missingPhotos += 1;
    else await keepPhoto(id, base64);
  }
  if (!plaintext.isAtEnd()) throw new BackupRefusal('damaged');
  watch.signal?.throwIfAborted();
  return { manifest, missingPhotos };
}
