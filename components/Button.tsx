import { ActivityIndicator, StyleSheet } from 'react-native';

import { usePalette } from '@/contexts/AppearanceContext';
import { fixedColors, type Tone } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { radius, space, TOUCH_TARGET } from '@/theme/measures';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  look?: 'filled' | 'outlined' | 'plain';
  /** `text` gives the quiet look of Cancel. */
  tone?: Tone;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** Shares the width of a `ButtonRow`. */
  grow?: boolean;
}

export default function Button({
  label,
  onPress,
  look = 'filled',
  tone = 'primary',
  icon,
  disabled,
  busy,
  grow,
}: ButtonProps) {
  const palette = usePalette();
  const ink = look === 'filled' ? 'onFill' : tone;
  const edge = palette[tone === 'text' ? 'outline' : tone];
  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        look === 'plain' ? styles.plain : { borderColor: edge },
        grow && styles.grow,
        { backgroundColor: look === 'filled' ? palette[tone] : fixedColors.clear },
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[ink]} />}
      {icon && !busy && <Icon name={icon} tone={ink} />}
      <AppText strong centered tone={ink} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.gap,
    paddingHorizontal: space.between,
    paddingVertical: space.gap,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  plain: { minHeight: TOUCH_TARGET, borderWidth: 0, paddingHorizontal: space.gap },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1 },
});
