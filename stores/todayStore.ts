import { create } from 'zustand';

import { localToday } from '@/services/clock';
import type { Day } from '@/utils/days';

export const useTodayStore = create<{ today: Day }>(() => ({ today: localToday() }));

export function refreshToday(): void {
  const today = localToday();
  if (today !== useTodayStore.getState().today) useTodayStore.setState({ today });
}
