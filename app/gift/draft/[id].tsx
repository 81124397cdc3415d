import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import GiftEditor from '@/components/gifts/editor/GiftEditor';
import MissingGiftScreen from '@/components/gifts/MissingGiftScreen';
import { takeUpDraft } from '@/stores/draftStore';
import type { GiftDraft } from '@/types/giftEntry';

export default function GiftDraftRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [start, setStart] = useState<GiftDraft | undefined | 'checking'>('checking');
  useEffect(() => void takeUpDraft(id).then(setStart), [id]);
  if (start === 'checking') return null;
  return start ? <GiftEditor isResumed start={start} /> : <MissingGiftScreen />;
}
