import { getCalendars, Weekday } from 'expo-localization';

/** The day on which the device's region starts the week, from 0 for Sunday. */
export const firstWeekday = (): number =>
  (getCalendars()[0].firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY;
