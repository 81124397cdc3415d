import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import Sheet from '@/components/Sheet';
import { useToast } from '@/contexts/ToastContext';
import type { PhotoActions } from '@/stores/photoActions';
import type { StoredPicture } from '@/types/photo';

import PhotoOptionRow from './PhotoOptionRow';
import PhotoViewerModal from './PhotoViewerModal';

interface PhotoOptionsSheetProps {
  photo: StoredPicture;
  photos: readonly StoredPicture[];
  intake: PhotoActions;
  onClose: () => void;
}

/** All that dragging does, and more, for a tap, a keyboard or a screen reader. */
export default function PhotoOptionsSheet({
  photo,
  photos,
  intake,
  onClose,
}: PhotoOptionsSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isViewing, setIsViewing] = useState(false);
  const index = photos.findIndex(({ id }) => id === photo.id);
  const total = photos.length;

  const moveTo = (toIndex: number) => {
    onClose();
    intake.move(photo.id, toIndex);
    showToast({
      message:
        toIndex === 0 ? t('photos.madeCover') : t('photos.moved', { number: toIndex + 1, total }),
    });
  };
  const remove = () => {
    onClose();
    void intake.remove(photo);
  };

  if (isViewing) return <PhotoViewerModal photos={photos} firstPage={index} onClose={onClose} />;
  return (
    <Sheet title={t('photos.position', { number: index + 1, total })} onClose={onClose}>
      <ScrollView>
        <PhotoOptionRow icon="expand" label={t('photos.view')} onPress={() => setIsViewing(true)} />
        {index > 0 && (
          <>
            <PhotoOptionRow icon="star" label={t('photos.makeCover')} onPress={() => moveTo(0)} />
            <PhotoOptionRow
              icon="arrow-left"
              label={t('photos.moveEarlier')}
              onPress={() => moveTo(index - 1)}
            />
          </>
        )}
        {index < total - 1 && (
          <PhotoOptionRow
            icon="arrow-right"
            label={t('photos.moveLater')}
            onPress={() => moveTo(index + 1)}
          />
        )}
        <PhotoOptionRow icon="trash-o" label={t('photos.remove')} isDestructive onPress={remove} />
      </ScrollView>
    </Sheet>
  );
}
