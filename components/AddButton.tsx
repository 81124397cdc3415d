import { StyleSheet } from 'react-native';

import { usePalette } from '@/contexts/AppearanceContext';
import { shadows } from '@/theme/colors';
import { radius, space } from '@/theme/measures';

import Icon from './Icon';
import Touchable from './Touchable';

const SIZE = 56;

/** The room that a list leaves at its end, so that the button covers none of it. */
export const ADD_BUTTON_CLEARANCE = SIZE + 2 * space.edge;

interface AddButtonProps {
  label: string;
  onPress: () => void;
}

export default function AddButton({ label, onPress }: AddButtonProps) {
  const palette = usePalette();
  return (
    <Touchable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: palette.primary }]}
    >
      <Icon name="plus" size={20} tone="onFill" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    zIndex: 1,
    right: space.edge,
    bottom: space.edge,
    width: SIZE,
    height: SIZE,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: shadows.floating,
  },
});
