import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AddButton from '@/components/AddButton';
import BackupNudge from '@/components/backup/BackupNudge';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import useGiftBrowsing from '@/hooks/useGiftBrowsing';
import { yearsWithGifts } from '@/rules/timeline';
import { totalsOf } from '@/rules/totals';
import { space } from '@/theme/measures';
import { DIRECTIONS } from '@/types/gift';
import type { Journal } from '@/types/journal';

import DraftOffers from './DraftOffers';
import GiftFilters from './GiftFilters';
import GiftGrid from './GiftGrid';
import TotalsLine from './TotalsLine';

export default function GiftBrowser({ journal }: { journal: Journal }) {
  const { t } = useTranslation();
  const { view, gifts, narrow, showEverything } = useGiftBrowsing(journal);
  const { currency } = journal.settings;
  const direction = DIRECTIONS.find((known) => known === view.filter);
  return (
    <>
      <GiftFilters view={view} years={yearsWithGifts(journal.timeline)} onChange={narrow} />
      {/* Ahead of the grid, so that a keyboard or screen reader reaches it before every tile. */}
      <AddButton
        label={t('gifts.add')}
        onPress={() =>
          router.navigate({ pathname: '/gift/new', params: direction && { direction } })
        }
      />
      {gifts.length === 0 ? (
        <EmptyState icon="search" title={t('gifts.noMatch.title')} hint={t('gifts.noMatch.hint')}>
          <Button look="outlined" label={t('gifts.noMatch.reset')} onPress={showEverything} />
        </EmptyState>
      ) : (
        <GiftGrid
          gifts={gifts}
          journal={journal}
          view={view}
          header={
            <View style={styles.header}>
              <DraftOffers />
              <BackupNudge />
              <TotalsLine
                caption={t('gifts.count', { count: gifts.length })}
                totals={totalsOf(gifts, currency, view.filter === 'planned' ? 'planned' : 'done')}
                currency={currency}
              />
            </View>
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.gap, paddingHorizontal: space.edge, paddingTop: space.tight },
});
