import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Badge from '@/components/Badge';
import Icon from '@/components/Icon';
import { useToneStyles } from '@/contexts/AppearanceContext';
import type { GiftWords } from '@/hooks/useGiftWords';
import { radius, space } from '@/theme/measures';
import type { Gift } from '@/types/gift';

import DirectionMark, { MARK_SIZE } from './DirectionMark';

const INSET = 5;
const GAP = 2;

interface TileMarksProps {
  gift: Gift;
  words: GiftWords;
}

/** The small signs in a tile's corners. */
export default function TileMarks({ gift, words }: TileMarksProps) {
  const { fill } = useToneStyles();
  const mark = [styles.mark, fill.surface];
  const awaitsThanks = gift.thankYouState === 'pending';
  const hasMorePhotos = gift.photoIds.length > 1;
  return (
    <>
      <DirectionMark direction={gift.direction} style={styles.topLeft} />
      {(awaitsThanks || hasMorePhotos) && (
        <View style={styles.topRight}>
          {awaitsThanks && (
            <View style={mark}>
              <Icon name="envelope" size={11} tone="warning" />
            </View>
          )}
          {hasMorePhotos && (
            <View style={mark}>
              <Icon name="clone" size={10} tone="text" />
              <AppText variant="caption" strong allowFontScaling={false}>
                {gift.photoIds.length}
              </AppText>
            </View>
          )}
        </View>
      )}
      {gift.status === 'planned' && (
        <Badge isFixedSize label={words.planned} tone="warning" style={styles.bottomLeft} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  topLeft: { position: 'absolute', top: INSET, left: INSET },
  topRight: {
    position: 'absolute',
    top: INSET,
    left: INSET + MARK_SIZE + GAP,
    right: INSET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: GAP,
  },
  bottomLeft: { position: 'absolute', bottom: INSET, left: INSET },
  mark: {
    height: MARK_SIZE,
    minWidth: MARK_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight - 1,
    paddingHorizontal: INSET,
    borderRadius: radius.round,
  },
});
