import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import type { FileStore } from './files.types';

const fileAt = (path: string) => new File(Paths.document, path);

async function pathsBelow(folder: string): Promise<string[]> {
  const directory = new Directory(Paths.document, folder);
  if (!directory.exists) return [];
  const paths: string[] = [];
  // The one call that reads only names, off the JavaScript thread. `list()` makes a native object
  // for each of thousands of files, and `info()` adds up their sizes.
  for (const name of await readDirectoryAsync(directory.uri)) {
    const path = `${folder}/${name}`;
    const isFolder = !name.includes('.') && new Directory(directory, name).exists;
    if (isFolder) paths.push(...(await pathsBelow(path)));
    else paths.push(path);
  }
  return paths;
}

export default {
  list: pathsBelow,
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
  link: async (path) => {
    const file = fileAt(path);
    return file.exists ? { uri: file.uri, release: () => {} } : undefined;
  },
  adopt: async (temporaryUri, path) => {
    const file = fileAt(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(temporaryUri).move(file, { overwrite: true });
  },
  dropTemporary: (uri) => {
    // For a type it doesn't know, Android's picker hands over the user's own document, not a copy.
    if (!uri.startsWith('file:')) return;
    try {
      new File(uri).delete();
    } catch {
      // It is gone already, or will go when the system clears the cache.
    }
  },
} satisfies FileStore;
