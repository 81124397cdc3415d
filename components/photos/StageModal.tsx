import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, View, type ViewProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fixedColors } from '@/theme/colors';

interface StageModalProps {
  label: string;
  onClose: () => void;
  onKeyDown?: ViewProps['onKeyDown'];
  /** Lies behind the children, and runs to the screen's very edges. */
  scene?: ReactNode;
  children: ReactNode;
}

/** The black, full screen of the camera and the viewer, shown for as long as it is mounted. */
export default function StageModal({
  label,
  onClose,
  onKeyDown,
  scene,
  children,
}: StageModalProps) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <View
          // A click then leaves the focus in here, where keys are heard.
          tabIndex={-1}
          onAccessibilityEscape={onClose}
          onKeyDown={onKeyDown}
          style={styles.stage}
        >
          {scene}
          <View style={[styles.controls, insets]}>{children}</View>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, outlineStyle: 'solid', outlineWidth: 0, backgroundColor: fixedColors.stage },
  controls: { position: 'absolute', justifyContent: 'space-between', pointerEvents: 'box-none' },
});
