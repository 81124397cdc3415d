import { useTranslation } from 'react-i18next';
import { Calendar, type CalendarProps } from 'react-native-calendars';

import { usePalette } from '@/contexts/AppearanceContext';
import useDateWords from '@/hooks/useDateWords';
import useFirstWeekday from '@/hooks/useFirstWeekday';
import useToday from '@/hooks/useToday';
import { type DatedItem, ITEM_KINDS } from '@/rules/agenda/datedItems';
import { fixedColors } from '@/theme/colors';
import { type Day, dayOf, daysInMonth, monthOf, type YearMonth, yearNumberOf } from '@/utils/days';
import memoizeByText from '@/utils/memoizeByText';
import numbersFrom from '@/utils/numbersFrom';

import DayCell from './DayCell';
import { kindLooks } from './kindLooks';
import WeekdayRow from './WeekdayRow';

/** The library keeps the first theme it is given, so this one suits both appearances. */
const THEME = { calendarBackground: fixedColors.clear, weekVerticalMargin: 0 };

const daysOf = (year: number, month: number) =>
  numbersFrom(1, daysInMonth(year, month)).map((day) => dayOf(year, month, day));

interface MonthGridProps {
  month: YearMonth;
  items: ReadonlyMap<Day, readonly DatedItem[]>;
  chosenDay?: Day;
  onPressDay: (day: Day) => void;
}

export default function MonthGrid({ month, items, chosenDay, onPressDay }: MonthGridProps) {
  const { t } = useTranslation();
  const dates = useDateWords();
  const palette = usePalette();
  const today = useToday();
  const firstDay = useFirstWeekday();

  const separator = t('common.listSeparator');
  // Most days have the same few tallies.
  const tallyWords = ITEM_KINDS.map((kind) => ({
    kind,
    wordsFor: memoizeByText((count) => t(`calendar.tally.${kind}`, { count: Number(count) })),
  }));

  const markingOf = (day: Day): NonNullable<CalendarProps['marking']> => {
    const tallies = tallyWords
      .map(({ kind, wordsFor }) => ({
        kind,
        wordsFor,
        count: items.get(day)?.filter((item) => item.kind === kind).length ?? 0,
      }))
      .filter(({ count }) => count > 0);
    return {
      today: day === today,
      selected: day === chosenDay,
      dots: tallies.map(({ kind }) => ({ key: kind, color: palette[kindLooks[kind].tone] })),
      accessibilityLabel: [
        dates.dayWithWeekday(day),
        ...(day === today ? [t('calendar.today')] : []),
        ...tallies.map(({ wordsFor, count }) => wordsFor(String(count))),
      ].join(separator),
    };
  };
  const days = daysOf(yearNumberOf(month), monthOf(month));

  return (
    <Calendar
      // A grid that changes its own month announces it in English.
      key={month}
      current={days[0]}
      firstDay={firstDay}
      hideExtraDays
      disableMonthChange
      theme={THEME}
      customHeader={WeekdayRow}
      dayComponent={DayCell}
      markingType="multi-dot"
      markedDates={Object.fromEntries(days.map((day) => [day, markingOf(day)]))}
      onDayPress={({ dateString }) => onPressDay(dateString)}
    />
  );
}
