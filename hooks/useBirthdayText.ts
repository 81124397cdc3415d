import { trimmedBirthday } from '@/rules/people/personEntry';
import type { Birthday } from '@/types/person';
import { dayOf } from '@/utils/days';

import useDateWords from './useDateWords';

/** A birthday in the precision entered. */
export default function useBirthdayText(birthday: Birthday): string | undefined {
  const dates = useDateWords();
  const { birthYear, birthMonth, birthDay } = trimmedBirthday(birthday);
  if (!birthMonth) return undefined;
  if (!birthDay) return dates.month(birthMonth);
  if (!birthYear) return dates.monthDay(birthMonth, birthDay);
  return dates.day(dayOf(birthYear, birthMonth, birthDay));
}
