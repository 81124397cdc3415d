import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/contexts/AppearanceContext';
import { fixedColors } from '@/theme/colors';
import { radius, space, TOUCH_TARGET } from '@/theme/measures';

import AppText from './AppText';
import Touchable from './Touchable';

interface ToggleRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  hint?: string;
  disabled?: boolean;
}

/** The whole row is the switch, so that its label is part of the touch target. */
export default function ToggleRow({ label, value, onChange, hint, disabled }: ToggleRowProps) {
  const palette = usePalette();
  return (
    <View>
      <Touchable
        role="switch"
        aria-label={label}
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        <View
          style={[
            styles.track,
            value && styles.trackOn,
            { backgroundColor: value ? palette.primary : palette.outline },
          ]}
        >
          <View style={styles.thumb} />
        </View>
      </Touchable>
      {hint ? (
        <AppText variant="secondary" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.between },
  label: { flex: 1 },
  track: { width: 51, padding: 2, borderRadius: radius.round },
  trackOn: { alignItems: 'flex-end' },
  thumb: {
    width: 27,
    height: 27,
    borderRadius: radius.round,
    backgroundColor: fixedColors.onStage,
  },
});
