import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import FormField from '@/components/FormField';
import useRefusalMessages from '@/hooks/useRefusalMessages';
import type { PhotoActions } from '@/stores/photoActions';
import { space } from '@/theme/measures';
import { MAX_PHOTOS } from '@/types/gift';
import type { StoredPicture } from '@/types/photo';
import type { Day } from '@/utils/days';

import CameraModal from './CameraModal';
import IntakeNotes from './IntakeNotes';
import PendingTile from './PendingTile';
import PhotoSourceButton from './PhotoSourceButton';
import SortablePhotos from './SortablePhotos';

const TABLET_WIDTH = 600;

interface PhotoFieldProps {
  photos: readonly StoredPicture[];
  intake: PhotoActions;
  /** The gift's date. A photo that was taken on another day offers that day. */
  date: Day;
  onUseDay: (day: Day) => void;
}

export default function PhotoField({ photos, intake, date, onUseDay }: PhotoFieldProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const queue = useStore(intake.store, (state) => state.queue);
  const isExpecting = useStore(intake.store, (state) => state.isExpecting);
  const refusals = useRefusalMessages(intake);
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  const pending = queue.slice(0, MAX_PHOTOS - photos.length);
  const count = photos.length + pending.length;
  const room = MAX_PHOTOS - count;
  // Cells grow with the text, so that the buttons' words still fit.
  const columns = Math.max(2, Math.round((width < TABLET_WIDTH ? 4 : 6) / Math.max(1, fontScale)));
  const square = [styles.square, { width: `${Math.floor(10_000 / columns) / 100}%` as const }];
  const source = { isWide: count === 0, disabled: room === 0 };

  const openCamera = () => {
    Keyboard.dismiss();
    intake.clearMessages();
    setIsCameraOpen(true);
  };

  return (
    <FormField
      label={t('photos.title')}
      aside={`${count}/${MAX_PHOTOS}`}
      error={refusals.join('\n')}
      extra={
        <IntakeNotes
          photos={photos}
          intake={intake}
          overflow={queue.length - pending.length}
          date={date}
          onUseDay={onUseDay}
        />
      }
    >
      <View style={styles.cells}>
        {/* The photos lie over empty cells, so the buttons follow them and still never remount. */}
        {photos.length > 0 && (
          <View style={styles.photos}>
            <SortablePhotos photos={photos} columns={columns} intake={intake} />
          </View>
        )}
        {photos.map(({ id }) => (
          <View key={id} style={[square, styles.empty]} />
        ))}
        {pending.map((picture, index) => (
          <View key={photos.length + index} style={square}>
            <PendingTile
              number={photos.length + index + 1}
              isStarted={index === 0}
              onRemove={() => intake.withdraw(picture)}
            />
          </View>
        ))}
        <View style={source.isWide ? styles.half : square}>
          <PhotoSourceButton
            icon="camera"
            label={t('photos.take')}
            onPress={openCamera}
            {...source}
          />
        </View>
        <View style={source.isWide ? styles.half : square}>
          <PhotoSourceButton
            icon="picture-o"
            label={t('photos.choose')}
            busy={isExpecting}
            onPress={() => void intake.choose()}
            {...source}
          />
        </View>
        {isCameraOpen && (
          <CameraModal
            photos={photos}
            room={room}
            intake={intake}
            onClose={() => setIsCameraOpen(false)}
          />
        )}
      </View>
    </FormField>
  );
}

const HALF_GAP = space.gap / 2;

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  photos: { position: 'absolute', top: HALF_GAP, left: HALF_GAP, right: HALF_GAP },
  square: { aspectRatio: 1, padding: HALF_GAP, pointerEvents: 'box-none' },
  half: { width: '50%', padding: HALF_GAP },
  empty: { pointerEvents: 'none' },
});
