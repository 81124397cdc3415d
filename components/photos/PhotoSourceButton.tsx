import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import { usePalette } from '@/contexts/AppearanceContext';
import type { IconName } from '@/theme/icons';
import { radius, space } from '@/theme/measures';

/** Five Japanese characters stay on one line, and longer words wrap clear of the edge. */
const CAPTION_WIDTH = 68;

interface PhotoSourceButtonProps {
  icon: IconName;
  label: string;
  /** Half a row, while there are no photos. Otherwise it is the size of a photo. */
  isWide: boolean;
  disabled: boolean;
  busy?: boolean;
  onPress: () => void;
}

export default function PhotoSourceButton({
  icon,
  label,
  isWide,
  disabled,
  busy,
  onPress,
}: PhotoSourceButtonProps) {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, isWide && styles.wide, { borderColor: palette.outline }]}
    >
      <View style={!isWide && styles.upperHalf}>
        {busy ? (
          <ActivityIndicator aria-hidden color={palette.primary} />
        ) : (
          <Icon name={icon} size={20} tone="primary" />
        )}
      </View>
      <AppText
        variant={isWide ? 'label' : 'caption'}
        tone="primary"
        strong
        centered
        style={isWide ? styles.label : [styles.lowerHalf, { maxWidth: CAPTION_WIDTH * fontScale }]}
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
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.tile,
  },
  wide: { minHeight: 72, flexDirection: 'row', gap: space.gap, padding: space.tight },
  // Fixed shares keep the two buttons' icons level, however their words wrap.
  upperHalf: { height: '46%', justifyContent: 'flex-end', paddingBottom: 2 },
  lowerHalf: { minHeight: '54%' },
  label: { flexShrink: 1 },
});
