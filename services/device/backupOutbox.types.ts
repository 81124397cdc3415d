import type { ByteSink, ByteSource } from '@/types/backup';

export interface OutgoingFile extends ByteSink {
  contents(): ByteSource;
  /** Opens the share sheet, or starts a download. Neither tells whether the user kept the file. */
  handOver(): Promise<void>;
}

interface PickedFolder {
  /** What it already holds. */
  names: readonly string[];
  create(name: string): Promise<ByteSink>;
}

/** Where a backup is written, and waits to leave the app. */
export interface BackupOutbox {
  handsOverBy: 'share' | 'download';
  /** Deletes the last backup. Until then it stays, as the app it went to may still be reading it. */
  empty(): Promise<void>;
  create(name: string): Promise<OutgoingFile>;
  /** Resolves with undefined if the user picks none. Browsers lack it. */
  pickFolder?(): Promise<PickedFolder | undefined>;
}
