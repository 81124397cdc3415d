import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from './keyValue.types';

// async-storage refuses an empty list of keys or entries.
export default {
  keys: () => AsyncStorage.getAllKeys(),
  read: (key) => AsyncStorage.getItem(key),
  readMany: async (keys) => new Map(keys.length > 0 ? await AsyncStorage.multiGet(keys) : []),
  write: (key, value) => AsyncStorage.setItem(key, value),
  writeMany: async (entries) => (entries.length > 0 ? AsyncStorage.multiSet(entries) : undefined),
  remove: async (keys) => (keys.length > 0 ? AsyncStorage.multiRemove(keys) : undefined),
} satisfies KeyValueStore;
