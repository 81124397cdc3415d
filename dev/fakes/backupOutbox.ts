import { concatBytes } from '@noble/ciphers/utils.js';

import type { BackupOutbox } from '@/services/device/backupOutbox.types';
import type { ByteSink } from '@/types/backup';

import { sourceOfBytes } from './backupPicker';
import { faultyWrite } from './faults';

type MemoryFolder = Map<string, Uint8Array[]>;

/** Each file by its name, as the pieces that were written to it. */
export const outboxFiles: MemoryFolder = new Map();
export const pickedFolderFiles: MemoryFolder = new Map();

function sinkInto(folder: MemoryFolder, name: string): ByteSink {
  const pieces: Uint8Array[] = [];
  folder.set(name, pieces);
  return {
    write: (bytes) => faultyWrite(() => pieces.push(bytes.slice())),
    close: () => faultyWrite(() => {}),
    discard: async () => void folder.delete(name),
  };
}

export default {
  handsOverBy: 'share',
  empty: async () => outboxFiles.clear(),
  create: async (name) => ({
    ...sinkInto(outboxFiles, name),
    contents: () => sourceOfBytes(concatBytes(...(outboxFiles.get(name) ?? []))),
    handOver: async () => {},
  }),
  pickFolder: async () => ({
    names: [...pickedFolderFiles.keys()],
    create: async (name) => sinkInto(pickedFolderFiles, name),
  }),
} satisfies BackupOutbox;
