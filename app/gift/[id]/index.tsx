import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import GiftDetail from '@/components/gifts/GiftDetail';
import MissingGiftScreen from '@/components/gifts/MissingGiftScreen';
import useGiftDeletion from '@/hooks/useGiftDeletion';
import useGoBack from '@/hooks/useGoBack';
import useJournal from '@/hooks/useJournal';
import type { Journal } from '@/types/journal';

export default function GiftRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const goBack = useGoBack();
  const askAndDelete = useGiftDeletion();
  const latest = useJournal();
  // A gift that is deleted here stays on screen while the screen slides away.
  const [beforeDeletion, setBeforeDeletion] = useState<Journal>();
  const journal = beforeDeletion ?? latest;
  const gift = journal.gifts.get(id);
  if (!gift) return <MissingGiftScreen />;

  const remove = async () => {
    setBeforeDeletion(journal);
    if (await askAndDelete(gift)) goBack();
    else setBeforeDeletion(undefined);
  };
  return <GiftDetail gift={gift} journal={journal} onBack={goBack} onDelete={remove} />;
}
