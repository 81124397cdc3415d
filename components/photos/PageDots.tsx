import { StyleSheet, View } from 'react-native';

import { fixedColors } from '@/theme/colors';
import { radius, space } from '@/theme/measures';

interface PageDotsProps {
  page: number;
  total: number;
}

export default function PageDots({ page, total }: PageDotsProps) {
  return (
    <View aria-hidden style={styles.pill}>
      {Array.from({ length: total }, (_, index) => (
        <View key={index} style={[styles.dot, index !== page && styles.faint]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    bottom: space.gap,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: 7,
    paddingVertical: 5,
    borderRadius: radius.round,
    backgroundColor: fixedColors.scrim,
    pointerEvents: 'none',
  },
  dot: { width: 7, height: 7, borderRadius: radius.round, backgroundColor: fixedColors.onStage },
  faint: { opacity: 0.5 },
});
