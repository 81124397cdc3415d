import type { Gift } from '@/types/gift';
import { type Day, dayOf, yearNumberOf } from '@/utils/days';
import groupedBy from '@/utils/groupedBy';
import memoizeWeakly from '@/utils/memoizeWeakly';
import partitionPoint from '@/utils/partitionPoint';

/** Past this many changed gifts, one sort is quicker than moving each into place. */
const MOST_MOVED_ONE_BY_ONE = 64;

function newestFirst(a: Gift, b: Gift): number {
  if (a.date !== b.date) return a.date > b.date ? -1 : 1;
  if (a.createdAt !== b.createdAt) return a.createdAt > b.createdAt ? -1 : 1;
  return a.id === b.id ? 0 : a.id > b.id ? -1 : 1;
}

/** Sorting the days, and then each day's gifts, takes a third of the comparisons of one sort. */
export function timelineOf(gifts: readonly Gift[]): Gift[] {
  const days = groupedBy(gifts, (gift) => gift.date);
  return [...days.keys()]
    .sort()
    .reverse()
    .flatMap((day) => days.get(day)?.sort(newestFirst) ?? []);
}

export function timelineAfter(
  timeline: readonly Gift[],
  leaving: readonly Gift[],
  entering: readonly Gift[],
): readonly Gift[] {
  const moved = leaving.length + entering.length;
  if (moved === 0) return timeline;
  const gone = new Set(leaving);
  if (moved > MOST_MOVED_ONE_BY_ONE) {
    return timelineOf(timeline.filter((gift) => !gone.has(gift)).concat(entering));
  }
  // On Hermes `concat` copies an array in one step, while `slice` and `splice` visit each item.
  const next = timeline.concat();
  const placeOf = (gift: Gift) => partitionPoint(next, (other) => newestFirst(other, gift) < 0);
  for (const gift of entering) {
    const place = placeOf(gift);
    const holder = next[place];
    if (holder && gone.delete(holder)) next[place] = gift;
    else next.splice(place, 0, gift);
  }
  for (const gift of gone) next.splice(placeOf(gift), 1);
  return next;
}

/** The part of a timeline from `first` to `last`, both included. */
export const giftsBetween = (timeline: readonly Gift[], first: Day, last: Day) =>
  timeline.slice(
    partitionPoint(timeline, (gift) => gift.date > last),
    partitionPoint(timeline, (gift) => gift.date >= first),
  );

export const giftsInYear = (timeline: readonly Gift[], year: number) =>
  giftsBetween(timeline, dayOf(year, 1, 1), dayOf(year, 12, 31));

/** Newest first. */
export function yearsWithGifts(timeline: readonly Gift[]): number[] {
  const years: number[] = [];
  for (let gift = timeline[0]; gift;) {
    const year = yearNumberOf(gift.date);
    years.push(year);
    gift = timeline[partitionPoint(timeline, (other) => yearNumberOf(other.date) >= year)];
  }
  return years;
}

/** Each person's gifts, newest first. */
export const giftsByPerson = memoizeWeakly(
  (timeline: readonly Gift[]): ReadonlyMap<string | undefined, readonly Gift[]> =>
    groupedBy(timeline, (gift) => gift.personId),
);
