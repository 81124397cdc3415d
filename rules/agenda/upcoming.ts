import type { Journal } from '@/types/journal';
import { type Day, shiftDay, yearMonthOf } from '@/utils/days';
import shiftMonth from '@/utils/shiftMonth';

import { birthdaysIn, type DatedItem, isMonthOnly, openTasks, soonestFirst } from './datedItems';

export const UPCOMING_DAYS = 60;

/** The plans and thank-yous whose day has passed, oldest first. */
export const overdueItems = (gifts: Journal['gifts'], today: Day) =>
  openTasks(gifts)
    .filter(({ day }) => day < today)
    .sort(soonestFirst);

/** Today and the 60 days after it. A month-only birthday stays until its month is over. */
export function comingItems({ gifts, people }: Journal, today: Day): DatedItem[] {
  const lastDay = shiftDay(today, UPCOMING_DAYS);
  let items: DatedItem[] = openTasks(gifts).filter(({ day }) => day >= today);
  for (
    let month = yearMonthOf(today);
    month <= yearMonthOf(lastDay);
    month = shiftMonth(month, 1)
  ) {
    items = items.concat(birthdaysIn(people, month));
  }
  const near = items.filter(({ day }) => day <= lastDay).sort(soonestFirst);
  return [
    ...near.filter((item) => item.day === today && !isMonthOnly(item)),
    ...near.filter((item) => item.day <= today && isMonthOnly(item)),
    ...near.filter((item) => item.day > today),
  ];
}
