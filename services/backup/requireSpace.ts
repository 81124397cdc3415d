import BackupRefusal from '@/rules/backup/BackupRefusal';
import freeSpace from '@/services/device/freeSpace';

/** Refuses at once what would otherwise fail after minutes of work. */
export default function requireSpace(bytes: number): void {
  const lacking = bytes - freeSpace();
  if (lacking > 0) throw new BackupRefusal('tooLittleSpace', lacking);
}
