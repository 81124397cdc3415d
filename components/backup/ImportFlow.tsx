import { useTranslation } from 'react-i18next';

import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import ScreenFrame from '@/components/ScreenFrame';
import useImportFlow from '@/hooks/useImportFlow';

import BackupProgressScreen from './BackupProgressScreen';
import ImportPasswordForm from './ImportPasswordForm';
import ImportSummary from './ImportSummary';

/** A whole screen. It also works outside the router, over a store that could not be read. */
export default function ImportFlow({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { control, task, file, staged, isBusy, choose, open, replaceAll } = useImportFlow(onClose);

  if (staged) {
    return (
      <ImportSummary
        backup={staged}
        isReplacing={isBusy}
        onReplace={replaceAll}
        onClose={onClose}
      />
    );
  }
  if (task.percent !== undefined) {
    return (
      <BackupProgressScreen
        title={t('backup.import.title')}
        icon="unlock-alt"
        activity={t('backup.import.working')}
        percent={task.percent}
        onCancel={task.cancel}
      />
    );
  }
  if (file) {
    return (
      <ImportPasswordForm
        control={control}
        fileName={file.name}
        isChoosing={isBusy}
        onChoose={choose}
        onOpen={open}
        onClose={onClose}
      />
    );
  }
  return (
    <ScreenFrame title={t('backup.import.title')} onBack={onClose}>
      <EmptyState
        icon="download"
        title={t('backup.import.chooseTitle')}
        hint={t('backup.import.chooseHint')}
      >
        <Button
          icon="folder-open"
          label={t('backup.import.choose')}
          busy={isBusy}
          disabled={isBusy}
          onPress={choose}
        />
      </EmptyState>
    </ScreenFrame>
  );
}
