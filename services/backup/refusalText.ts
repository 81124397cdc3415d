import type { TFunction } from 'i18next';

import type BackupRefusal from '@/rules/backup/BackupRefusal';
import { MEBIBYTE } from '@/rules/backup/layout';

export default function refusalText(t: TFunction, { reason, bytes }: BackupRefusal): string {
  return t(`backup.refused.${reason}`, { size: Math.ceil(bytes / MEBIBYTE) });
}
