import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/measures';

interface StageBarProps {
  start?: ReactNode;
  end?: ReactNode;
  /** Stays in the middle, whatever stands at the ends. */
  children?: ReactNode;
}

export default function StageBar({ start, end, children }: StageBarProps) {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>{start}</View>
      {children}
      <View style={[styles.side, styles.end]}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.gap,
    pointerEvents: 'box-none',
  },
  side: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  end: { justifyContent: 'flex-end' },
});
