import { MAX_REMINDER_DAYS } from '@/types/gift';
import type { ReminderRecord } from '@/types/reminder';
import { localDayAt, shiftDay } from '@/utils/days';

/** The longest lead time, and the two days by which time zones can differ. */
const DAYS_REMEMBERED = MAX_REMINDER_DAYS + 2;

export type ReminderSource = Pick<ReminderRecord, 'sourceType' | 'sourceId'>;

/** What a reminder is about. Thank-yous share a notification, so only their day tells them apart. */
export const subjectOf = ({ sourceType, sourceId }: ReminderSource) =>
  sourceType === 'thankYou' ? sourceType : `${sourceType} ${sourceId}`;

/** No system says what it has shown, so a reminder that it held at its time counts as fired. */
export const hasFired = ({ osNotificationId, fireAt }: ReminderRecord, now: Date) =>
  osNotificationId !== '' && Date.parse(fireAt) <= now.getTime();

/** The fired reminders that an edit, a later time or a new time zone could still repeat. */
export function recentlyFired(records: readonly ReminderRecord[], now: Date): ReminderRecord[] {
  const oldest = shiftDay(localDayAt(now), -DAYS_REMEMBERED);
  return records.filter((record) => hasFired(record, now) && record.fireDay >= oldest);
}
