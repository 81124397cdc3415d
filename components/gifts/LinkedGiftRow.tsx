import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { moneyText } from '@/rules/money';
import type { Gift } from '@/types/gift';

import DetailRow from './DetailRow';

interface LinkedGiftRowProps {
  label: string;
  gift: Gift;
}

/** Leads from a gift to its return gift, or back. */
export default function LinkedGiftRow({ label, gift }: LinkedGiftRowProps) {
  const { t } = useTranslation();
  const facts = [
    gift.title,
    gift.amount !== undefined && moneyText(gift.amount, gift.currency),
    gift.status === 'planned' && t('gifts.status.planned'),
  ];
  return (
    <DetailRow
      label={label}
      value={facts.filter(Boolean).join(' · ')}
      onPress={() => router.push(`/gift/${gift.id}`)}
    />
  );
}
