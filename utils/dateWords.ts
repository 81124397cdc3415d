import { ANY_LEAP_YEAR, dayOf, type YearMonth } from './days';

const FIRST_SUNDAY = 2;

function wordsIn(language: string) {
  // Making a formatter is slow on Hermes, so each is made on first need, and kept.
  const writer = (options: Intl.DateTimeFormatOptions) => {
    let formatter: Intl.DateTimeFormat | undefined;
    return (utcText: string) => {
      formatter ??= new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' });
      return formatter.format(new Date(utcText));
    };
  };
  const yearMonth = writer({ year: 'numeric', month: 'long' });
  const monthDay = writer({ month: 'long', day: 'numeric' });
  // In Chinese the long form, 十一月, reads as a month of the lunar calendar.
  const month = writer({ month: language === 'en' ? 'long' : 'short' });
  const shortMonth = writer({ month: 'short' });
  const year = writer({ year: 'numeric' });
  const weekday = writer({ weekday: 'short' });
  const time = writer({ hour: 'numeric', minute: '2-digit' });
  return {
    /** Nov 14, 2026 */
    day: writer({ year: 'numeric', month: 'short', day: 'numeric' }),
    /** Sat, Nov 14, 2026 */
    dayWithWeekday: writer({ year: 'numeric', month: 'short', day: 'numeric', weekday: 'short' }),
    /** November 2026 */
    yearMonth: (value: YearMonth) => yearMonth(`${value}-01`),
    /** November 14 */
    monthDay: (number: number, day: number) => monthDay(dayOf(ANY_LEAP_YEAR, number, day)),
    /** November */
    month: (number: number) => month(dayOf(ANY_LEAP_YEAR, number, 1)),
    /** Nov */
    shortMonth: (number: number) => shortMonth(dayOf(ANY_LEAP_YEAR, number, 1)),
    /** 2026, 2026年 or 2026년 */
    year: (number: number) => year(dayOf(number, 7, 1)),
    /** Sun, for 0 */
    weekday: (number: number) => weekday(dayOf(ANY_LEAP_YEAR, 1, FIRST_SUNDAY + number)),
    /** 9:00 AM, for `09:00` */
    time: (value: string) => time(`${ANY_LEAP_YEAR}-01-01T${value}:00Z`),
  };
}

export type DateWords = ReturnType<typeof wordsIn>;

const wordsByLanguage: Record<string, DateWords> = {};

export const dateWordsIn = (language: string): DateWords =>
  (wordsByLanguage[language] ??= wordsIn(language));
