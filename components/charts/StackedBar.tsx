import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import { usePalette } from '@/contexts/AppearanceContext';
import { directionIcons } from '@/theme/icons';
import { radius, space } from '@/theme/measures';

import { AXIS_TEXT, type Bar, PLOT_HEIGHT, segmentsOf } from './barGeometry';

const ARROW_SIZE = 8;

interface StackedBarProps {
  bar: Bar;
  axisTop: number;
  mark: string | undefined;
  isChosen: boolean;
  onPress: () => void;
}

/**
 * A picture that a screen reader describes. It is too narrow to be a button, so a tap on it is
 * only a shortcut for the buttons in the legend.
 */
export default function StackedBar({ bar, axisTop, mark, isChosen, onPress }: StackedBarProps) {
  const palette = usePalette();
  const segments = segmentsOf(bar, axisTop);
  return (
    <Touchable
      role="img"
      aria-label={bar.description}
      tabIndex={-1}
      onPress={onPress}
      style={styles.column}
    >
      <Svg width="100%" height={PLOT_HEIGHT}>
        {segments.map(({ direction, top, height }) => (
          <Rect
            key={direction}
            x="17%"
            width="66%"
            y={top}
            height={height}
            fill={palette[direction]}
          />
        ))}
      </Svg>
      {segments
        .filter(({ height }) => height >= ARROW_SIZE + space.tight)
        .map(({ direction, top, height }) => (
          <View key={direction} style={[styles.arrow, { top, height }]}>
            <Icon name={directionIcons[direction]} size={ARROW_SIZE} tone="onFill" />
          </View>
        ))}
      <View style={[styles.mark, { backgroundColor: palette[isChosen ? 'primary' : 'surface'] }]}>
        <AppText {...AXIS_TEXT} centered {...(isChosen && { tone: 'onFill' })}>
          {mark}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center' },
  arrow: { position: 'absolute', width: '100%', alignItems: 'center', justifyContent: 'center' },
  mark: {
    width: '100%',
    maxWidth: 24,
    marginTop: 6,
    paddingVertical: 2,
    borderRadius: radius.control,
  },
});
