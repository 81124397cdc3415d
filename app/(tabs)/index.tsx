import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import BackupNudge from '@/components/backup/BackupNudge';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import DraftOffers from '@/components/gifts/DraftOffers';
import GiftBrowser from '@/components/gifts/GiftBrowser';
import TabFrame from '@/components/TabFrame';
import useGroundwork from '@/hooks/useGroundwork';
import useJournal from '@/hooks/useJournal';
import { space } from '@/theme/measures';

export default function GiftsRoute() {
  const { t } = useTranslation();
  const journal = useJournal();
  useGroundwork(journal);
  return (
    <TabFrame title={t('common.tabs.gifts')}>
      {journal.timeline.length > 0 ? (
        <GiftBrowser journal={journal} />
      ) : (
        <>
          <View style={styles.banners}>
            <DraftOffers />
            <BackupNudge />
          </View>
          <EmptyState icon="gift" title={t('gifts.empty.title')} hint={t('gifts.empty.hint')}>
            <Button
              icon="plus"
              label={t('gifts.add')}
              onPress={() => router.navigate('/gift/new')}
            />
          </EmptyState>
        </>
      )}
    </TabFrame>
  );
}

const styles = StyleSheet.create({
  banners: { gap: space.gap, paddingHorizontal: space.edge, paddingTop: space.between },
});
