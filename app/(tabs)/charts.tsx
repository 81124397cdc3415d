import { useTranslation } from 'react-i18next';

import EmptyState from '@/components/EmptyState';
import TabFrame from '@/components/TabFrame';

export default function ChartsRoute() {
  const { t } = useTranslation();
  return (
    <TabFrame title={t('common.tabs.charts')}>
      <EmptyState icon="bar-chart" title={t('gifts.empty.title')} hint={t('gifts.empty.hint')} />
    </TabFrame>
  );
}
