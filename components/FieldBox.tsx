import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/contexts/AppearanceContext';
import type { IconName } from '@/theme/icons';
import { FIELD_HEIGHT, radius, space } from '@/theme/measures';

import Icon from './Icon';

interface FieldBoxProps {
  icon?: IconName;
  focused?: boolean;
  invalid?: boolean;
  children: ReactNode;
}

/** The outline that every kind of field shares. */
export default function FieldBox({ icon, focused, invalid, children }: FieldBoxProps) {
  const palette = usePalette();
  const edge = palette[invalid ? 'danger' : focused ? 'primary' : 'outline'];
  return (
    <View
      style={[
        styles.box,
        { borderColor: edge, backgroundColor: palette.surface },
        (focused || invalid) && { boxShadow: `inset 0 0 0 1px ${edge}` },
      ]}
    >
      {icon && <Icon name={icon} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.between,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
