import { useTranslation } from 'react-i18next';

import EmptyState from '@/components/EmptyState';
import TabFrame from '@/components/TabFrame';

export default function CalendarRoute() {
  const { t } = useTranslation();
  return (
    <TabFrame title={t('common.tabs.calendar')}>
      <EmptyState icon="calendar" title={t('gifts.empty.title')} hint={t('gifts.empty.hint')} />
    </TabFrame>
  );
}
