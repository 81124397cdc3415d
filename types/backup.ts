import type { JournalRecords } from './journal';
import type { Settings } from './settings';

/** What a reader takes from a backup's manifest. Reminders are worked out afresh. */
export interface Manifest extends JournalRecords {
  exportedAt: string;
  settings: Settings;
}

export interface ByteSource {
  size: number;
  /** Gives fewer bytes than asked for only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface ByteSink {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
  /** Deletes what was written. */
  discard(): Promise<void>;
}

/** How a screen follows a long piece of work, and stops it. */
export interface TaskWatch {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}
