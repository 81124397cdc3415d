import { localDayAt } from '@/utils/days';

let lastStamp = 0;

export const localToday = () => localDayAt(new Date());

/** The time now, never the same twice in a row, so that quick entries keep their order. */
export function nextTimestamp(): string {
  const now = Date.now();
  const wasClockSetBack = lastStamp - now > 1000;
  lastStamp = wasClockSetBack ? now : Math.max(now, lastStamp + 1);
  return new Date(lastStamp).toISOString();
}
