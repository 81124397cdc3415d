import useToday from '@/hooks/useToday';
import { statusOfEntry } from '@/rules/entry/followingTheDate';
import type { GiftStatus } from '@/types/gift';

import useEntryField from './useEntryField';

export default function useEntryStatus(): [GiftStatus, (status: GiftStatus) => void] {
  const today = useToday();
  const [date] = useEntryField('date');
  const [chosenStatus, setStatus] = useEntryField('chosenStatus');
  return [statusOfEntry({ chosenStatus, date }, today), setStatus];
}
