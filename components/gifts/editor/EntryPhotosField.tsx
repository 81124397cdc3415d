import { useTranslation } from 'react-i18next';

import FormField from '@/components/FormField';
import PhotoField from '@/components/photos/PhotoField';
import useEntryField from '@/hooks/editor/useEntryField';
import type usePhotoIntake from '@/hooks/usePhotoIntake';
import { MAX_PHOTOS } from '@/types/gift';

export default function EntryPhotosField({
  intake,
}: {
  intake: ReturnType<typeof usePhotoIntake>;
}) {
  const { t } = useTranslation();
  const [photos, , problem] = useEntryField('photos');
  const [date, setDate] = useEntryField('date');
  const error =
    problem && photos.length > MAX_PHOTOS && t('editor.tooManyPhotos', { limit: MAX_PHOTOS });
  return (
    <FormField error={error || undefined}>
      <PhotoField photos={photos} intake={intake} date={date} onUseDay={setDate} />
    </FormField>
  );
}
