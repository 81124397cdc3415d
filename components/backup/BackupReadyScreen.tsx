import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import ButtonRow from '@/components/ButtonRow';
import Card from '@/components/Card';
import FieldError from '@/components/FieldError';
import ScreenFrame from '@/components/ScreenFrame';
import useAnnouncement from '@/hooks/useAnnouncement';
import useBackupHandOver from '@/hooks/useBackupHandOver';
import type { FinishedBackup } from '@/services/backup/exportService';
import { space } from '@/theme/measures';

import BackupFileName from './BackupFileName';
import BackupOutcome from './BackupOutcome';
import BackupProgressScreen from './BackupProgressScreen';
import MissingPhotosBanner from './MissingPhotosBanner';

interface BackupReadyScreenProps {
  backup: FinishedBackup;
  onClose: () => void;
}

export default function BackupReadyScreen({ backup, onClose }: BackupReadyScreenProps) {
  const { t } = useTranslation();
  const { stage, task, means, handOver, saveToFolder, confirmSaved, denySaved } = useBackupHandOver(
    backup,
    onClose,
  );
  const question = stage === 'asking' ? t('backup.ready.question') : undefined;
  useAnnouncement(question);

  if (task.percent !== undefined) {
    return (
      <BackupProgressScreen
        title={t('backup.export.title')}
        icon="folder-open"
        activity={t('backup.ready.saving')}
        percent={task.percent}
        onCancel={task.cancel}
      />
    );
  }
  return (
    <ScreenFrame
      title={t('backup.export.title')}
      onBack={onClose}
      footer={
        question ? (
          <>
            <AppText role="alert" strong style={styles.question}>
              {question}
            </AppText>
            <Button
              grow
              look="outlined"
              tone="text"
              label={t('backup.ready.notYet')}
              onPress={denySaved}
            />
            <Button grow label={t('backup.ready.yes')} onPress={confirmSaved} />
          </>
        ) : (
          <Button grow look="outlined" tone="text" label={t('common.close')} onPress={onClose} />
        )
      }
    >
      <BackupOutcome
        icon="check-circle"
        heading={t('backup.ready.title')}
        hint={t('backup.ready.hint')}
      >
        <MissingPhotosBanner count={backup.missingPhotos} />
        <Card style={styles.file}>
          <BackupFileName name={backup.name} />
          {stage === 'notShared' && <FieldError message={t('backup.ready.notShared')} />}
          <ButtonRow>
            <Button
              grow
              look="outlined"
              icon={means}
              label={t(`backup.ready.${means}`)}
              onPress={handOver}
            />
            {saveToFolder && (
              <Button
                grow
                look="outlined"
                icon="folder-open"
                label={t('backup.ready.saveToFolder')}
                onPress={saveToFolder}
              />
            )}
          </ButtonRow>
        </Card>
      </BackupOutcome>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  question: { width: '100%', paddingVertical: space.tight },
  file: { gap: space.edge },
});
