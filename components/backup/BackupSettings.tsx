import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import SettingsRow from '@/components/settings/SettingsRow';
import SettingsSection from '@/components/settings/SettingsSection';
import useDateWords from '@/hooks/useDateWords';
import useSettings from '@/hooks/useSettings';
import { localDayAt } from '@/utils/days';

export default function BackupSettings() {
  const { t } = useTranslation();
  const dateWords = useDateWords();
  const { lastBackupAt } = useSettings();
  return (
    <SettingsSection title={t('backup.title')} note={t('backup.settings.note')}>
      <SettingsRow
        icon="upload"
        label={t('backup.export.title')}
        onPress={() => router.navigate('/backup/export')}
      />
      <SettingsRow
        icon="download"
        label={t('backup.import.title')}
        onPress={() => router.navigate('/backup/import')}
      />
      <SettingsRow
        icon="history"
        label={t('backup.settings.last')}
        value={
          lastBackupAt
            ? dateWords.day(localDayAt(new Date(lastBackupAt)))
            : t('backup.settings.never')
        }
      />
    </SettingsSection>
  );
}
