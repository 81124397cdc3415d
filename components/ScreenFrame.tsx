import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/contexts/AppearanceContext';

import FooterBar from './FooterBar';
import TopBar, { type TopBarProps } from './TopBar';

interface ScreenFrameProps extends TopBarProps {
  /** Buttons, fixed at the foot. */
  footer?: ReactNode;
  children: ReactNode;
}

export default function ScreenFrame({ footer, children, ...topBar }: ScreenFrameProps) {
  const palette = usePalette();
  return (
    <View style={[styles.fill, { backgroundColor: palette.page }]}>
      <TopBar {...topBar} />
      <View style={styles.fill}>{children}</View>
      {footer ? <FooterBar>{footer}</FooterBar> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
