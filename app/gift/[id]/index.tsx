import { useLocalSearchParams } from 'expo-router';

import GiftDetail from '@/components/gifts/GiftDetail';
import MissingGiftScreen from '@/components/gifts/MissingGiftScreen';
import useGiftDeletion from '@/hooks/useGiftDeletion';
import useGoBack from '@/hooks/useGoBack';
import useJournalUntilGone from '@/hooks/useJournalUntilGone';

export default function GiftRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const goBack = useGoBack();
  const askAndDelete = useGiftDeletion();
  const { journal, leaveAfter } = useJournalUntilGone(goBack);
  const gift = journal.gifts.get(id);
  if (!gift) return <MissingGiftScreen />;

  const remove = () => leaveAfter(() => askAndDelete(gift));
  return <GiftDetail gift={gift} journal={journal} onBack={goBack} onDelete={remove} />;
}
