import { dayOf, monthOf, type YearMonth, yearMonthOf, yearNumberOf } from './days';

export default function shiftMonth(month: YearMonth, months: number): YearMonth {
  const count = yearNumberOf(month) * 12 + monthOf(month) - 1 + months;
  return yearMonthOf(dayOf(Math.floor(count / 12), (count % 12) + 1, 1));
}
