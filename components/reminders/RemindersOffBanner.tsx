import { useTranslation } from 'react-i18next';

import Banner from '@/components/Banner';
import { openSystemSettings } from '@/services/device/systemSettings';
import { useReminderStore } from '@/stores/reminderStore';

export default function RemindersOffBanner() {
  const { t } = useTranslation();
  const isDenied = useReminderStore((state) => state.permission === 'denied');
  if (!isDenied) return null;
  return (
    <Banner
      icon="bell-slash"
      tone="warning"
      message={t('reminders.off')}
      actions={
        openSystemSettings && [{ label: t('reminders.openSettings'), onPress: openSystemSettings }]
      }
    />
  );
}
