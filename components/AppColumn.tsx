import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette, useScheme } from '@/contexts/AppearanceContext';
import { COLUMN_WIDTH } from '@/theme/measures';

/** On a tablet or a desktop, the app is one centred column. */
export default function AppColumn({ children }: { children: ReactNode }) {
  const palette = usePalette();
  const scheme = useScheme();
  return (
    <View style={[styles.window, { backgroundColor: palette.page }]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View role="main" style={[styles.column, { boxShadow: `0 0 0 1px ${palette.rule}` }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
});
