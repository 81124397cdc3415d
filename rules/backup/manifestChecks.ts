import { z } from 'zod';

import { journalOf } from '@/rules/journal';
import { tableWithBrokenReference } from '@/rules/references';
import type { Manifest } from '@/types/backup';
import { instantSchema } from '@/types/fields';
import { giftSchema } from '@/types/gift';
import { TABLE_NAMES, type TableName } from '@/types/journal';
import { labelSchema } from '@/types/label';
import { personSchema } from '@/types/person';
import { photoSchema } from '@/types/photo';
import { settingsSchema } from '@/types/settings';
import { isPickableDay } from '@/utils/days';

import BackupRefusal, { type RecordKind } from './BackupRefusal';

/** The journal compares times as text, which holds only for UTC with a four-digit year. */
const utcInstantSchema = instantSchema
  .transform((text) => new Date(text).toISOString())
  .refine((text) => /^\d/.test(text));

const timestamps = { createdAt: utcInstantSchema, updatedAt: utcInstantSchema };

const RECORD_SCHEMAS = {
  people: personSchema.safeExtend(timestamps),
  gifts: giftSchema.safeExtend(timestamps),
  photos: photoSchema.safeExtend({ createdAt: utcInstantSchema }),
  labels: labelSchema,
  settings: settingsSchema,
};

export type RecordOf<Kind extends RecordKind> = z.infer<(typeof RECORD_SCHEMAS)[Kind]>;

const rows = z.array(z.unknown());

const outlineSchema = z.object({
  exportedAt: utcInstantSchema.refine((text) => isPickableDay(text.slice(0, 10))),
  people: rows,
  gifts: rows,
  photos: rows,
  labels: rows,
  settings: z.unknown(),
});

export function checkedOutline(manifest: unknown) {
  const { data } = outlineSchema.safeParse(manifest);
  if (!data) throw new BackupRefusal('damaged');
  return data;
}

const withoutNulls = (record: unknown) =>
  typeof record === 'object' && record !== null
    ? Object.fromEntries(Object.entries(record).filter(([, value]) => value !== null))
    : record;

export function checkedRecord<Kind extends RecordKind>(kind: Kind, record: unknown) {
  const { data } = RECORD_SCHEMAS[kind].safeParse(withoutNulls(record));
  if (!data) throw new BackupRefusal(`invalid.${kind}`);
  return data as RecordOf<Kind>;
}

const hasRepeat = (ids: readonly string[]) => ids.length > 1 && new Set(ids).size < ids.length;

function tableWithRepeatedId(manifest: Manifest): TableName | undefined {
  const seen = new Set<string>();
  for (const name of TABLE_NAMES) {
    const expected = seen.size + manifest[name].length;
    manifest[name].forEach(({ id }) => seen.add(id.toLowerCase()));
    if (seen.size < expected) return name;
  }
  if (manifest.people.some(({ labelIds }) => hasRepeat(labelIds))) return 'people';
  if (manifest.gifts.some(({ photoIds }) => hasRepeat(photoIds))) return 'gifts';
  return undefined;
}

export function checkIds(manifest: Manifest): void {
  const table =
    tableWithRepeatedId(manifest) ??
    tableWithBrokenReference(journalOf(manifest, manifest.settings), manifest);
  if (table) throw new BackupRefusal(`invalid.${table}`);
}
