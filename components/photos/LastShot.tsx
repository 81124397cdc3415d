import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { PhotoActions } from '@/stores/photoActions';
import { fixedColors } from '@/theme/colors';
import { radius } from '@/theme/measures';
import type { StoredPicture } from '@/types/photo';

import PhotoThumbnail from './PhotoThumbnail';

interface LastShotProps {
  photos: readonly StoredPicture[];
  intake: PhotoActions;
}

/** The newest photo since the camera opened. */
export default function LastShot({ photos, intake }: LastShotProps) {
  const { t } = useTranslation();
  const [countAtOpening] = useState(photos.length);
  const isBusy = useStore(intake.store, ({ queue }) => queue.length > 0);
  const shot = photos.slice(countAtOpening).at(-1);
  if (!shot && !isBusy) return null;
  return (
    <View accessible role="img" aria-label={t('photos.camera.lastShot')} style={styles.frame}>
      {shot && <PhotoThumbnail photo={shot} />}
      {isBusy && <ActivityIndicator aria-hidden color={fixedColors.onStage} style={styles.busy} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 56,
    height: 56,
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: radius.control,
    borderColor: fixedColors.onStage,
  },
  busy: { flex: 1, backgroundColor: fixedColors.scrim },
});
