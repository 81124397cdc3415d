import { useTranslation } from 'react-i18next';

import { useAsk } from '@/contexts/DialogContext';
import isOutOfSpace from '@/utils/isOutOfSpace';

/** Waits for a write, and says why if it fails. Resolves with whether it was stored. */
export default function useAttempt(): (write: Promise<unknown>) => Promise<boolean> {
  const { t } = useTranslation();
  const ask = useAsk();
  return (write) =>
    write.then(
      () => true,
      (error: unknown) => {
        void ask({
          icon: 'exclamation-triangle',
          tone: 'danger',
          title: t('common.notSaved.title'),
          message: t(isOutOfSpace(error) ? 'common.notSaved.noSpace' : 'common.notSaved.failed'),
        });
        return false;
      },
    );
}
