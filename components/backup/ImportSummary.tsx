import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Banner from '@/components/Banner';
import Button from '@/components/Button';
import ScreenFrame from '@/components/ScreenFrame';
import useDateWords from '@/hooks/useDateWords';
import type { UnpackedBackup } from '@/services/backup/importService';
import { useJournalStore } from '@/stores/journalStore';
import { space } from '@/theme/measures';
import { localDayAt, localTimeAt } from '@/utils/days';

import BackupOutcome from './BackupOutcome';
import MissingPhotosBanner from './MissingPhotosBanner';
import RecordCounts from './RecordCounts';

interface ImportSummaryProps {
  backup: UnpackedBackup;
  isReplacing: boolean;
  onReplace: () => void;
  onClose: () => void;
}

export default function ImportSummary({
  backup,
  isReplacing,
  onReplace,
  onClose,
}: ImportSummaryProps) {
  const { t } = useTranslation();
  const dateWords = useDateWords();
  const present = useJournalStore(({ status, journal }) =>
    status === 'ready' ? journal : undefined,
  );
  const madeAt = new Date(backup.exportedAt);
  return (
    <ScreenFrame
      title={t('backup.import.title')}
      onBack={onClose}
      footer={
        <>
          <Button
            grow
            look="outlined"
            tone="text"
            label={t('common.cancel')}
            disabled={isReplacing}
            onPress={onClose}
          />
          <Button
            grow
            tone="danger"
            label={t('backup.summary.replace')}
            busy={isReplacing}
            disabled={isReplacing}
            onPress={onReplace}
          />
        </>
      }
    >
      <BackupOutcome
        icon="unlock-alt"
        heading={t('backup.summary.title')}
        hint={t('backup.summary.madeOn', {
          day: dateWords.day(localDayAt(madeAt)),
          time: dateWords.time(localTimeAt(madeAt)),
        })}
      >
        <View style={styles.sides}>
          <RecordCounts
            heading={t('backup.summary.inBackup')}
            tone="primary"
            journal={backup.journal}
          />
          <RecordCounts heading={t('backup.summary.now')} tone="muted" journal={present} />
        </View>
        <MissingPhotosBanner count={backup.missingPhotos} />
        <Banner icon="exclamation-triangle" tone="danger" message={t('backup.summary.warning')} />
      </BackupOutcome>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', flexWrap: 'wrap', gap: space.between },
});
