import memoizeWeakly from '@/utils/memoizeWeakly';
import type ShardedTable from '@/utils/ShardedTable';

/** Long enough for the screen that asked, or the save that changed the table, to be drawn first. */
const START_DELAY_MS = 150;
const SLICE_MS = 6;

const shardsSeenBy = memoizeWeakly((_index: object) => new WeakSet<object>());

/**
 * Runs a memoized `index` over a table's rows, a few milliseconds at a time, so that a search finds
 * its work done. Shards that it has seen before are passed over. Returns a function that stops it.
 */
export default function indexInSlices<Row extends { id: string }>(
  table: ShardedTable<Row>,
  index: (row: Row) => unknown,
  onDone?: () => void,
): () => void {
  const seen = shardsSeenBy(index);
  let timer = setTimeout(function indexSlice() {
    const deadline = Date.now() + SLICE_MS;
    for (const shard of table.shards) {
      if (seen.has(shard)) continue;
      if (Date.now() >= deadline) {
        timer = setTimeout(indexSlice, 0);
        return;
      }
      shard.forEach((row) => index(row));
      seen.add(shard);
    }
    onDone?.();
  }, START_DELAY_MS);
  return () => clearTimeout(timer);
}
