import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import PhotoThumbnail from '@/components/photos/PhotoThumbnail';
import Touchable from '@/components/Touchable';
import { usePalette } from '@/contexts/AppearanceContext';
import useGiftWords from '@/hooks/useGiftWords';
import { tintOf } from '@/theme/colors';
import { radius, space } from '@/theme/measures';
import type { Gift } from '@/types/gift';
import type { Person } from '@/types/person';
import type { Photo } from '@/types/photo';

import TileFace from './TileFace';
import TileMarks from './TileMarks';

interface GiftTileProps {
  gift: Gift;
  person: Person | undefined;
  cover: Photo | undefined;
  size: number;
}

export default function GiftTile({ gift, person, cover, size }: GiftTileProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const describe = useGiftWords();
  return (
    <Touchable
      role="button"
      aria-label={describe(gift, person)}
      onPress={() => router.navigate(`/gift/${gift.id}`)}
      style={{ width: size }}
    >
      <View
        style={[styles.square, { height: size, backgroundColor: tintOf(palette, gift.direction) }]}
      >
        {cover ? <PhotoThumbnail photo={cover} /> : <TileFace gift={gift} size={size} />}
        <TileMarks gift={gift} />
      </View>
      <AppText variant="label" tone={person ? 'text' : 'muted'} numberOfLines={1}>
        {person?.name ?? t('gifts.noPerson')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  square: { marginBottom: space.tight, borderRadius: radius.tile, overflow: 'hidden' },
});
