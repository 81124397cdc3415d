import { type ReactNode, useRef, useState } from 'react';
import { type HostInstance, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/contexts/AppearanceContext';
import { FormErrorContext } from '@/contexts/FormErrorContext';
import { space } from '@/theme/measures';

import FooterBar from './FooterBar';
import ScreenFrame from './ScreenFrame';
import type { TopBarProps } from './TopBar';

/** Keeps the rest of the field in view and, where the phone is tall enough, its suggestions. */
const roomBelowCaret = (windowHeight: number) =>
  Math.max(24, Math.min(180, windowHeight / 2 - 260));

interface FormFrameProps extends TopBarProps {
  /** Buttons, which ride above the keyboard. */
  footer: ReactNode;
  /** Fixed between the top bar and the fields. */
  header?: ReactNode;
  /** Fixed above the footer. */
  keyboardBar?: ReactNode;
  /** How often saving was tried. Each time it goes up, the form scrolls to its first error. */
  attempt?: number;
  children: ReactNode;
}

export default function FormFrame({
  footer,
  header,
  keyboardBar,
  attempt = 0,
  children,
  ...topBar
}: FormFrameProps) {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [footHeight, setFootHeight] = useState(0);
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);
  const fields = useRef<HostInstance>(null);
  const revealedAttempt = useRef(0);

  const reveal = (field: HostInstance) => {
    if (revealedAttempt.current === attempt || !fields.current) return;
    revealedAttempt.current = attempt;
    field.measureLayout(fields.current, (_left, top) =>
      scroll.current?.scrollTo({ y: top - space.edge, animated: false }),
    );
  };

  return (
    <ScreenFrame {...topBar}>
      <View style={[styles.fill, { backgroundColor: palette.surface }]}>
        {header}
        <KeyboardAwareScrollView
          ref={scroll}
          bottomOffset={footHeight - bottom + roomBelowCaret(height)}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
        >
          <View ref={fields} collapsable={false} style={styles.fields}>
            <FormErrorContext value={{ attempt, reveal }}>{children}</FormErrorContext>
          </View>
        </KeyboardAwareScrollView>
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View onLayout={({ nativeEvent }) => setFootHeight(nativeEvent.layout.height)}>
            {keyboardBar}
            <FooterBar>{footer}</FooterBar>
          </View>
        </KeyboardStickyView>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fields: { padding: space.edge, gap: space.edge },
});
