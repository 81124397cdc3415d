import { type Href, usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import useDiscardQuestion from './useDiscardQuestion';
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
  const confirmDiscard = useDiscardQuestion();
  const goBack = useGoBack(home);
  const [isLeaving, setLeaving] = useState(false);

  const stopGuarding = usePreventRemove(hasChanges && !isLeaving, async ({ repeat }) => {
    if (!(await confirmDiscard(t('common.unsaved.keepEditing')))) return;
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
