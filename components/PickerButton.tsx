import { Keyboard, Platform, StyleSheet } from 'react-native';

import type { IconName } from '@/theme/icons';

import AppText from './AppText';
import FieldBox from './FieldBox';
import Icon from './Icon';
import Touchable from './Touchable';

interface PickerButtonProps {
  label: string;
  text: string;
  isPlaceholder?: boolean;
  icon?: IconName;
  invalid?: boolean;
  onPress: () => void;
}

/** A field that shows a value, and opens something to change it. */
export default function PickerButton({
  label,
  text,
  isPlaceholder,
  icon,
  invalid,
  onPress,
}: PickerButtonProps) {
  return (
    <Touchable
      role="combobox"
      aria-label={label}
      aria-haspopup="dialog"
      // While its dialog is open, the field is out of reach behind it.
      aria-expanded={false}
      accessibilityValue={{ text }}
      onPress={() => {
        if (Platform.OS !== 'web') Keyboard.dismiss();
        onPress();
      }}
    >
      <FieldBox icon={icon} invalid={invalid}>
        <AppText tone={isPlaceholder ? 'muted' : 'text'} numberOfLines={1} style={styles.text}>
          {text}
        </AppText>
        {!icon && <Icon name="chevron-down" size={12} />}
      </FieldBox>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1 },
});
