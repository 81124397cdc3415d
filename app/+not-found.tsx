import { useTranslation } from 'react-i18next';

import MissingRecordScreen from '@/components/MissingRecordScreen';

export default function UnknownLinkRoute() {
  const { t } = useTranslation();
  return (
    <MissingRecordScreen
      title={t('common.appName')}
      heading={t('common.unknownLink.title')}
      hint={t('common.unknownLink.hint')}
      home="/"
      homeLabel={t('gifts.backToGifts')}
    />
  );
}
