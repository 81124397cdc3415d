import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Button from '@/components/Button';
import YearCharts from '@/components/charts/YearCharts';
import EmptyState from '@/components/EmptyState';
import TabFrame from '@/components/TabFrame';
import useJournal from '@/hooks/useJournal';

export default function ChartsRoute() {
  const { t } = useTranslation();
  const { timeline, settings } = useJournal();
  return (
    <TabFrame title={t('common.tabs.charts')}>
      {timeline.length === 0 ? (
        <EmptyState icon="bar-chart" title={t('charts.empty.title')} hint={t('charts.empty.hint')}>
          <Button icon="plus" label={t('gifts.add')} onPress={() => router.navigate('/gift/new')} />
        </EmptyState>
      ) : (
        <YearCharts timeline={timeline} currency={settings.currency} />
      )}
    </TabFrame>
  );
}
