import type { Journal } from '@/types/journal';
import { type Day, localDayAt, shiftDay } from '@/utils/days';

const DAYS_BETWEEN_BACKUPS = 30;
const GIFTS_WORTH_A_BACKUP = 10;

export default function isBackupDue({ settings, timeline }: Journal, today: Day): boolean {
  if (settings.lastBackupAt === undefined) return timeline.length >= GIFTS_WORTH_A_BACKUP;
  return localDayAt(new Date(settings.lastBackupAt)) < shiftDay(today, -DAYS_BETWEEN_BACKUPS);
}
