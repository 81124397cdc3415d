import { getRandomValues } from 'expo-crypto';

/** Not `getRandomBytes`, which can fall back to `Math.random` in development. */
export const secureBytes = (count: number): Uint8Array => getRandomValues(new Uint8Array(count));
