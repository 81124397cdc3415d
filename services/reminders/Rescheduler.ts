import { hasFired, recentlyFired, subjectOf } from '@/rules/reminders/reminderRecords';
import { type DueReminder, soonestReminders, sourceOf } from '@/rules/reminders/soonestReminders';
import { newId } from '@/services/device/ids';
import reminderScheduler from '@/services/device/reminderScheduler';
import type { ReminderNotice } from '@/services/device/reminderScheduler.types';
import { i18n } from '@/services/languageService';
import type { Journal } from '@/types/journal';
import type { ReminderPermission, ReminderRecord } from '@/types/reminder';
import { localInstantOn } from '@/utils/days';

import reminderContent from './reminderContent';
import { readReminderRecords, writeReminderRecords } from './reminderStorage';

interface WantedReminder {
  record: ReminderRecord;
  notice: ReminderNotice;
  /** Changes whenever the scheduler has to be told again. */
  version: string;
}

/** A reminder keeps its id for as long as it keeps its subject and its time. */
function recordFor(
  { item, fireDay }: DueReminder,
  time: string,
  waiting: readonly ReminderRecord[],
): ReminderRecord {
  const source = sourceOf(item);
  const fireAt = localInstantOn(fireDay, time).toISOString();
  const { id, osNotificationId } = waiting.find(
    (record) => record.fireAt === fireAt && subjectOf(record) === subjectOf(source),
  ) ?? { id: newId(), osNotificationId: '' };
  return { id, ...source, fireAt, osNotificationId, fireDay };
}

/**
 * Keeps the system's notifications in step with the journal for one run of the app. Its first
 * pass hands over every reminder again, under the id it had, since closing a page or
 * force-stopping an Android app drops them unseen. Later passes touch only what differs.
 */
export default class Rescheduler {
  private stored?: readonly ReminderRecord[];
  private readonly toldVersions = new Map<string, string>();

  /** Resolves with the number of reminders to come. Passes must not overlap. */
  async reschedule(journal: Journal, permission: ReminderPermission): Promise<number> {
    const records = this.stored ?? (await this.load());
    const now = new Date();
    const waiting = records.filter((record) => !hasFired(record, now));
    const channelName = i18n.t('reminders.title');
    const wanted = soonestReminders(journal, records, now).map((due): WantedReminder => {
      const record = recordFor(due, journal.settings.reminderTime, waiting);
      const notice = { id: record.id, channelName, ...reminderContent(due, journal.people) };
      return { record, notice, version: JSON.stringify([notice, permission]) };
    });

    // A failure here ends the pass, so that no reminder is pending beside its replacement.
    const wantedIds = new Set(wanted.map(({ record }) => record.id));
    await this.cancel(waiting.filter(({ id }) => !wantedIds.has(id)));

    const next = [...recentlyFired(records, now), ...wanted.map(({ record }) => record)];
    const untold = wanted.filter(
      ({ record, version }) => this.toldVersions.get(record.id) !== version,
    );
    // Stored first: if the app is killed now, the system holds nothing that no record names.
    await this.store(next, permission === 'granted' ? untold : []);
    await this.store(next, await this.schedule(untold));
    return wanted.length;
  }

  private async load(): Promise<readonly ReminderRecord[]> {
    const records = await readReminderRecords();
    // If the records were lost, the system may still hold their notifications.
    if (records.length === 0) await reminderScheduler.cancelAll();
    return (this.stored = records);
  }

  private async store(records: ReminderRecord[], taken: WantedReminder[]): Promise<void> {
    const takenIds = new Set(taken.map(({ record }) => record.id));
    const next = records.map((record) =>
      takenIds.has(record.id) ? { ...record, osNotificationId: record.id } : record,
    );
    if (JSON.stringify(next) === JSON.stringify(this.stored)) return;
    await writeReminderRecords(next);
    this.stored = next;
  }

  private async cancel(records: ReminderRecord[]): Promise<void> {
    for (const { id } of records) {
      this.toldVersions.delete(id);
      await reminderScheduler.cancel(id);
    }
  }

  /** Resolves with those that the system took. One that fails is tried again by the next pass. */
  private async schedule(reminders: WantedReminder[]): Promise<WantedReminder[]> {
    const taken: WantedReminder[] = [];
    await Promise.allSettled(
      reminders.map(async (reminder) => {
        const { record, notice, version } = reminder;
        const result = await reminderScheduler.schedule(notice, new Date(record.fireAt));
        this.toldVersions.set(record.id, version);
        if (result === 'scheduled') taken.push(reminder);
      }),
    );
    return taken;
  }
}
