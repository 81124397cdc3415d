import type { Journal } from '@/types/journal';
import type { Day, YearMonth } from '@/utils/days';
import groupedBy from '@/utils/groupedBy';

import { birthdaysIn, type DatedItem, isMonthOnly, itemsInMonth, soonestFirst } from './datedItems';

/** What the grid marks on each day, in no particular order. */
export function itemsByDay(journal: Journal, month: YearMonth): ReadonlyMap<Day, DatedItem[]> {
  const dated = itemsInMonth(journal, month).filter((item) => !isMonthOnly(item));
  return groupedBy(dated, ({ day }) => day);
}

export const peopleBornSometimeIn = (people: Journal['people'], month: YearMonth) =>
  birthdaysIn(people, month)
    .filter(isMonthOnly)
    .sort(soonestFirst)
    .map(({ source }) => source);
