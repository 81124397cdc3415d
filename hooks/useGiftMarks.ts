import { useTranslation } from 'react-i18next';

import { useToast } from '@/contexts/ToastContext';
import { donePatch, type GiftPatch } from '@/rules/giftActions';
import { localToday } from '@/services/clock';
import { feelSuccess } from '@/services/device/haptics';
import { patchGift } from '@/stores/giftActions';
import type { Gift } from '@/types/gift';

import useAttempt from './useAttempt';

/** The one-tap actions on a gift, each with haptics and Undo. */
export default function useGiftMarks() {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const showToast = useToast();

  const mark = async (gift: Gift, patch: GiftPatch, undoPatch: GiftPatch, message: string) => {
    if (!(await attempt(patchGift(gift.id, patch)))) return;
    feelSuccess();
    const undo = () => void attempt(patchGift(gift.id, undoPatch));
    showToast({ message, action: { label: t('common.undo'), onPress: undo } });
  };

  return {
    markDone: (gift: Gift) =>
      mark(
        gift,
        donePatch(gift, localToday()),
        { status: gift.status, date: gift.date },
        t('gifts.markedDone'),
      ),
    markThankYouSent: (gift: Gift) =>
      mark(
        gift,
        { thankYouState: 'sent' },
        { thankYouState: gift.thankYouState },
        t('gifts.markedSent'),
      ),
  };
}
