import { useTodayStore } from '@/stores/todayStore';

/** The device's local day, which rolls over while the app is open. */
export default function useToday() {
  return useTodayStore((state) => state.today);
}
