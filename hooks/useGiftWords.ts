import { useTranslation } from 'react-i18next';

import { moneyText } from '@/rules/money';
import type { Gift } from '@/types/gift';
import type { Person } from '@/types/person';

import useDateWords from './useDateWords';

export type GiftWords = ReturnType<typeof useGiftWords>;

/** The words that stand for a gift, looked up once so that a whole grid can share them. */
export default function useGiftWords() {
  const { t } = useTranslation();
  const dates = useDateWords();
  const directions = { given: t('gifts.direction.given'), received: t('gifts.direction.received') };
  const noPerson = t('gifts.noPerson');
  const planned = t('gifts.status.planned');
  const thanksPending = t('gifts.thankYou.pending');
  const separator = t('common.listSeparator');
  const nameOf = (person: Person | undefined) => person?.name ?? noPerson;
  return {
    planned,
    nameOf,
    /** In one line, as a screen reader hears a tile. */
    describe: (gift: Gift, person: Person | undefined) =>
      [
        gift.title,
        directions[gift.direction],
        nameOf(person),
        dates.day(gift.date),
        gift.amount !== undefined && moneyText(gift.amount, gift.currency),
        gift.status === 'planned' && planned,
        gift.thankYouState === 'pending' && thanksPending,
      ]
        .filter(Boolean)
        .join(separator),
  };
}
