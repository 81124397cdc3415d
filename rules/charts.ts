import type { Gift } from '@/types/gift';
import { dayOf } from '@/utils/days';
import numbersFrom from '@/utils/numbersFrom';

import { giftsBetween, giftsInYear, yearsWithGifts } from './timeline';
import { totalsOf } from './totals';

const MOST_AXIS_STEPS = 4;
const ROUND_FACTORS = [1, 2, 5];

/** Newest first. */
export const chartYears = (timeline: readonly Gift[], thisYear: number) =>
  [...new Set([thisYear, ...yearsWithGifts(timeline)])].sort((a, b) => b - a);

/** The totals of a year's done gifts, and of each of its twelve months. */
export function yearFiguresOf(timeline: readonly Gift[], year: number, currency: string) {
  const gifts = giftsInYear(timeline, year);
  const months = numbersFrom(1, 12).map((month) =>
    totalsOf(giftsBetween(gifts, dayOf(year, month, 1), dayOf(year, month, 31)), currency),
  );
  return { whole: totalsOf(gifts, currency), months };
}

/** Whole, round numbers at equal steps, from 0 to the first that reaches `highest`. */
export function axisTicksUpTo(highest: number): number[] {
  for (let power = 1; ; power *= 10) {
    const factor = ROUND_FACTORS.find((round) => round * power * MOST_AXIS_STEPS >= highest);
    if (factor === undefined) continue;
    const step = factor * power;
    return numbersFrom(0, Math.ceil(highest / step)).map((index) => index * step);
  }
}
