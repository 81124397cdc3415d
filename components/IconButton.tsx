import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '@/theme/measures';
import type { IconName } from '@/theme/icons';

import Icon from './Icon';
import Touchable from './Touchable';

interface IconButtonProps extends Omit<ComponentProps<typeof Icon>, 'name'> {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export default function IconButton({ icon, label, onPress, disabled, ...look }: IconButtonProps) {
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} size={20} tone="primary" {...look} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
