import type { Day } from '@/utils/days';
import type ShardedTable from '@/utils/ShardedTable';

import type { Gift } from './gift';
import type { Label } from './label';
import type { Person } from './person';
import type { Photo } from './photo';
import type { Settings } from './settings';

export const TABLE_NAMES = ['people', 'gifts', 'photos', 'labels'] as const;

export type TableName = (typeof TABLE_NAMES)[number];

interface RecordIn {
  people: Person;
  gifts: Gift;
  photos: Photo;
  labels: Label;
}

export type JournalRecords = { [Name in TableName]: readonly RecordIn[Name][] };

export type JournalTables = { readonly [Name in TableName]: ShardedTable<RecordIn[Name]> };

/** One unchanging view of everything. The parts that an edit leaves alone keep their identity. */
export interface Journal extends JournalTables {
  readonly settings: Settings;
  /** Every gift: newest day first, and within a day, newest entry first. */
  readonly timeline: readonly Gift[];
}

/** What a rule asks the store to commit, whole or not at all. */
export interface JournalChange {
  put?: Partial<JournalRecords>;
  remove?: Partial<Record<TableName, readonly string[]>>;
  settings?: Partial<Settings>;
}

/** The clock and the source of ids, handed to rules so that they stay pure. */
export interface EditContext {
  now: string;
  today: Day;
  newId: () => string;
}
