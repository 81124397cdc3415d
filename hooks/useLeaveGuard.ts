import { type Href, usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsk } from '@/contexts/DialogContext';

import useGoBack from './useGoBack';

/**
 * Asks before a form with changes is left, by any road. Returns the way to leave unasked,
 * for after a save.
 */
export default function useLeaveGuard(
  hasChanges: boolean,
  { home, onDiscard }: { home?: Href; onDiscard?: () => void } = {},
): () => void {
  const { t } = useTranslation();
  const ask = useAsk();
  const goBack = useGoBack(home);
  const [isLeaving, setLeaving] = useState(false);

  const stopGuarding = usePreventRemove(hasChanges && !isLeaving, async ({ repeat }) => {
    const answer = await ask({
      icon: 'exclamation-circle',
      tone: 'warning',
      title: t('common.unsaved.title'),
      message: t('common.unsaved.message'),
      dismissLabel: t('common.unsaved.keepEditing'),
      answers: [{ id: 'discard', label: t('common.discard'), tone: 'danger' }],
    });
    if (!answer) return;
    setLeaving(true);
    onDiscard?.();
    repeat();
  });

  return () => {
    setLeaving(true);
    stopGuarding();
    goBack();
  };
}
