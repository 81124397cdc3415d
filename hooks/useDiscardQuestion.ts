import { useTranslation } from 'react-i18next';

import { useAsk } from '@/contexts/DialogContext';

/** Asks before typed text is thrown away. Resolves with whether it may be. */
export default function useDiscardQuestion() {
  const { t } = useTranslation();
  const ask = useAsk();
  return async (dismissLabel?: string): Promise<boolean> => {
    const answer = await ask({
      icon: 'exclamation-circle',
      tone: 'warning',
      title: t('common.unsaved.title'),
      message: t('common.unsaved.message'),
      dismissLabel,
      answers: [{ id: 'discard', label: t('common.discard'), tone: 'danger' }],
    });
    return answer === 'discard';
  };
}
