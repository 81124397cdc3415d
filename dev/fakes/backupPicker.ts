import type { BackupPicker } from '@/services/device/backupPicker.types';
import type { ByteSource } from '@/types/backup';

export const sourceOfBytes = (bytes: Uint8Array): ByteSource => ({
  size: bytes.length,
  read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
});

/** The file that the user picks next, if any, and how many picked files are yet to be released. */
export const fakePicker: { next?: Uint8Array; held: number } = { held: 0 };

export default {
  pick: async () => {
    if (!fakePicker.next) return undefined;
    fakePicker.held += 1;
    return {
      ...sourceOfBytes(fakePicker.next),
      name: 'picked.ribbonbook',
      release: async () => void (fakePicker.held -= 1),
    };
  },
} satisfies BackupPicker;
