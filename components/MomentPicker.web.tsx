import { type CSSProperties, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/contexts/AppearanceContext';
import useDateWords from '@/hooks/useDateWords';
import { TOUCH_TARGET, typeScale } from '@/theme/measures';
import { FIRST_DAY, isPickableDay, LAST_DAY } from '@/utils/days';

import AppText from './AppText';
import FieldBox from './FieldBox';
import type { MomentPickerProps } from './MomentPicker.types';

/** The browser's input speaks the browser's language, so it shows only while it has the focus. */
export default function MomentPicker({ label, mode, value, onChange, invalid }: MomentPickerProps) {
  const dates = useDateWords();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const isDate = mode === 'date';
  const isWhole = isDate ? isPickableDay(value) : value !== '';
  const showsWords = isWhole && !focused;
  return (
    <FieldBox icon={isDate ? 'calendar' : 'clock-o'} focused={focused} invalid={invalid}>
      <View style={styles.value}>
        <AppText aria-hidden numberOfLines={1} style={!showsWords && styles.unseen}>
          {isWhole && (isDate ? dates.day(value) : dates.time(value))}
        </AppText>
        <input
          type={mode}
          aria-label={label}
          aria-invalid={invalid}
          value={value}
          {...(isDate && { min: FIRST_DAY, max: LAST_DAY })}
          onChange={(event) => onChange(event.target.value)}
          onClick={(event) => event.currentTarget.showPicker()}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{ ...inputStyle, color: palette.text, opacity: showsWords ? 0 : 1 }}
        />
      </View>
    </FieldBox>
  );
}

const inputStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: 'system-ui',
  fontSize: typeScale.body.fontSize,
  cursor: 'pointer',
};

const styles = StyleSheet.create({
  value: { flexGrow: 1, minWidth: 104, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  unseen: { opacity: 0 },
});
