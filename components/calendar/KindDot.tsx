import { StyleSheet, View } from 'react-native';

import { useToneStyles } from '@/contexts/AppearanceContext';
import type { ItemKind } from '@/rules/agenda/datedItems';
import { fixedColors } from '@/theme/colors';
import { radius } from '@/theme/measures';

import { kindLooks } from './kindLooks';

/** Each kind has a shape of its own, for those who cannot tell the colours apart. */
export default function KindDot({ kind }: { kind: ItemKind }) {
  const { fill, edge } = useToneStyles();
  const { tone } = kindLooks[kind];
  return <View style={[styles.dot, fill[tone], edge[tone], styles[kind]]} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8 },
  birthday: { transform: [{ rotate: '45deg' }, { scale: 0.8 }] },
  plan: { borderRadius: radius.round, borderWidth: 2, backgroundColor: fixedColors.clear },
  thankYou: { borderRadius: 1, transform: [{ scale: 0.875 }] },
  done: { borderRadius: radius.round },
});
