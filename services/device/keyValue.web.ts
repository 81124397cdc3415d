import { createStore, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { KeyValueStore } from './keyValue.types';

const database = createStore('ribbonbook', 'values');

export default {
  keys: () => keys<string>(database),
  read: async (key) => (await get<string>(key, database)) ?? null,
  readMany: async (wanted) => {
    const values = await getMany<string | undefined>(wanted, database);
    return new Map(wanted.map((key, index) => [key, values[index] ?? null]));
  },
  write: (key, value) => set(key, value, database),
  writeMany: (entries) => setMany(entries, database),
  remove: (unwanted) => delMany(unwanted, database),
} satisfies KeyValueStore;
