import type { ByteSource } from '@/types/backup';

export interface PickedFile extends ByteSource {
  name: string;
  /** Deletes the app's copy of it. The user's own file is never touched. */
  release(): Promise<void>;
}

export interface BackupPicker {
  /** Resolves with undefined if the user picks nothing. */
  pick(): Promise<PickedFile | undefined>;
}
