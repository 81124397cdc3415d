import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { exportFormSchema, isPassword } from '@/rules/backup/password';
import { keyRemembered } from '@/services/backup/exportKeys';
import type { FinishedBackup } from '@/services/backup/exportService';
import { exportBackup } from '@/stores/backupActions';

import useBackupTask from './useBackupTask';

export default function useExportFlow() {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(exportFormSchema),
    defaultValues: { password: '', repeated: '', isUnderstood: false },
  });
  const task = useBackupTask('export');
  const [backup, setBackup] = useState<FinishedBackup>();
  const [keyFor] = useState(keyRemembered);

  // The key is derived while the user reads the warning.
  const [typed, repeated] = useWatch({ control, name: ['password', 'repeated'] });
  useEffect(() => {
    if (isPassword(typed) && typed === repeated) void keyFor(typed);
  }, [typed, repeated, keyFor]);

  const start = handleSubmit(async ({ password }) => {
    const finished = await task.run((watch) => exportBackup(keyFor(password), watch));
    if (finished) setBackup(finished);
  });

  return { control, task, backup, start: () => void start() };
}
