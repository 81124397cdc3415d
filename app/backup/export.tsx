import { useTranslation } from 'react-i18next';

import BackupProgressScreen from '@/components/backup/BackupProgressScreen';
import BackupReadyScreen from '@/components/backup/BackupReadyScreen';
import ExportForm from '@/components/backup/ExportForm';
import useExportFlow from '@/hooks/useExportFlow';
import useGoBack from '@/hooks/useGoBack';

export default function ExportBackupRoute() {
  const { t } = useTranslation();
  const goBack = useGoBack('/settings');
  const { control, task, backup, start } = useExportFlow();

  if (backup) return <BackupReadyScreen backup={backup} onClose={goBack} />;
  if (task.percent !== undefined) {
    return (
      <BackupProgressScreen
        title={t('backup.export.title')}
        icon="lock"
        activity={t('backup.export.working')}
        percent={task.percent}
        onCancel={task.cancel}
      />
    );
  }
  return <ExportForm control={control} onExport={start} onClose={goBack} />;
}
