import { StyleSheet } from 'react-native';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import { usePalette } from '@/contexts/AppearanceContext';
import type { IconName } from '@/theme/icons';
import { radius, space } from '@/theme/measures';

interface PhotoSourceButtonProps {
  icon: IconName;
  label: string;
  /** Half a row, while there are no photos. Otherwise it is the size of a photo. */
  isWide: boolean;
  disabled: boolean;
  onPress: () => void;
}

export default function PhotoSourceButton({
  icon,
  label,
  isWide,
  disabled,
  onPress,
}: PhotoSourceButtonProps) {
  const palette = usePalette();
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, isWide && styles.wide, { borderColor: palette.outline }]}
    >
      <Icon name={icon} size={20} tone="primary" />
      <AppText
        variant={isWide ? 'label' : 'caption'}
        tone="primary"
        strong
        centered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.tile,
  },
  wide: { minHeight: 72, flexDirection: 'row', gap: space.gap, padding: space.tight },
  label: { flexShrink: 1 },
});
