import { useIsFocused } from 'expo-router';
import { type ReactNode, useDeferredValue } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import AppearanceSwitch from './AppearanceSwitch';
import ScreenFrame from './ScreenFrame';

interface TabFrameProps {
  title: string;
  children: ReactNode;
}

export default function TabFrame({ title, children }: TabFrameProps) {
  const isFocused = useIsFocused();
  // A tab that starts out of sight is drawn in the background, where a tap can interrupt it.
  const isDrawn = useDeferredValue(true, isFocused) || isFocused;
  // A browser would go on painting the tabs that lie behind the chosen one.
  const isCovered = !isFocused && Platform.OS === 'web';
  return (
    <View style={[styles.tab, isCovered && styles.covered]}>
      <ScreenFrame title={title} actions={<AppearanceSwitch />}>
        {isDrawn && children}
      </ScreenFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  covered: { visibility: 'hidden' },
});
