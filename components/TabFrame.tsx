import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import AppearanceSwitch from './AppearanceSwitch';
import ScreenFrame from './ScreenFrame';

interface TabFrameProps {
  title: string;
  children: ReactNode;
}

export default function TabFrame({ title, children }: TabFrameProps) {
  // A browser would go on painting the tabs that lie behind the chosen one.
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  return (
    <View style={[styles.tab, isCovered && styles.covered]}>
      <ScreenFrame title={title} actions={<AppearanceSwitch />}>
        {children}
      </ScreenFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  covered: { visibility: 'hidden' },
});
