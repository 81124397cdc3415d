import { useTranslation } from 'react-i18next';

import { ageOn, type DatedItem, isMonthOnly } from '@/rules/agenda/datedItems';
import { moneyText } from '@/rules/money';
import type { Journal } from '@/types/journal';
import { monthOf, shiftDay } from '@/utils/days';

import useDateWords from './useDateWords';
import useToday from './useToday';

const NEAR_DAYS = ['today', 'tomorrow'] as const;

const dotted = (...parts: (string | undefined)[]) => parts.filter(Boolean).join(' · ');

/** The three lines that stand for an item in a list. */
export default function useItemWords(item: DatedItem, people: Journal['people']) {
  const { t } = useTranslation();
  const dates = useDateWords();
  const today = useToday();
  const nearDay = NEAR_DAYS.find((_, daysAhead) => item.day === shiftDay(today, daysAhead));
  const day = nearDay ? t(`calendar.${nearDay}`) : dates.dayWithWeekday(item.day);

  if (item.kind === 'birthday') {
    const age = ageOn(item);
    return {
      title: item.source.name,
      detail: dotted(t('calendar.kind.birthday'), age ? t('calendar.age', { age }) : undefined),
      when: isMonthOnly(item)
        ? t('calendar.sometimeIn', { month: dates.month(monthOf(item.day)) })
        : day,
    };
  }

  const { title, personId, direction, amount, currency } = item.source;
  const name = people.get(personId)?.name;
  const money = amount && moneyText(amount, currency);
  if (item.kind === 'thankYou') {
    // A wedding's thank-yous all have one title, so the name leads.
    return {
      title: name ? t('calendar.thank', { name }) : t('calendar.thankSomeone'),
      detail: dotted(title, money),
      when: t('calendar.due', { day }),
    };
  }
  return {
    title,
    detail: dotted(
      name ? t(`calendar.${direction}`, { name }) : t(`gifts.direction.${direction}`),
      money,
    ),
    when: dotted(t(`calendar.kind.${item.kind}`), day),
  };
}
