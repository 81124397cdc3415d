import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import GiftEditor from '@/components/gifts/editor/GiftEditor';
import MissingGiftScreen from '@/components/gifts/MissingGiftScreen';
import { draftOfGift } from '@/stores/draftStore';

export default function EditGiftRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [start] = useState(() => draftOfGift(id));
  return start ? <GiftEditor start={start} /> : <MissingGiftScreen />;
}
