import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/Button';
import useRefusalMessages from '@/hooks/useRefusalMessages';
import type useShutter from '@/hooks/useShutter';
import camera from '@/services/device/camera';
import type { CameraFailure, Shutter } from '@/services/device/camera.types';
import type { PhotoActions } from '@/stores/photoActions';
import { COLUMN_WIDTH, space } from '@/theme/measures';
import { MAX_PHOTOS } from '@/types/gift';
import type { StoredPicture } from '@/types/photo';

import LastShot from './LastShot';
import ShutterButton from './ShutterButton';
import StageBar from './StageBar';
import StageButton from './StageButton';
import StageNote from './StageNote';

const NEXT_FLASH = { off: 'auto', auto: 'on', on: 'off' } as const;

export interface ViewfinderProps {
  photos: readonly StoredPicture[];
  /** How many more photos the gift can take. */
  room: number;
  intake: PhotoActions;
  shutter: ReturnType<typeof useShutter>;
  onFailure: (failure: CameraFailure) => void;
  onClose: () => void;
}

export default function Viewfinder({
  photos,
  room,
  intake,
  shutter,
  onFailure,
  onClose,
}: ViewfinderProps) {
  const { t } = useTranslation();
  const preview = useRef<Shutter>(null);
  const [isReady, setIsReady] = useState(false);
  const [isFacingUser, setIsFacingUser] = useState(false);
  const [flash, setFlash] = useState<keyof typeof NEXT_FLASH>('off');
  const [refusal] = useRefusalMessages(intake);
  const problem = shutter.state === 'misfired' ? t('photos.camera.misfired') : refusal;
  const flashMode = t(`photos.camera.flashModes.${flash}`);

  return (
    <View style={styles.column}>
      <StageBar
        start={
          camera.hasFlash && (
            <StageButton
              icon="bolt"
              label={t('photos.camera.flash', { mode: flashMode })}
              caption={flashMode}
              onPress={() => setFlash(NEXT_FLASH[flash])}
            />
          )
        }
        end={
          <StageButton
            icon="refresh"
            label={t('photos.camera.flip')}
            onPress={() => setIsFacingUser(!isFacingUser)}
          />
        }
      />
      <View style={styles.middle}>
        <View aria-hidden style={styles.preview}>
          <camera.Preview
            ref={preview}
            facing={isFacingUser ? 'front' : 'back'}
            flash={flash}
            onReady={() => setIsReady(true)}
            onFailure={onFailure}
          />
        </View>
        <View style={styles.problem}>
          {problem ? <StageNote role="alert" message={problem} /> : null}
        </View>
      </View>
      <StageNote
        role="status"
        message={
          room > 0
            ? t('photos.camera.left', { count: room })
            : t('photos.full', { limit: MAX_PHOTOS })
        }
      />
      <View style={styles.foot}>
        <StageBar
          start={<LastShot photos={photos} intake={intake} />}
          end={<Button label={t('photos.camera.done')} onPress={onClose} />}
        >
          <ShutterButton
            disabled={!isReady || room === 0}
            busy={shutter.state === 'shooting'}
            onPress={() => shutter.shoot(preview.current)}
          />
        </StageBar>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  middle: { flex: 1, justifyContent: 'center' },
  // The shape of a phone's sensor, so that the photo holds what the preview showed.
  preview: { width: '100%', maxHeight: '100%', aspectRatio: 3 / 4, alignSelf: 'center' },
  problem: { position: 'absolute', left: 0, right: 0, bottom: space.gap },
  foot: { paddingHorizontal: space.gap, paddingBottom: space.gap },
});
