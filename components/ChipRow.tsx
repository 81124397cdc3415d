import { Children, type ReactNode, useDeferredValue } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '@/theme/measures';

const CHIPS_ACROSS_A_PHONE = 5;

interface ChipRowProps {
  /** Names the group for screen readers. */
  label: string;
  role?: 'group' | 'radiogroup';
  /** Runs to the screen's edges and scrolls sideways, in place of wrapping. */
  scrolls?: boolean;
  children: ReactNode;
}

export default function ChipRow({ label, role = 'group', scrolls, children }: ChipRowProps) {
  // Chips beyond the screen's edge follow a frame later, so their screen opens sooner.
  const mostDrawn = useDeferredValue(Infinity, scrolls ? CHIPS_ACROSS_A_PHONE : undefined);
  const chips = (
    <View role={role} aria-label={label} style={[styles.row, scrolls ? styles.inset : styles.wrap]}>
      {Children.toArray(children).slice(0, mostDrawn)}
    </View>
  );
  if (!scrolls) return chips;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: space.gap },
  wrap: { flexWrap: 'wrap' },
  inset: { paddingHorizontal: space.edge },
  bleed: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.edge },
});
