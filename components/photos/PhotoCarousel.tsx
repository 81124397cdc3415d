import { type ComponentRef, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type HostInstance, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import Touchable from '@/components/Touchable';
import useMouseOver from '@/hooks/useMouseOver';
import { COLUMN_WIDTH } from '@/theme/measures';
import type { StoredPicture } from '@/types/photo';

import FullPhoto from './FullPhoto';
import PageArrows from './PageArrows';
import PageDots from './PageDots';
import PhotoViewerModal from './PhotoViewerModal';

interface PhotoCarouselProps {
  photos: readonly StoredPicture[];
}

/** As wide as the app's column. A photo opens in the full-screen viewer. */
export default function PhotoCarousel({ photos }: PhotoCarouselProps) {
  const { t } = useTranslation();
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  const pages = useRef<ComponentRef<typeof ScrollView>>(null);
  const shownPage = useRef<HostInstance>(null);
  const [scrolledTo, setScrolledTo] = useState(0);
  const [viewedFrom, setViewedFrom] = useState<number>();
  const [isMouseOver, mouseHandlers] = useMouseOver();
  const total = photos.length;
  const page = Math.max(0, Math.min(scrolledTo, total - 1));
  const turnTo = (index: number) => pages.current?.scrollTo({ x: index * width, animated: false });

  // A browser hands the focus back to the photo that opened the viewer, and scrolls back to it.
  const stayOnPage = useEffectEvent(() => {
    shownPage.current?.focus();
    turnTo(page);
  });
  useEffect(() => (viewedFrom === undefined ? undefined : () => stayOnPage()), [viewedFrom]);

  if (total === 0) return null;
  return (
    <View {...mouseHandlers}>
      <ScrollView
        ref={pages}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setScrolledTo(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            ref={index === page ? shownPage : undefined}
            role="button"
            aria-label={t('photos.position', { number: index + 1, total })}
            accessibilityHint={t('photos.view')}
            onPress={() => setViewedFrom(index)}
            style={[styles.page, { width, height: Math.round(width / PAGE_SHAPE) }]}
          >
            {Math.abs(index - page) <= 1 && <FullPhoto photo={photo} />}
          </Touchable>
        ))}
      </ScrollView>
      {total > 1 && <PageDots page={page} total={total} />}
      {total > 1 && isMouseOver && (
        <View style={styles.arrows}>
          <PageArrows page={page} total={total} onTurn={turnTo} />
        </View>
      )}
      {viewedFrom !== undefined && (
        <PhotoViewerModal
          photos={photos}
          firstPage={viewedFrom}
          onTurn={turnTo}
          onClose={() => setViewedFrom(undefined)}
        />
      )}
    </View>
  );
}

const PAGE_SHAPE = 3 / 2;

const styles = StyleSheet.create({
  // The focus ring is drawn inside, where the scroll view does not cut it off.
  page: { maxHeight: 400, outlineOffset: -3 },
  arrows: { ...StyleSheet.absoluteFill, justifyContent: 'center', pointerEvents: 'box-none' },
});
