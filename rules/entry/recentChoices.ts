import type { Journal } from '@/types/journal';
import memoizeWeakly from '@/utils/memoizeWeakly';
import partitionPoint from '@/utils/partitionPoint';

/** More than a wedding's envelopes, so that one batch does not hide every other title and shop. */
const ENTRIES_LOOKED_AT = 200;
const MOST_OFFERED = 6;

/** The latest records made, latest first, without sorting them all. */
function latestMade<Row extends { createdAt: string }>(rows: readonly Row[], count: number): Row[] {
  const latest: Row[] = [];
  let oldestKept = '';
  for (const row of rows) {
    if (row.createdAt <= oldestKept) continue;
    const place = partitionPoint(latest, (other) => other.createdAt >= row.createdAt);
    latest.splice(place, 0, row);
    if (latest.length > count) oldestKept = latest.pop()?.createdAt ?? '';
  }
  return latest;
}

const firstDistinct = (values: readonly (string | undefined)[]) =>
  [...new Set(values)].filter((value) => value !== undefined).slice(0, MOST_OFFERED);

/** What the user entered lately, to offer again. */
const recentChoices = memoizeWeakly(({ timeline, people, labels }: Journal) => {
  const gifts = latestMade(timeline, ENTRIES_LOOKED_AT);
  // Someone who has just been added is as likely to be next as someone who has just had a gift.
  const newcomers = latestMade(people.all(), MOST_OFFERED).map(({ id, createdAt }) => ({
    personId: id,
    createdAt,
  }));
  const mentions = latestMade([...gifts, ...newcomers], ENTRIES_LOOKED_AT);
  return {
    direction: gifts[0]?.direction,
    people: people.pick(firstDistinct(mentions.map(({ personId }) => personId))),
    titles: firstDistinct(gifts.map((gift) => gift.title)),
    shops: labels.pick(firstDistinct(gifts.map((gift) => gift.shopLabelId))),
  };
});

export default recentChoices;
