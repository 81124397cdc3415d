import type { KeyValueStore } from '@/services/device/keyValue.types';

import { faultyWrite } from './faults';

export const storedValues = new Map<string, string>();

const store = (entries: [string, string][]) =>
  entries.forEach(([key, value]) => storedValues.set(key, value));

export default {
  keys: async () => [...storedValues.keys()],
  read: async (key) => storedValues.get(key) ?? null,
  readMany: async (keys) => new Map(keys.map((key) => [key, storedValues.get(key) ?? null])),
  write: (key, value) => faultyWrite(() => store([[key, value]])),
  writeMany: (entries) =>
    faultyWrite(
      () => store(entries),
      () => store(entries.slice(0, Math.ceil(entries.length / 2))),
    ),
  remove: (keys) => faultyWrite(() => keys.forEach((key) => storedValues.delete(key))),
} satisfies KeyValueStore;
