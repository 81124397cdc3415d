import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAsk } from '@/contexts/DialogContext';
import { useToast } from '@/contexts/ToastContext';
import BackupRefusal from '@/rules/backup/BackupRefusal';
import { importFormSchema } from '@/rules/backup/password';
import { pickBackup, releasePicked } from '@/services/backup/importService';
import { i18n } from '@/services/languageService';
import { stageBackup, type StagedBackup } from '@/stores/backupActions';

import useBackupTask from './useBackupTask';
import useHeld from './useHeld';

const abandonStaged = (staged: StagedBackup) => staged.abandon();

/** Uses nothing of the router, which is not there over a store that cannot be read. */
export default function useImportFlow(onRestored: () => void) {
  const { t } = useTranslation();
  const ask = useAsk();
  const toast = useToast();
  const task = useBackupTask('import');
  const [file, holdFile] = useHeld(releasePicked);
  const [staged, holdStaged] = useHeld(abandonStaged);
  const [isBusy, setBusy] = useState(false);
  const { control, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(importFormSchema),
    defaultValues: { password: '' },
    reValidateMode: 'onSubmit',
  });

  async function choose() {
    setBusy(true);
    const picked = await pickBackup().catch(task.report);
    setBusy(false);
    if (picked && holdFile(picked)) reset();
  }

  function askAgainIfDamaged(error: unknown): undefined {
    if (!(error instanceof BackupRefusal && error.reason === 'damaged')) throw error;
    reset();
    setError('password', { type: error.reason });
  }

  const open = handleSubmit(async ({ password }) => {
    if (!file) return;
    const opened = await task.run((watch) =>
      stageBackup(file, password, watch).catch(askAgainIfDamaged),
    );
    if (opened) holdStaged(opened);
  });

  async function replaceAll() {
    const answer = await ask({
      icon: 'exclamation-triangle',
      tone: 'danger',
      title: t('backup.summary.confirmTitle'),
      message: t('backup.summary.confirmMessage'),
      answers: [{ id: 'confirm', label: t('backup.summary.confirm'), tone: 'danger' }],
    });
    if (!answer || !staged) return;
    setBusy(true);
    if (await staged.swapIn().then(() => true, task.report)) {
      // The backup may have brought another language than the one that `t` speaks.
      toast({ message: i18n.t('backup.import.done') });
      const isStillShown = holdFile(undefined);
      if (isStillShown) onRestored();
    } else {
      setBusy(false);
      holdStaged(undefined);
    }
  }

  return {
    control,
    task,
    file,
    staged,
    isBusy,
    choose,
    open: () => void open(),
    replaceAll: () => void replaceAll(),
  };
}
