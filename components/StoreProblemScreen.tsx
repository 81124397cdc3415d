import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsk } from '@/contexts/DialogContext';
import useAttempt from '@/hooks/useAttempt';
import type { StoreProblem } from '@/services/storage/journalStorage';
import { openJournal, replaceJournal } from '@/stores/journalLifecycle';
import { blankJournal } from '@/stores/journalStore';

import ImportFlow from './backup/ImportFlow';
import Button from './Button';
import EmptyState from './EmptyState';
import ScreenFrame from './ScreenFrame';

export default function StoreProblemScreen({ problem }: { problem: StoreProblem }) {
  const { t } = useTranslation();
  const ask = useAsk();
  const attempt = useAttempt();
  const [isImporting, setImporting] = useState(false);
  if (isImporting) return <ImportFlow onClose={() => setImporting(false)} />;

  const startAfresh = async () => {
    const answer = await ask({
      icon: 'exclamation-triangle',
      tone: 'danger',
      title: t('common.store.afreshTitle'),
      message: t('common.store.afreshMessage'),
      answers: [{ id: 'start', label: t('common.store.afresh'), tone: 'danger' }],
    });
    if (answer) await attempt(replaceJournal(blankJournal()));
  };

  return (
    <ScreenFrame title={t('common.appName')}>
      <EmptyState
        icon="exclamation-triangle"
        tone="warning"
        title={t(`common.store.${problem}.title`)}
        hint={t(`common.store.${problem}.hint`)}
      >
        <Button icon="refresh" label={t('common.tryAgain')} onPress={openJournal} />
        <Button
          look="outlined"
          label={t('backup.import.title')}
          onPress={() => setImporting(true)}
        />
        {problem !== 'newer' && (
          <Button
            look="plain"
            tone="danger"
            label={t('common.store.afresh')}
            onPress={startAfresh}
          />
        )}
      </EmptyState>
    </ScreenFrame>
  );
}
