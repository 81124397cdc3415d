import type { Journal } from '@/types/journal';
import type { Day, YearMonth } from '@/utils/days';

import { birthdaysIn, type DatedItem, isMonthOnly, itemsInMonth, soonestFirst } from './datedItems';

/** What the grid marks on each day, in no particular order. */
export function itemsByDay(journal: Journal, month: YearMonth): ReadonlyMap<Day, DatedItem[]> {
  const days = new Map<Day, DatedItem[]>();
  for (const item of itemsInMonth(journal, month)) {
    if (isMonthOnly(item)) continue;
    const items = days.get(item.day);
    if (items) items.push(item);
    else days.set(item.day, [item]);
  }
  return days;
}

export const peopleBornSometimeIn = (people: Journal['people'], month: YearMonth) =>
  birthdaysIn(people, month)
    .filter(isMonthOnly)
    .sort(soonestFirst)
    .map(({ source }) => source);
