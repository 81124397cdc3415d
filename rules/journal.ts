import type { Journal, JournalChange, JournalRecords, JournalTables } from '@/types/journal';
import type { Settings } from '@/types/settings';
import ShardedTable from '@/utils/ShardedTable';

import { timelineAfter, timelineOf } from './timeline';

export const startingSettings = (currency: string): Settings => ({
  currency,
  language: 'system',
  appearance: 'system',
  reminderTime: '09:00',
});

export const journalOfTables = (tables: JournalTables, settings: Settings): Journal => ({
  ...tables,
  settings,
  timeline: timelineOf(tables.gifts.all()),
});

const tableOf = <Row extends { id: string }>(rows?: readonly Row[]) =>
  new ShardedTable<Row>().changed(rows);

export const journalOf = (records: Partial<JournalRecords>, settings: Settings) =>
  journalOfTables(
    {
      people: tableOf(records.people),
      gifts: tableOf(records.gifts),
      photos: tableOf(records.photos),
      labels: tableOf(records.labels),
    },
    settings,
  );

export function applyChange(
  journal: Journal,
  { put = {}, remove = {}, settings }: JournalChange,
): Journal {
  const gifts = journal.gifts.changed(put.gifts, remove.gifts);
  const giftIds = [...new Set([...(put.gifts ?? []).map(({ id }) => id), ...(remove.gifts ?? [])])];
  return {
    people: journal.people.changed(put.people, remove.people),
    gifts,
    photos: journal.photos.changed(put.photos, remove.photos),
    labels: journal.labels.changed(put.labels, remove.labels),
    settings: settings ? { ...journal.settings, ...settings } : journal.settings,
    timeline: timelineAfter(journal.timeline, journal.gifts.pick(giftIds), gifts.pick(giftIds)),
  };
}
