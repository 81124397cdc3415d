import type { ReactNode } from 'react';
import { Modal, StyleSheet, View, type ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/contexts/AppearanceContext';
import { fixedColors } from '@/theme/colors';
import { space } from '@/theme/measures';

interface OverlayProps {
  label: string;
  place: 'center' | 'flex-end';
  panelStyle: ViewProps['style'];
  onClose: () => void;
  children: ReactNode;
}

/**
 * A panel over a scrim, shown for as long as it is mounted. The modal itself is not animated, as
 * iOS cannot present one while another is still fading out.
 */
export default function Overlay({ label, place, panelStyle, onClose, children }: OverlayProps) {
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const isStill = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={(event) => {
          // Else a browser follows the touch with a click on whatever lay beneath.
          event.preventDefault();
          onClose();
        }}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <Animated.View
          style={[
            styles.layer,
            { justifyContent: place, paddingTop: top + 2 * space.section },
            !isStill && rise,
          ]}
        >
          <View
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              { backgroundColor: palette.surface, boxShadow: `0 0 0 1px ${palette.rule}` },
              panelStyle,
            ]}
          >
            {children}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const rise = {
  animationName: { from: { transform: [{ translateY: 24 }] } },
  animationDuration: 140,
  animationTimingFunction: 'ease-out' as const,
};

const styles = StyleSheet.create({
  scrim: { backgroundColor: fixedColors.scrim },
  layer: { flex: 1, pointerEvents: 'box-none' },
  panel: { flexShrink: 1, alignSelf: 'center' },
});
