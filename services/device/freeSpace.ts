import { Paths } from 'expo-file-system';

/** In bytes. iOS gives null when it cannot tell, and then only a failed write will. */
export default function freeSpace(): number {
  return Paths.availableDiskSpace ?? Infinity;
}
