import { useState } from 'react';

import { firstWeekday } from '@/services/device/firstWeekday';

import useOnForeground from './useOnForeground';

/** Read again on each return, as it can be changed in the system's settings. */
export default function useFirstWeekday(): number {
  const [weekday, setWeekday] = useState(firstWeekday);
  useOnForeground(() => setWeekday(firstWeekday()));
  return weekday;
}
