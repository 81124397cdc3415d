import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
  type VerticalPullOptions,
} from 'react-native-zoom-toolkit';

import usePictureLink from '@/hooks/usePictureLink';
import { sharePhoto } from '@/services/device/photoSharing';
import type { StoredPicture } from '@/types/photo';

import FullPhoto from './FullPhoto';
import PageArrows from './PageArrows';
import StageBar from './StageBar';
import StageButton from './StageButton';
import StageModal from './StageModal';
import StageNote from './StageNote';

const CLOSEST_ZOOM = 5;
const PULL_TO_CLOSE = 120;
const ARROW_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

interface PhotoViewerModalProps {
  photos: readonly StoredPicture[];
  firstPage: number;
  onTurn?: (page: number) => void;
  onClose: () => void;
}

export default function PhotoViewerModal({
  photos,
  firstPage,
  onTurn,
  onClose,
}: PhotoViewerModalProps) {
  const { t } = useTranslation();
  const screen = useWindowDimensions();
  const gallery = useRef<GalleryRefType>(null);
  const isSharing = useRef(false);
  const pulled = useSharedValue(0);
  const [page, setPage] = useState(firstPage);
  const [unsharedPage, setUnsharedPage] = useState<number>();
  const { uri } = usePictureLink(photos[page]?.filePath ?? '');
  const total = photos.length;
  const turnTo = (index: number) => gallery.current?.setIndex(index);

  const share = async () => {
    if (!uri || isSharing.current) return;
    isSharing.current = true;
    setUnsharedPage(undefined);
    await sharePhoto(uri).catch(() => setUnsharedPage(page));
    isSharing.current = false;
  };
  const closeOnPull = ({ translateY, released }: VerticalPullOptions) => {
    'worklet';
    // By the time a release is reported, the photo has begun to spring back.
    if (released && pulled.get() > PULL_TO_CLOSE) scheduleOnRN(onClose);
    pulled.set(released ? 0 : Math.abs(translateY));
  };

  return (
    <StageModal
      label={t('photos.viewer')}
      onClose={onClose}
      onKeyDown={({ nativeEvent }) => {
        const step = ARROW_STEPS[nativeEvent.key];
        if (step) turnTo(page + step);
      }}
      scene={
        <Gallery
          ref={gallery}
          data={[...photos]}
          keyExtractor={(photo) => photo.id}
          initialIndex={firstPage}
          windowSize={3}
          gap={16}
          maxScale={CLOSEST_ZOOM}
          tapOnEdgeToItem={false}
          onVerticalPull={closeOnPull}
          onIndexChange={(index) => {
            setPage(index);
            onTurn?.(index);
          }}
          renderItem={(photo) => (
            <View style={fitContainer(photo.width / photo.height, screen)}>
              <FullPhoto photo={photo} />
            </View>
          )}
        />
      }
    >
      <StageBar
        start={<StageButton icon="times" label={t('common.close')} onPress={onClose} />}
        end={
          <StageButton
            icon="share-square-o"
            label={t('photos.share')}
            disabled={!uri}
            onPress={share}
          />
        }
      >
        <StageNote role="status" message={t('photos.position', { number: page + 1, total })} />
      </StageBar>
      {unsharedPage === page && <StageNote role="alert" message={t('photos.shareFailed')} />}
      {total > 1 && <PageArrows page={page} total={total} onTurn={turnTo} />}
    </StageModal>
  );
}
