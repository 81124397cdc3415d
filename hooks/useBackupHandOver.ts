import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/contexts/ToastContext';
import { copyToFolder, type FinishedBackup } from '@/services/backup/exportService';
import backupOutbox from '@/services/device/backupOutbox';
import { recordBackup } from '@/stores/backupActions';

import useAttempt from './useAttempt';
import useBackupTask from './useBackupTask';

/** Gets a finished backup out of the app. It counts as a backup only once it is known to have left. */
export default function useBackupHandOver(backup: FinishedBackup, onSaved: () => void) {
  const { t } = useTranslation();
  const toast = useToast();
  const attempt = useAttempt();
  const task = useBackupTask('export');
  const [stage, setStage] = useState<'waiting' | 'notShared' | 'asking' | 'saved'>('waiting');
  const isSheetOpen = useRef(false);
  const wasOffered = useRef(false);

  function handOver() {
    if (isSheetOpen.current) return;
    isSheetOpen.current = true;
    wasOffered.current = true;
    void backup.file
      .handOver()
      .then(
        () => setStage('asking'),
        () => setStage('notShared'),
      )
      .then(() => (isSheetOpen.current = false));
  }

  async function confirmSaved() {
    if (!(await attempt(recordBackup(backup)))) return;
    toast({ message: t('backup.ready.saved') });
    setStage('saved');
  }

  const follow = useEffectEvent(() => {
    if (!wasOffered.current) handOver();
    if (stage === 'saved') onSaved();
  });
  useEffect(() => follow(), [stage]);

  async function saveToFolder() {
    if (await task.run((watch) => copyToFolder(backup, watch))) await confirmSaved();
  }

  return {
    stage,
    task,
    means: backupOutbox.handsOverBy,
    handOver,
    saveToFolder: backupOutbox.pickFolder && saveToFolder,
    confirmSaved,
    denySaved: () => setStage('waiting'),
  };
}
