import { StyleSheet, View, type ViewProps } from 'react-native';

import Icon from '@/components/Icon';
import { useToneStyles } from '@/contexts/AppearanceContext';
import { directionIcons } from '@/theme/icons';
import { radius } from '@/theme/measures';
import type { Direction } from '@/types/gift';

export const MARK_SIZE = 22;

interface DirectionMarkProps extends Pick<ViewProps, 'style'> {
  direction: Direction;
}

export default function DirectionMark({ direction, style }: DirectionMarkProps) {
  const { fill } = useToneStyles();
  return (
    <View style={[styles.disc, fill[direction], style]}>
      <Icon name={directionIcons[direction]} size={11} tone="onFill" />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
