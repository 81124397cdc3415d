import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

import Banner from '@/components/Banner';
import { requestReminderPermission } from '@/stores/reminderPermission';
import { useReminderStore } from '@/stores/reminderStore';

import RemindersOffBanner from './RemindersOffBanner';

/**
 * Says why reminders cannot fire, and otherwise takes no room. An import can bring reminders to a
 * device that has never been asked for permission.
 */
export default function PermissionNotice({ style }: Pick<ViewProps, 'style'>) {
  const { t } = useTranslation();
  const isDenied = useReminderStore((state) => state.permission === 'denied');
  const needsAsking = useReminderStore(
    (state) => state.permission === 'unasked' && state.hasReminders,
  );
  if (!isDenied && !needsAsking) return null;
  return (
    <View style={style}>
      {isDenied ? (
        <RemindersOffBanner />
      ) : (
        <Banner
          icon="bell"
          message={t('reminders.needPermission')}
          actions={[{ label: t('reminders.allow'), onPress: requestReminderPermission }]}
        />
      )}
    </View>
  );
}
