import { useState } from 'react';

import { chartYears, yearFiguresOf } from '@/rules/charts';
import type { Gift } from '@/types/gift';
import { yearNumberOf } from '@/utils/days';

import useToday from './useToday';

/** The year on the charts, and the month whose figures are spelled out: at first, its latest. */
export default function useChartYear(timeline: readonly Gift[], currency: string) {
  const thisYear = yearNumberOf(useToday());
  const [chosen, setChosen] = useState<{ year?: number; month?: number }>({});
  const years = chartYears(timeline, thisYear);
  const year = years.find((offered) => offered === chosen.year) ?? thisYear;
  const { whole, months } = yearFiguresOf(timeline, year, currency);
  const haveGifts = months.map(({ given, received }) => given.count + received.count > 0);
  return {
    years,
    year,
    month: chosen.month ?? Math.max(1, haveGifts.lastIndexOf(true) + 1),
    whole,
    months,
    chooseYear: (next: number) => setChosen({ year: next }),
    chooseMonth: (month: number) => setChosen({ year: chosen.year, month }),
  };
}
