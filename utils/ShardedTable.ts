export const SHARD_COUNT = 128;

export type Shard<Row> = ReadonlyMap<string, Row>;

/** Mixes both ends of a UUID, as time-based ones vary at one end only. */
const shardIndexOf = (id: string) =>
  (parseInt(id.slice(6, 8), 16) ^ parseInt(id.slice(-2), 16)) & (SHARD_COUNT - 1);

/**
 * An immutable set of rows, found by UUID. A change copies only the shards it touches, so it
 * costs about the same at any size, and two tables tell by identity which shards differ.
 */
export default class ShardedTable<Row extends { id: string }> {
  readonly shards: readonly Shard<Row>[];
  private listed?: readonly Row[];

  constructor(shards?: readonly Shard<Row>[]) {
    this.shards = shards ?? Array.from({ length: SHARD_COUNT }, () => new Map<string, Row>());
  }

  get size(): number {
    return this.shards.reduce((count, shard) => count + shard.size, 0);
  }

  get(id: string | undefined): Row | undefined {
    return id === undefined ? undefined : this.shards[shardIndexOf(id)]?.get(id);
  }

  /** The rows with these ids, in the same order. Ids without a row are left out. */
  pick(ids: readonly string[]): Row[] {
    return ids.flatMap((id) => this.get(id) ?? []);
  }

  /** Every row, in no particular order. */
  all(): readonly Row[] {
    if (!this.listed) {
      const rows: Row[] = [];
      for (const shard of this.shards) shard.forEach((row) => rows.push(row));
      this.listed = rows;
    }
    return this.listed;
  }

  changed(put: readonly Row[] = [], removedIds: readonly string[] = []): ShardedTable<Row> {
    if (put.length === 0 && removedIds.length === 0) return this;
    const shards = this.shards.slice();
    const copies: Map<string, Row>[] = [];
    const copyHolding = (id: string) => {
      const index = shardIndexOf(id);
      copies[index] ??= new Map(shards[index]);
      shards[index] = copies[index];
      return copies[index];
    };
    for (const id of removedIds) copyHolding(id).delete(id);
    for (const row of put) copyHolding(row.id).set(row.id, row);
    return new ShardedTable(shards);
  }
}
