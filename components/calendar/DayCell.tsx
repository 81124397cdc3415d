import { StyleSheet, View } from 'react-native';
import type { CalendarProps, DateData } from 'react-native-calendars';

import AppText from '@/components/AppText';
import Touchable from '@/components/Touchable';
import { usePalette } from '@/contexts/AppearanceContext';
import { ITEM_KINDS } from '@/rules/agenda/datedItems';
import { fixedColors, tintOf } from '@/theme/colors';
import { radius, TOUCH_TARGET } from '@/theme/measures';

import KindDot from './KindDot';

interface DayCellProps extends Pick<CalendarProps, 'marking' | 'onPress'> {
  date?: DateData;
}

export default function DayCell({ date, marking = {}, onPress }: DayCellProps) {
  const palette = usePalette();
  const { selected = false, today, dots = [], accessibilityLabel } = marking;
  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel}
      // A button is "selected" on phones, and "pressed" in browsers.
      accessibilityState={{ selected }}
      aria-pressed={selected}
      onPress={() => onPress?.(date)}
      style={[
        styles.cell,
        selected && { borderColor: palette.primary, backgroundColor: tintOf(palette, 'primary') },
      ]}
    >
      <View style={[styles.number, today && { backgroundColor: palette.primary }]}>
        <AppText
          tone={today ? 'onFill' : 'text'}
          strong={selected || today}
          maxFontSizeMultiplier={2}
        >
          {date?.day}
        </AppText>
      </View>
      <View style={styles.dots}>
        {ITEM_KINDS.filter((kind) => dots.some(({ key }) => key === kind)).map((kind) => (
          <KindDot key={kind} kind={kind} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: fixedColors.clear,
    borderRadius: radius.control,
  },
  number: { minWidth: 30, alignItems: 'center', borderRadius: radius.card },
  dots: { height: 8, flexDirection: 'row', gap: 2 },
});
