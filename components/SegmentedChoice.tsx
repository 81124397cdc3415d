import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/contexts/AppearanceContext';
import type { Tone } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { radius, space, TOUCH_TARGET } from '@/theme/measures';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

interface SegmentedChoiceProps<Value> {
  label: string;
  segments: readonly { value: Value; label: string; icon: IconName; tone: Tone }[];
  value: Value;
  onChange: (value: Value) => void;
}

export default function SegmentedChoice<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedChoiceProps<Value>) {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {segments.map((segment, index) => {
        const isChosen = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={isChosen}
            onPress={() => onChange(segment.value)}
            style={[
              styles.segment,
              index === 0 && styles.first,
              index === segments.length - 1 && styles.last,
              isChosen
                ? { backgroundColor: palette[segment.tone], borderColor: palette[segment.tone] }
                : { borderColor: palette.outline },
            ]}
          >
            <Icon name={segment.icon} size={14} tone={isChosen ? 'onFill' : segment.tone} />
            <AppText strong={isChosen} tone={isChosen ? 'onFill' : 'text'} style={styles.label}>
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  segment: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.gap,
    padding: space.tight,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  first: {
    borderLeftWidth: 1,
    borderTopLeftRadius: radius.control,
    borderBottomLeftRadius: radius.control,
  },
  last: {
    borderRightWidth: 1,
    borderTopRightRadius: radius.control,
    borderBottomRightRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
