import type { Ref } from 'react';
import {
  type HostInstance,
  Platform,
  Pressable,
  type PressableProps,
  StyleSheet,
  type ViewProps,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'role' | 'style' | 'onPress'> {
  role: NonNullable<PressableProps['role']>;
  style?: ViewProps['style'];
  onPress: () => void;
  ref?: Ref<HostInstance>;
}

export default function Touchable({
  role,
  style,
  disabled,
  onPress,
  ...pressable
}: TouchableProps) {
  // In a browser, Pressable takes the space bar for buttons only.
  const needsSpaceBar = Platform.OS === 'web' && role !== 'button' && role !== 'link' && !disabled;
  const pressOnSpace: PressableProps['onKeyDown'] = (event) => {
    if (event.nativeEvent.key !== ' ') return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => void onPress()}
      onKeyDown={needsSpaceBar ? pressOnSpace : undefined}
      {...pressable}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
