import { StyleSheet, View } from 'react-native';
import type { CalendarProps, DateData } from 'react-native-calendars';

import AppText from '@/components/AppText';
import Touchable from '@/components/Touchable';
import { useToneStyles } from '@/contexts/AppearanceContext';
import { ITEM_KINDS } from '@/rules/agenda/datedItems';
import { fixedColors } from '@/theme/colors';
import { radius, TOUCH_TARGET } from '@/theme/measures';

import KindDot from './KindDot';

interface DayCellProps extends Pick<CalendarProps, 'marking' | 'onPress'> {
  date?: DateData;
}

export default function DayCell({ date, marking = {}, onPress }: DayCellProps) {
  const { fill, edge, tint } = useToneStyles();
  const { selected = false, today, dots = [], accessibilityLabel } = marking;
  const number = (
    <AppText tone={today ? 'onFill' : 'text'} strong={selected || today} maxFontSizeMultiplier={2}>
      {date?.day}
    </AppText>
  );
  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel}
      // A button is "selected" on phones, and "pressed" in browsers.
      accessibilityState={{ selected }}
      aria-pressed={selected}
      onPress={() => onPress?.(date)}
      style={[styles.cell, selected && [edge.primary, tint.primary]]}
    >
      {today ? <View style={[styles.today, fill.primary]}>{number}</View> : number}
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
  today: { minWidth: 30, alignItems: 'center', borderRadius: radius.card },
  dots: { height: 8, flexDirection: 'row', gap: 2 },
});
