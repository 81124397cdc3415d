import type { FileStore } from '@/services/device/files.types';

import { faultyWrite } from './faults';

/** Each file's content, as base64. */
export const storedFiles = new Map<string, string>();

/** What lies in the cache, by URI. */
export const temporaryFiles = new Map<string, string>();

const LINK_PREFIX = 'stored:';

export const contentAt = (uri: string) =>
  temporaryFiles.get(uri) ?? storedFiles.get(uri.replace(LINK_PREFIX, ''));

const writeBase64 = (path: string, base64: string) =>
  faultyWrite(
    () => storedFiles.set(path, base64),
    () => storedFiles.set(path, base64.slice(0, 4)),
  );

export default {
  list: async (folder) => [...storedFiles.keys()].filter((path) => path.startsWith(`${folder}/`)),
  size: async (path) => {
    const base64 = storedFiles.get(path);
    return base64 === undefined
      ? undefined
      : Math.floor((base64.replace(/=+$/, '').length * 3) / 4);
  },
  readBase64: async (path) => storedFiles.get(path),
  writeBase64,
  remove: (path) => faultyWrite(() => storedFiles.delete(path)),
  link: async (path) =>
    storedFiles.has(path) ? { uri: LINK_PREFIX + path, release: () => {} } : undefined,
  adopt: async (temporaryUri, path) => {
    const base64 = temporaryFiles.get(temporaryUri);
    if (base64 === undefined) throw new Error(`There is no file at ${temporaryUri}`);
    await writeBase64(path, base64);
    temporaryFiles.delete(temporaryUri);
  },
  dropTemporary: (uri) => void temporaryFiles.delete(uri),
} satisfies FileStore;
