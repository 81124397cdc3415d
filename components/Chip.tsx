import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useToneStyles } from '@/contexts/AppearanceContext';
import type { IconName } from '@/theme/icons';
import { radius, space, TOUCH_TARGET } from '@/theme/measures';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** Four fit a row at 320 wide. With larger text, fewer do and the row wraps. */
const SHARED_WIDTH = 64;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` for one of several, `checkbox` for any of several. */
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  icon?: IconName;
  /** Shares its row equally with the others. */
  grow?: boolean;
}

export default function Chip({ label, onPress, role = 'button', selected, icon, grow }: ChipProps) {
  const { fill, edge } = useToneStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      onPress={onPress}
      style={[styles.target, grow && { flexGrow: 1, flexBasis: SHARED_WIDTH * fontScale }]}
    >
      <View
        style={[
          styles.chip,
          grow && styles.narrow,
          selected ? fill.primary : fill.surface,
          selected ? edge.primary : edge.outline,
        ]}
      >
        {icon && <Icon name={icon} size={14} tone={selected ? 'onFill' : 'muted'} />}
        <AppText
          variant="secondary"
          tone={selected ? 'onFill' : 'text'}
          centered
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.tight,
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.between,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  narrow: { paddingHorizontal: 2 },
  label: { flexShrink: 1, fontWeight: '500' },
});
