import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Badge from '@/components/Badge';
import Icon from '@/components/Icon';
import { usePalette } from '@/contexts/AppearanceContext';
import { radius, space } from '@/theme/measures';
import type { Gift } from '@/types/gift';

import DirectionMark from './DirectionMark';

const INSET = 5;

/** The small signs in a tile's corners. */
export default function TileMarks({ gift }: { gift: Gift }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const mark = [styles.mark, { backgroundColor: palette.surface }];
  return (
    <>
      <View style={[styles.edge, styles.top]}>
        <View style={styles.left}>
          <DirectionMark direction={gift.direction} />
        </View>
        {gift.thankYouState === 'pending' && (
          <View style={mark}>
            <Icon name="envelope" size={11} tone="warning" />
          </View>
        )}
        {gift.photoIds.length > 1 && (
          <View style={mark}>
            <Icon name="clone" size={10} tone="text" />
            <AppText variant="caption" strong allowFontScaling={false}>
              {gift.photoIds.length}
            </AppText>
          </View>
        )}
      </View>
      {gift.status === 'planned' && (
        <View style={[styles.edge, styles.bottom]}>
          <Badge isFixedSize label={t('gifts.status.planned')} tone="warning" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', left: INSET, right: INSET, flexDirection: 'row' },
  top: { top: INSET, flexWrap: 'wrap', justifyContent: 'flex-end', gap: 2 },
  bottom: { bottom: INSET },
  left: { flexGrow: 1 },
  mark: {
    height: 22,
    minWidth: 22,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight - 1,
    paddingHorizontal: INSET,
    borderRadius: radius.round,
  },
});
