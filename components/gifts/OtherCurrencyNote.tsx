import { useTranslation } from 'react-i18next';

import AppText from '@/components/AppText';

/** Goes under every total, to say how many records it leaves out. */
export default function OtherCurrencyNote({ count }: { count: number }) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <AppText variant="caption" tone="muted">
      {t('gifts.otherCurrency', { count })}
    </AppText>
  );
}
