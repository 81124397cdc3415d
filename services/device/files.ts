import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from './files.types';

const fileAt = (path: string) => new File(Paths.document, path);

function pathsBelow(folder: string): string[] {
  const directory = new Directory(Paths.document, folder);
  if (!directory.exists) return [];
  return directory.list().flatMap((entry) => {
    const path = `${folder}/${entry.name}`;
    return entry instanceof Directory ? pathsBelow(path) : path;
  });
}

export default {
  list: async (folder) => pathsBelow(folder),
  size: async (path) => {
    const file = fileAt(path);
    return file.exists ? file.size : undefined;
  },
  readBase64: async (path) => {
    const file = fileAt(path);
    return file.exists ? file.base64() : undefined;
  },
  writeBase64: async (path, base64) => {
    const file = fileAt(path);
    file.create({ intermediates: true, overwrite: true });
    await file.write(base64, { encoding: 'base64' });
  },
  remove: async (path) => {
    const file = fileAt(path);
    if (file.exists) file.delete();
  },
} satisfies FileStore;
