import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderRouter } from 'expo-router/testing-library';

import { storeEntriesOf } from '@/dev/sample/storeEntries';

/**
 * Starts the real app at a route, on a store that holds `journal` or on a fresh install. The router
 * turns fake timers on. The store opens after the first render, so begin with a `findBy` query.
 */
export default async function renderApp({ url = '/', journal = undefined } = {}) {
  await AsyncStorage.clear();
  if (journal) await AsyncStorage.multiSet(storeEntriesOf(journal));
  return renderRouter('./app', { initialUrl: url });
}
