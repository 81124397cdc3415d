import { useTranslation } from 'react-i18next';

import MissingRecordScreen from '@/components/MissingRecordScreen';

export default function MissingGiftScreen() {
  const { t } = useTranslation();
  return (
    <MissingRecordScreen
      title={t('gifts.detailTitle')}
      heading={t('gifts.missing.title')}
      hint={t('gifts.missing.hint')}
      home="/"
      homeLabel={t('gifts.backToGifts')}
    />
  );
}
