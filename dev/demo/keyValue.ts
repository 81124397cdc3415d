import deviceValues from '@/services/device/keyValue';
import type { KeyValueStore } from '@/services/device/keyValue.types';

import { inDemo, outOfDemo } from './demoPrefix';
import fillWithSample from './fillWithSample';

const demoValues: KeyValueStore = {
  keys: async () => (await deviceValues.keys()).flatMap(outOfDemo),
  read: (key) => deviceValues.read(inDemo(key)),
  readMany: async (keys) => {
    const values = await deviceValues.readMany(keys.map(inDemo));
    return new Map(keys.map((key) => [key, values.get(inDemo(key)) ?? null]));
  },
  write: (key, value) => deviceValues.write(inDemo(key), value),
  writeMany: (entries) =>
    deviceValues.writeMany(entries.map(([key, value]) => [inDemo(key), value])),
  remove: (keys) => deviceValues.remove(keys.map(inDemo)),
};

let filling: Promise<void> | undefined;

export default {
  ...demoValues,
  // Opening the journal begins with a read.
  read: async (key) => {
    await (filling ??= fillWithSample(demoValues));
    return demoValues.read(key);
  },
} satisfies KeyValueStore;
