import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Banner from '@/components/Banner';
import useToday from '@/hooks/useToday';
import isBackupDue from '@/rules/backup/isBackupDue';
import { useJournalStore } from '@/stores/journalStore';

export default function BackupNudge() {
  const { t } = useTranslation();
  const today = useToday();
  const isDue = useJournalStore(({ journal }) => isBackupDue(journal, today));
  const hasBackup = useJournalStore(({ journal }) => journal.settings.lastBackupAt !== undefined);
  if (!isDue) return null;
  return (
    <Banner
      icon="shield"
      tone="warning"
      message={t(hasBackup ? 'backup.nudge.old' : 'backup.nudge.never')}
      actions={[
        { label: t('backup.nudge.action'), onPress: () => router.navigate('/backup/export') },
      ]}
    />
  );
}
