import { type File, type FileHandle, FileMode } from 'expo-file-system';

import type { ByteSink, ByteSource } from '@/types/backup';

export function sourceOfFile(file: File): ByteSource {
  // The size of a file that the system has cleared from the cache reads as 0.
  if (!file.exists) throw new Error('The file is gone');
  return {
    size: file.size,
    read: async (offset, length) => {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return await handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}

/** `file` must be new and empty. It is opened by the first write, so that failing to is a failed write. */
export function sinkIntoFile(file: File): ByteSink {
  let handle: FileHandle | undefined;
  return {
    write: async (bytes) => (handle ??= file.open(FileMode.WriteOnly)).writeBytes(bytes),
    close: async () => handle?.close(),
    discard: async () => {
      try {
        handle?.close();
      } finally {
        file.delete();
      }
    },
  };
}
