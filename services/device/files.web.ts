import { base64 as base64Codec } from '@scure/base';
import { createStore, del, get, keys, set } from 'idb-keyval';

import type { FileStore } from './files.types';

const database = createStore('ribbonbook-files', 'files');

const blobAt = (path: string) => get<Blob>(path, database);

export default {
  list: async (folder) =>
    (await keys<string>(database)).filter((path) => path.startsWith(`${folder}/`)),
  size: async (path) => (await blobAt(path))?.size,
  readBase64: async (path) => {
    const blob = await blobAt(path);
    return blob && base64Codec.encode(new Uint8Array(await blob.arrayBuffer()));
  },
  writeBase64: async (path, base64) => {
    const bytes = new Uint8Array(base64Codec.decode(base64));
    await set(path, new Blob([bytes], { type: 'image/jpeg' }), database);
  },
  remove: (path) => del(path, database),
  link: async (path) => {
    const blob = await blobAt(path);
    if (!blob) return undefined;
    const uri = URL.createObjectURL(blob);
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
  adopt: async (temporaryUri, path) => {
    const response = await fetch(temporaryUri);
    await set(path, await response.blob(), database);
    URL.revokeObjectURL(temporaryUri);
  },
  dropTemporary: (uri) => URL.revokeObjectURL(uri),
} satisfies FileStore;
