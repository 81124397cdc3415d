import keyValue from '@/services/device/keyValue';
import {
  type ReminderRecord,
  reminderRecordSchema,
  type ScheduledReminder,
  scheduledReminderSchema,
} from '@/types/reminder';

/** Outside the journal's commit, so that rescheduling never waits for a save, or a save for it. */
const RECORDS_KEY = 'reminders/scheduled';

export async function readReminderRecords(): Promise<ReminderRecord[]> {
  const text = await keyValue.read(RECORDS_KEY);
  try {
    return reminderRecordSchema.array().parse(JSON.parse(text ?? '[]'));
  } catch {
    // Damaged records are worked out again from the journal.
    return [];
  }
}

export const writeReminderRecords = (records: readonly ReminderRecord[]) =>
  keyValue.write(RECORDS_KEY, JSON.stringify(records));

/** The reminders still to come, as a backup holds them. */
export async function readScheduledReminders(): Promise<ScheduledReminder[]> {
  const records = await readReminderRecords();
  return records
    .filter(({ fireAt }) => Date.parse(fireAt) > Date.now())
    .map((record) => scheduledReminderSchema.parse(record));
}
