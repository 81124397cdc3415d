import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { daySchema } from '@/types/fields';
import { type Day, isPickableDay, type YearMonth, yearMonthOf } from '@/utils/days';

import useToday from './useToday';

interface Place {
  /** Undefined while the calendar follows today. */
  month?: YearMonth;
  /** A new object with each choice, also of the same day. */
  choice?: { day: Day };
}

const placeOn = (day: Day): Place => ({ month: yearMonthOf(day), choice: { day } });

/** The month on show and the chosen day. A notification chooses one with `?day=`. */
export default function useCalendarPlace() {
  const today = useToday();
  const navigation = useNavigation<{ setParams: (params: { day?: Day }) => void }>();
  const linkedDay = daySchema.safeParse(useLocalSearchParams().day).data;
  const [place, setPlace] = useState<Place>({});
  const [followedDay, setFollowedDay] = useState<Day>();

  if (linkedDay !== followedDay) {
    setFollowedDay(linkedDay);
    if (linkedDay && isPickableDay(linkedDay)) setPlace(placeOn(linkedDay));
  }
  // Taken out of the address, so that the same link works a second time.
  useEffect(() => {
    if (linkedDay) navigation.setParams({ day: undefined });
  }, [linkedDay, navigation]);

  return {
    month: place.month ?? yearMonthOf(today),
    choice: place.choice,
    showMonth: (month: YearMonth) => setPlace({ month }),
    chooseDay: (day: Day) => setPlace(placeOn(day)),
  };
}
