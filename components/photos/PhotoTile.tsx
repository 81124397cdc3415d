import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Badge from '@/components/Badge';
import Touchable from '@/components/Touchable';
import { radius, space } from '@/theme/measures';
import type { StoredPicture } from '@/types/photo';

import PhotoThumbnail from './PhotoThumbnail';
import RemovePhotoButton from './RemovePhotoButton';

interface PhotoTileProps {
  photo: StoredPicture;
  number: number;
  total: number;
  onPress: () => void;
  onRemove: () => void;
}

export default function PhotoTile({ photo, number, total, onPress, onRemove }: PhotoTileProps) {
  const { t } = useTranslation();
  const isCover = number === 1;
  return (
    <View>
      <Touchable
        role="button"
        aria-label={t(isCover ? 'photos.coverPosition' : 'photos.position', { number, total })}
        accessibilityHint={t('photos.optionsHint')}
        onPress={onPress}
        style={styles.tile}
      >
        <PhotoThumbnail photo={photo} />
        {isCover && <Badge isFixedSize label={t('photos.cover')} tone="primary" />}
      </Touchable>
      <RemovePhotoButton number={number} onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    padding: space.tight,
    overflow: 'hidden',
    borderRadius: radius.tile,
  },
});
