import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '@/components/Button';
import IconButton from '@/components/IconButton';
import ScreenFrame from '@/components/ScreenFrame';
import useGiftMarks from '@/hooks/useGiftMarks';
import type { Gift } from '@/types/gift';
import type { Journal } from '@/types/journal';

import GiftFacts from './GiftFacts';
import GiftHeading from './GiftHeading';

interface GiftDetailProps {
  gift: Gift;
  journal: Journal;
  onBack: () => void;
  onDelete: () => void;
}

export default function GiftDetail({ gift, journal, onBack, onDelete }: GiftDetailProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { markDone, markThankYouSent } = useGiftMarks();
  const isPlan = gift.status === 'planned';
  const isReceived = gift.direction === 'received';

  const footer = (isPlan || isReceived) && (
    <>
      {isReceived && (
        <Button
          grow
          look="outlined"
          label={t('gifts.planReturn')}
          onPress={() =>
            router.navigate({ pathname: '/gift/new', params: { returnForId: gift.id } })
          }
        />
      )}
      {gift.thankYouState === 'pending' && (
        <Button grow label={t('gifts.markSent')} onPress={() => markThankYouSent(gift)} />
      )}
      {isPlan && (
        <Button grow icon="check" label={t('gifts.markDone')} onPress={() => markDone(gift)} />
      )}
    </>
  );

  return (
    <ScreenFrame
      title={t('gifts.detailTitle')}
      onBack={onBack}
      footer={footer}
      actions={
        <>
          <IconButton
            icon="pencil"
            label={t('common.edit')}
            onPress={() => router.navigate(`/gift/${gift.id}/edit`)}
          />
          <IconButton icon="trash-o" tone="danger" label={t('common.delete')} onPress={onDelete} />
        </>
      }
    >
      <ScrollView tabIndex={0} contentContainerStyle={{ paddingBottom: footer ? 0 : bottom }}>
        <GiftHeading gift={gift} photos={journal.photos.pick(gift.photoIds)} />
        <GiftFacts gift={gift} journal={journal} />
      </ScrollView>
    </ScreenFrame>
  );
}
