import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import PhotoThumbnail from '@/components/photos/PhotoThumbnail';
import Touchable from '@/components/Touchable';
import { useToneStyles } from '@/contexts/AppearanceContext';
import type { GiftWords } from '@/hooks/useGiftWords';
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
  words: GiftWords;
  size: number;
}

export default function GiftTile({ gift, person, cover, words, size }: GiftTileProps) {
  const { tint } = useToneStyles();
  return (
    <Touchable
      role="button"
      aria-label={words.describe(gift, person)}
      onPress={() => router.navigate(`/gift/${gift.id}`)}
      style={{ width: size }}
    >
      <View
        style={[
          styles.square,
          gift.status === 'planned' && styles.aboveBadge,
          tint[gift.direction],
        ]}
      >
        {cover ? <PhotoThumbnail photo={cover} /> : <TileFace gift={gift} size={size} />}
        <TileMarks gift={gift} words={words} />
      </View>
      <AppText variant="label" tone={person ? 'text' : 'muted'} numberOfLines={1}>
        {words.nameOf(person)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  square: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    marginBottom: space.tight,
    padding: space.tight,
    borderRadius: radius.tile,
    overflow: 'hidden',
  },
  aboveBadge: { paddingBottom: 26 },
});
