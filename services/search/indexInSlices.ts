import runInSlices from '@/services/runInSlices';
import memoizeWeakly from '@/utils/memoizeWeakly';
import type ShardedTable from '@/utils/ShardedTable';

const shardsSeenBy = memoizeWeakly((_index: object) => new WeakSet<object>());

/**
 * Runs a memoized `index` over a table's rows in the background, so that a screen finds its work
 * done. Shards that it has seen before are passed over. Returns a function that stops it.
 */
export default function indexInSlices<Row extends { id: string }>(
  table: ShardedTable<Row>,
  index: (row: Row) => unknown,
  onDone?: () => void,
): () => void {
  const seen = shardsSeenBy(index);
  function* shardByShard() {
    for (const shard of table.shards) {
      if (seen.has(shard)) continue;
      shard.forEach((row) => index(row));
      seen.add(shard);
      yield;
    }
  }
  return runInSlices(shardByShard(), onDone);
}
