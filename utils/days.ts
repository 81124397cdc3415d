import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day as `YYYY-MM-DD`. It names no instant, and compares as text. */
export type Day = string;

/** A calendar month as `YYYY-MM`. */
export type YearMonth = string;

/** Stands in where a day has no year, so that 29 February exists. */
export const ANY_LEAP_YEAR = 2000;

const DAY_MS = 86_400_000;

const padded = (value: number, width: number) => String(value).padStart(width, '0');

export const dayOf = (year: number, month: number, dayOfMonth: number): Day =>
  `${padded(year, 4)}-${padded(month, 2)}-${padded(dayOfMonth, 2)}`;

export const yearNumberOf = (day: Day) => Number(day.slice(0, 4));

export const monthOf = (day: Day) => Number(day.slice(5, 7));

export const yearMonthOf = (day: Day): YearMonth => day.slice(0, 7);

/** The day that the device's clock shows at an instant. */
export const localDayAt = (instant: Date): Day => lightFormat(instant, 'yyyy-MM-dd');

/** The instant at which the device's clock shows `time` (`HH:mm`) on a day. */
export const localInstantOn = (day: Day, time: string) => parseISO(`${day}T${time}`);

/** Counted in UTC, where no day is shortened or skipped. */
export const shiftDay = (day: Day, days: number): Day =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

export const daysInMonth = (year: number, month: number) =>
  new Date(Date.UTC(year, month, 0)).getUTCDate();

/** The days that can be picked. Anything outside them is a slip in the year. */
export const FIRST_DAY: Day = '1900-01-01';
export const LAST_DAY: Day = '2199-12-31';

export const isPickableDay = (text: string) =>
  /^\d{4}-\d\d-\d\d$/.test(text) && text >= FIRST_DAY && text <= LAST_DAY;

/** The time, as `HH:mm`, that the device's clock shows at an instant. */
export const localTimeAt = (instant: Date) => lightFormat(instant, 'HH:mm');
