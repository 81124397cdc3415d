import { useTranslation } from 'react-i18next';

import { moneyText } from '@/rules/money';
import type { Gift } from '@/types/gift';
import type { Person } from '@/types/person';

import useDateWords from './useDateWords';

/** A gift in one line, as a screen reader hears its tile. */
export default function useGiftWords() {
  const { t } = useTranslation();
  const dates = useDateWords();
  return (gift: Gift, person: Person | undefined) =>
    [
      gift.title,
      t(`gifts.direction.${gift.direction}`),
      person?.name ?? t('gifts.noPerson'),
      dates.day(gift.date),
      gift.amount !== undefined && moneyText(gift.amount, gift.currency),
      gift.status === 'planned' && t('gifts.status.planned'),
      gift.thankYouState === 'pending' && t('gifts.thankYou.pending'),
    ]
      .filter(Boolean)
      .join(t('common.listSeparator'));
}
