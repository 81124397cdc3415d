import type { Gift } from '@/types/gift';
import { type YearMonth, yearMonthOf } from '@/utils/days';

import { giftsInYear } from './timeline';

export const GRID_COLUMNS = 3;

export const GIFT_FILTERS = ['all', 'given', 'received', 'planned'] as const;

export type GiftFilter = (typeof GIFT_FILTERS)[number];

/** A month's heading, or up to three of its gifts. */
export type GridRow = YearMonth | readonly Gift[];

export function filteredGifts(
  timeline: readonly Gift[],
  filter: GiftFilter,
  year: number | undefined,
): readonly Gift[] {
  const gifts = year === undefined ? timeline : giftsInYear(timeline, year);
  if (filter === 'all') return gifts;
  return gifts.filter((gift) => gift.direction === filter || gift.status === filter);
}

export function gridRowsOf(gifts: readonly Gift[]): GridRow[] {
  const rows: GridRow[] = [];
  let month: YearMonth | undefined;
  let row: Gift[] | undefined;
  for (const gift of gifts) {
    // Gifts come newest first, and each day of a month sorts after the month itself.
    if (month === undefined || gift.date < month) {
      month = yearMonthOf(gift.date);
      rows.push(month);
      row = undefined;
    }
    if (row && row.length < GRID_COLUMNS) {
      row.push(gift);
    } else {
      row = [gift];
      rows.push(row);
    }
  }
  return rows;
}
