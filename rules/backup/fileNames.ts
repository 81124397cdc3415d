import type { Day } from '@/utils/days';

const EXTENSION = '.ribbonbook';

export const backupNameOn = (day: Day) => `ribbonbook-${day}${EXTENSION}`;

/** `name`, numbered if need be, so that an earlier backup is never overwritten. */
export function nameNotAmong(taken: readonly string[], name: string): string {
  let free = name;
  for (let copy = 2; taken.includes(free); copy++)
    free = name.replace(EXTENSION, `-${copy}${EXTENSION}`);
  return free;
}
