import { useTranslation } from 'react-i18next';

import EmptyState from '@/components/EmptyState';
import TabFrame from '@/components/TabFrame';

export default function SettingsRoute() {
  const { t } = useTranslation();
  return (
    <TabFrame title={t('common.tabs.settings')}>
      <EmptyState icon="cog" title={t('gifts.empty.title')} hint={t('gifts.empty.hint')} />
    </TabFrame>
  );
}
