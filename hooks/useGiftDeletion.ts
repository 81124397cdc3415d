import { useTranslation } from 'react-i18next';

import { useAsk } from '@/contexts/DialogContext';
import { useToast } from '@/contexts/ToastContext';
import { removeGift } from '@/stores/giftActions';
import type { Gift } from '@/types/gift';

import useAttempt from './useAttempt';

/** Asks, and then deletes a gift with its photos. Resolves with whether it is gone. */
export default function useGiftDeletion() {
  const { t } = useTranslation();
  const ask = useAsk();
  const attempt = useAttempt();
  const showToast = useToast();
  return async ({ id, title, photoIds }: Gift): Promise<boolean> => {
    const count = photoIds.length;
    const answer = await ask({
      icon: 'trash-o',
      tone: 'danger',
      title: t('gifts.delete.title'),
      message:
        count > 0
          ? t('gifts.delete.withPhotos', { title, count })
          : t('gifts.delete.message', { title }),
      answers: [{ id: 'delete', label: t('common.delete'), tone: 'danger' }],
    });
    if (!answer || !(await attempt(removeGift(id)))) return false;
    showToast({ message: t('gifts.delete.done') });
    return true;
  };
}
