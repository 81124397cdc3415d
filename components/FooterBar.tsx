import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/contexts/AppearanceContext';
import { space } from '@/theme/measures';

import ButtonRow from './ButtonRow';

export default function FooterBar({ children }: { children: ReactNode }) {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        {
          paddingBottom: bottom + space.gap,
          backgroundColor: palette.surface,
          borderColor: palette.rule,
        },
      ]}
    >
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: space.gap, paddingHorizontal: space.edge, borderTopWidth: 1 },
});
