import { StyleSheet, View } from 'react-native';

import Icon from '@/components/Icon';
import { usePalette } from '@/contexts/AppearanceContext';
import { directionIcons } from '@/theme/icons';
import { radius } from '@/theme/measures';
import type { Direction } from '@/types/gift';

export default function DirectionMark({ direction }: { direction: Direction }) {
  const palette = usePalette();
  return (
    <View style={[styles.disc, { backgroundColor: palette[direction] }]}>
      <Icon name={directionIcons[direction]} size={11} tone="onFill" />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 22,
    height: 22,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
