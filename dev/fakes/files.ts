import type { FileStore } from '@/services/device/files.types';

import { faultyWrite } from './faults';

/** Each file's content, as base64. */
export const storedFiles = new Map<string, string>();

export default {
  list: async (folder) => [...storedFiles.keys()].filter((path) => path.startsWith(`${folder}/`)),
  size: async (path) => {
    const base64 = storedFiles.get(path);
    return base64 === undefined
      ? undefined
      : Math.floor((base64.replace(/=+$/, '').length * 3) / 4);
  },
  readBase64: async (path) => storedFiles.get(path),
  writeBase64: (path, base64) =>
    faultyWrite(
      () => storedFiles.set(path, base64),
      () => storedFiles.set(path, base64.slice(0, 4)),
    ),
  remove: (path) => faultyWrite(() => storedFiles.delete(path)),
} satisfies FileStore;
