import { Image } from 'expo-image';
import { useRef } from 'react';
import { Dimensions, type HostInstance, StyleSheet, View } from 'react-native';

import Icon from '@/components/Icon';
import { useToneStyles } from '@/contexts/AppearanceContext';
import usePictureLink from '@/hooks/usePictureLink';
import { linkThumbnail } from '@/services/photos/thumbnailService';
import type { StoredPicture } from '@/types/photo';

interface PhotoThumbnailProps {
  photo: StoredPicture;
}

function isInWindow(view: HostInstance | null): boolean {
  const box = view?.getBoundingClientRect?.();
  return box !== undefined && box.bottom > 0 && box.top < Dimensions.get('window').height;
}

/** Decoration that fills its parent: the control around it carries the name. */
export default function PhotoThumbnail({ photo }: PhotoThumbnailProps) {
  const { tint } = useToneStyles();
  const frame = useRef<HostInstance>(null);
  const { uri, isMissing, reportDamage } = usePictureLink(photo.filePath, (onlooker) =>
    linkThumbnail(photo, { ...onlooker, isOnScreen: () => isInWindow(frame.current) }),
  );
  return (
    <View ref={frame} aria-hidden style={[styles.frame, tint.muted]}>
      {isMissing && <Icon name="picture-o" size={22} />}
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel=""
          cachePolicy="memory"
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
  frame: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
