import { StyleSheet, View, type ViewProps } from 'react-native';

import { useToneStyles } from '@/contexts/AppearanceContext';
import { shadows } from '@/theme/colors';
import { radius, space } from '@/theme/measures';

export default function Card({ style, ...view }: ViewProps) {
  const { fill } = useToneStyles();
  return <View {...view} style={[styles.card, fill.surface, style]} />;
}

const styles = StyleSheet.create({
  card: { padding: space.edge, borderRadius: radius.card, boxShadow: shadows.card },
});
