import { statSync } from 'node:fs';
import { open } from 'node:fs/promises';

import type { ByteSource } from '@/types/backup';

export default function sourceOfPath(filePath: string): ByteSource {
  return {
    size: statSync(filePath).size,
    read: async (offset, length) => {
      const file = await open(filePath);
      const { buffer, bytesRead } = await file
        .read(new Uint8Array(length), 0, length, offset)
        .finally(() => file.close());
      return buffer.subarray(0, bytesRead);
    },
  };
}
