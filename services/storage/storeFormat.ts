import { z } from 'zod';

import { journalOfTables } from '@/rules/journal';
import { idSchema } from '@/types/fields';
import { type Journal, type JournalRecords, TABLE_NAMES } from '@/types/journal';
import { type Settings, settingsSchema } from '@/types/settings';
import ShardedTable, { SHARD_COUNT } from '@/utils/ShardedTable';

const STORE_VERSION = 1;

export const ROOT_KEY = 'journal';

/** Android writes a row of over 2 MB without complaint, and then cannot read it back. */
const MAX_SHARD_BYTES = 1_900_000;

const rootSchema = z.object({
  version: z.literal(STORE_VERSION),
  storeId: idSchema,
  settings: settingsSchema,
  /** For each shard, the tag of the commit that wrote it and its length; null while it is empty. */
  shards: z.array(z.tuple([z.string(), z.int()]).nullable()).length(SHARD_COUNT),
});

export type StoreRoot = z.infer<typeof rootSchema>;

export class NewerStoreError extends Error {}

export const emptyRoot = (storeId: string, settings: Settings): StoreRoot => ({
  version: STORE_VERSION,
  storeId,
  settings,
  shards: Array.from({ length: SHARD_COUNT }, () => null),
});

export const shardKeyPrefix = (root: StoreRoot) => `${ROOT_KEY}/${root.storeId}/`;

const shardKey = (root: StoreRoot, index: number, tag: string) =>
  `${shardKeyPrefix(root)}${index}/${tag}`;

export const shardKeysOf = (root: StoreRoot) =>
  root.shards.flatMap((shard, index) => (shard ? [shardKey(root, index, shard[0])] : []));

export function decodeRoot(text: string): StoreRoot {
  const stored: unknown = JSON.parse(text);
  const { version } = z.object({ version: z.int() }).parse(stored);
  if (version > STORE_VERSION) throw new NewerStoreError(`The store has version ${version}`);
  return rootSchema.parse(stored);
}

/** Records pass their schemas as they are written, so a start checks only that shards are whole. */
export function decodeJournal(root: StoreRoot, texts: ReadonlyMap<string, string | null>): Journal {
  const shards = root.shards.map((shard, index): Partial<JournalRecords> => {
    if (!shard) return {};
    const [tag, length] = shard;
    const text = texts.get(shardKey(root, index, tag));
    if (text?.length !== length) throw new Error(`Shard ${index} is missing or incomplete`);
    return JSON.parse(text) as Partial<JournalRecords>;
  });
  const table = <Row extends { id: string }>(
    rowsIn: (shard: Partial<JournalRecords>) => readonly Row[] | undefined,
  ) =>
    new ShardedTable(
      shards.map((shard) => {
        const rows = new Map<string, Row>();
        rowsIn(shard)?.forEach((row) => rows.set(row.id, row));
        return rows;
      }),
    );
  return journalOfTables(
    {
      people: table((shard) => shard.people),
      gifts: table((shard) => shard.gifts),
      photos: table((shard) => shard.photos),
      labels: table((shard) => shard.labels),
    },
    root.settings,
  );
}

function encodeShard(journal: Journal, index: number): string | undefined {
  const tables = TABLE_NAMES.flatMap((name) => {
    const rows = journal[name].shards[index];
    return rows?.size ? [[name, [...rows.values()]] as const] : [];
  });
  if (tables.length === 0) return undefined;
  const text = JSON.stringify(Object.fromEntries(tables));
  const mayBeTooLarge = text.length * 3 > MAX_SHARD_BYTES;
  if (mayBeTooLarge && new TextEncoder().encode(text).length > MAX_SHARD_BYTES) {
    throw new Error('The journal is full');
  }
  return text;
}

interface EncodedCommit {
  root: StoreRoot;
  freshShards: [key: string, text: string][];
  staleKeys: string[];
}

/** What to write so that a store holding `before` holds `after`. `tag` makes the new keys fresh. */
export function encodeCommit(
  root: StoreRoot,
  before: Journal,
  after: Journal,
  tag: string,
): EncodedCommit {
  const freshShards: EncodedCommit['freshShards'] = [];
  const staleKeys: string[] = [];
  const changedTables = TABLE_NAMES.filter((name) => before[name] !== after[name]);
  const shards = root.shards.map((shard, index): StoreRoot['shards'][number] => {
    if (changedTables.every((name) => before[name].shards[index] === after[name].shards[index])) {
      return shard;
    }
    if (shard) staleKeys.push(shardKey(root, index, shard[0]));
    const text = encodeShard(after, index);
    if (text === undefined) return null;
    freshShards.push([shardKey(root, index, tag), text]);
    return [tag, text.length];
  });
  return { root: { ...root, settings: after.settings, shards }, freshShards, staleKeys };
}
