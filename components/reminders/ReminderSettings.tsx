import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import SettingsRow from '@/components/settings/SettingsRow';
import SettingsSection from '@/components/settings/SettingsSection';
import { usePalette } from '@/contexts/AppearanceContext';
import reminderScheduler from '@/services/device/reminderScheduler';
import { openSystemSettings } from '@/services/device/systemSettings';
import { requestReminderPermission } from '@/stores/reminderPermission';
import { useReminderStore } from '@/stores/reminderStore';
import { space } from '@/theme/measures';

import PermissionNotice from './PermissionNotice';
import ReminderTimeRow from './ReminderTimeRow';

export default function ReminderSettings() {
  const { t } = useTranslation();
  const palette = usePalette();
  const permission = useReminderStore((state) => state.permission);
  return (
    <SettingsSection
      title={t('reminders.title')}
      note={reminderScheduler.firesWhileClosed ? undefined : t('reminders.onlyWhileOpen')}
    >
      <SettingsRow
        icon="bell"
        label={t('reminders.notifications')}
        value={permission && t(`reminders.permission.${permission}`)}
        // iOS lists no notification switch for an app that has never asked.
        onPress={permission === 'unasked' ? requestReminderPermission : openSystemSettings}
      />
      <PermissionNotice style={[styles.notice, { borderColor: palette.rule }]} />
      <ReminderTimeRow />
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.edge, paddingVertical: space.between, borderBottomWidth: 1 },
});
