import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import { usePalette } from '@/contexts/AppearanceContext';
import usePictureLink from '@/hooks/usePictureLink';
import { tintOf } from '@/theme/colors';
import { space } from '@/theme/measures';
import type { StoredPicture } from '@/types/photo';

import PhotoThumbnail from './PhotoThumbnail';

interface FullPhotoProps {
  photo: StoredPicture;
}

/** Fills its parent. The thumbnail shows until the photo has been decoded. */
export default function FullPhoto({ photo }: FullPhotoProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { uri, isMissing, reportDamage } = usePictureLink(photo.filePath);
  if (isMissing) {
    return (
      <View style={[styles.fill, styles.missing, { backgroundColor: tintOf(palette, 'muted') }]}>
        <Icon name="picture-o" size={40} />
        <AppText variant="secondary" tone="muted" centered>
          {t('photos.missing')}
        </AppText>
      </View>
    );
  }
  return (
    <View aria-hidden style={styles.fill}>
      <PhotoThumbnail photo={photo} />
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          cachePolicy="none"
          // Else a phone keeps only as many pixels as fit the view, and zooming blurs.
          allowDownscaling={false}
          loading="eager"
          draggable={false}
          onError={reportDamage}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  missing: { alignItems: 'center', justifyContent: 'center', gap: space.gap, padding: space.edge },
});
