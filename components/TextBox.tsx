import { type ReactNode, type Ref, useState } from 'react';
import {
  StyleSheet,
  TextInput,
  type TextInputInstance,
  type TextInputProps,
  View,
} from 'react-native';

import { usePalette } from '@/contexts/AppearanceContext';
import useInputText from '@/hooks/useInputText';
import type { IconName } from '@/theme/icons';
import { space, TOUCH_TARGET, typeScale } from '@/theme/measures';

import FieldBox from './FieldBox';

export interface TextBoxProps extends Omit<TextInputProps, 'maxLength' | 'style' | 'defaultValue'> {
  /** Its accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  icon?: IconName;
  invalid?: boolean;
  /** Inside the box, at its right edge. */
  trailing?: ReactNode;
  /** Keeps the keyboard up on Enter, for a field that hands on to the next. */
  staysFocused?: boolean;
  ref?: Ref<TextInputInstance>;
}

export default function TextBox({
  label,
  value,
  onChangeText,
  icon,
  invalid,
  trailing,
  staysFocused,
  onFocus,
  onBlur,
  ...input
}: TextBoxProps) {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const text = useInputText(value, onChangeText);
  return (
    <FieldBox icon={icon} focused={focused} invalid={invalid}>
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        autoComplete="off"
        placeholderTextColor={palette.muted}
        {...(staysFocused && { submitBehavior: 'submit', blurOnSubmit: false })}
        {...input}
        {...text}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.multiline, { color: palette.text }]}
      />
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    fontSize: typeScale.body.fontSize,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: space.between, textAlignVertical: 'top' },
  trailing: { flexDirection: 'row', alignItems: 'center', marginRight: -space.between },
});
