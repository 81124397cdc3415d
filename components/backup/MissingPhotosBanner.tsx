import { useTranslation } from 'react-i18next';

import Banner from '@/components/Banner';

export default function MissingPhotosBanner({ count }: { count: number }) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return <Banner icon="picture-o" tone="warning" message={t('backup.missingPhotos', { count })} />;
}
