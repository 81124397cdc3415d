import { useTranslation } from 'react-i18next';

import MissingRecordScreen from '@/components/MissingRecordScreen';

export default function MissingPersonScreen() {
  const { t } = useTranslation();
  return (
    <MissingRecordScreen
      title={t('people.person')}
      heading={t('people.missing.title')}
      hint={t('people.missing.hint')}
      home="/people"
      homeLabel={t('people.missing.home')}
    />
  );
}
