import { useLocalSearchParams } from 'expo-router';

import GiftEditor from '@/components/gifts/editor/GiftEditor';
import useNewGiftDraft, { type NewGiftParams } from '@/hooks/editor/useNewGiftDraft';

export default function NewGiftRoute() {
  const start = useNewGiftDraft(useLocalSearchParams<NewGiftParams>());
  return <GiftEditor start={start} />;
}
