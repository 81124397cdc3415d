import type { TableName } from '@/types/journal';

export type RecordKind = TableName | 'settings';

type RefusalReason =
  | 'notBackup'
  | 'newerVersion'
  | 'damaged'
  | 'manifestTooLarge'
  | 'photoTooLarge'
  | 'tooLittleSpace'
  | `invalid.${RecordKind}`;

/** Why a backup is not read or written. Each reason has its words under `backup.refused`. */
export default class BackupRefusal extends Error {
  readonly reason: RefusalReason;
  /** The limit that was passed, or the space that is lacking. */
  readonly bytes: number;

  constructor(reason: RefusalReason, bytes = 0) {
    super(reason);
    this.reason = reason;
    this.bytes = bytes;
  }
}
