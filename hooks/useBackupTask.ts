import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsk } from '@/contexts/DialogContext';
import { useToast } from '@/contexts/ToastContext';
import BackupRefusal from '@/rules/backup/BackupRefusal';
import refusalText from '@/services/backup/refusalText';
import keepAwake from '@/services/device/keepAwake';
import type { TaskWatch } from '@/types/backup';
import isOutOfSpace from '@/utils/isOutOfSpace';

/** One long piece of backup work at a time, which Cancel or leaving the screen stops. */
export default function useBackupTask(flow: 'export' | 'import') {
  const { t } = useTranslation();
  const ask = useAsk();
  const toast = useToast();
  const [percent, setPercent] = useState<number>();
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  const report = (error: unknown): undefined =>
    void ask({
      icon: 'exclamation-triangle',
      tone: 'danger',
      title: t(`backup.${flow}.failedTitle`),
      message:
        error instanceof BackupRefusal
          ? refusalText(t, error)
          : t(`backup.${flow}.${isOutOfSpace(error) ? 'noSpace' : 'failed'}`),
    });

  /** Resolves with undefined if the work fails or is stopped, having told the user so. */
  async function run<Result>(work: (watch: TaskWatch) => Promise<Result>) {
    if (running.current) return undefined;
    running.current = new AbortController();
    const { signal } = running.current;
    const onProgress = (fraction: number) => setPercent(Math.floor(fraction * 100));
    onProgress(0);
    const result = await keepAwake(() => work({ signal, onProgress })).catch((error: unknown) =>
      signal.aborted ? void toast({ message: t(`backup.${flow}.cancelled`) }) : report(error),
    );
    running.current = undefined;
    setPercent(undefined);
    return result;
  }

  return {
    /** Undefined while nothing runs. */
    percent,
    run,
    report,
    cancel: () => running.current?.abort(),
  };
}
