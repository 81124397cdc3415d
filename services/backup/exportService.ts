import { nextTick } from '@noble/hashes/utils.js';

import { backupNameOn, nameNotAmong } from '@/rules/backup/fileNames';
import { headerWith, NONCE_BYTES } from '@/rules/backup/header';
import {
  base64LengthOf,
  checkEntryLength,
  fileSizeFor,
  LENGTH_BYTES,
  MEBIBYTE,
  uint32Bytes,
} from '@/rules/backup/layout';
import backupOutbox from '@/services/device/backupOutbox';
import type { OutgoingFile } from '@/services/device/backupOutbox.types';
import files from '@/services/device/files';
import { secureBytes } from '@/services/device/randomness';
import type { Manifest, TaskWatch } from '@/types/backup';
import type { Photo } from '@/types/photo';
import type { ScheduledReminder } from '@/types/reminder';
import { localDayAt } from '@/utils/days';
import untilAborted from '@/utils/untilAborted';

import checkManifest from './checkManifest';
import type { SaltedKey } from './exportKeys';
import fillWhole from './fillWhole';
import requireSpace from './requireSpace';
import segmentWriter from './segmentWriter';

/** Asking a phone for a file's size holds up the screen, if only briefly. */
const SIZES_PER_SLICE = 100;

export interface FinishedBackup {
  name: string;
  exportedAt: string;
  missingPhotos: number;
  file: OutgoingFile;
}

async function sizeOfEntries(photos: readonly Photo[]): Promise<number> {
  let size = 0;
  for (const [index, { filePath }] of photos.entries()) {
    const length = base64LengthOf((await files.size(filePath)) ?? 0);
    checkEntryLength('photo', length);
    size += LENGTH_BYTES + length;
    if ((index + 1) % SIZES_PER_SLICE === 0) await nextTick();
  }
  return size;
}

/** Writes a backup into the outbox, one photo at a time. It refuses whatever a reader would. */
export async function writeBackup(
  manifest: Manifest & { reminders: readonly ScheduledReminder[] },
  saltedKey: Promise<SaltedKey>,
  watch: TaskWatch = {},
): Promise<FinishedBackup> {
  const { exportedAt, photos } = manifest;
  const utf8 = new TextEncoder();
  await checkManifest(manifest);
  const json = utf8.encode(JSON.stringify(manifest));
  checkEntryLength('manifest', json.length);
  const size = fileSizeFor(LENGTH_BYTES + json.length + (await sizeOfEntries(photos)));
  await backupOutbox.empty();
  requireSpace(size);

  const { salt, key } = await untilAborted(saltedKey, watch.signal);
  // A key can serve a second attempt, so the nonce belongs to the file and not to the key.
  const header = headerWith(salt, secureBytes(NONCE_BYTES));
  const name = backupNameOn(localDayAt(new Date(exportedAt)));
  const file = await backupOutbox.create(name);
  let missingPhotos = 0;

  await fillWhole(file, size, watch, async (write) => {
    const plaintext = segmentWriter(header, key, write);
    const writeEntry = async (bytes: Uint8Array) => {
      await plaintext.write(uint32Bytes(bytes.length));
      await plaintext.write(bytes);
    };
    await write(header);
    await writeEntry(json);
    for (const { filePath } of photos) {
      // Only the bytes are held while they are written, so the text is collected at once.
      const entry = await files.readBase64(filePath).then((base64) => utf8.encode(base64 ?? ''));
      if (entry.length === 0) missingPhotos += 1;
      await writeEntry(entry);
    }
    await plaintext.end();
  });
  return { name, exportedAt, missingPhotos, file };
}

/** Copies a backup into a folder that the user picks. Resolves with false if they pick none. */
export async function copyToFolder({ name, file }: FinishedBackup, watch: TaskWatch = {}) {
  const folder = await backupOutbox.pickFolder?.();
  if (!folder) return false;
  const source = file.contents();
  const copy = await folder.create(nameNotAmong(folder.names, name));
  await fillWhole(copy, source.size, watch, async (write) => {
    for (let offset = 0; offset < source.size; offset += MEBIBYTE) {
      await write(await source.read(offset, MEBIBYTE));
    }
  });
  return true;
}
