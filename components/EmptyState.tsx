import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { usePalette } from '@/contexts/AppearanceContext';
import { tintOf, type Tone } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { radius, space } from '@/theme/measures';

import AppText from './AppText';
import Icon from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint: string;
  tone?: Tone;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export default function EmptyState({
  icon,
  title,
  hint,
  tone = 'primary',
  children,
}: EmptyStateProps) {
  const palette = usePalette();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={[styles.disc, { backgroundColor: tintOf(palette, tone) }]}>
        <Icon name={icon} size={56} tone={tone} />
      </View>
      <AppText variant="title" level={2} centered>
        {title}
      </AppText>
      <AppText tone="muted" centered style={styles.hint}>
        {hint}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.gap,
    padding: space.section,
  },
  disc: {
    width: 112,
    height: 112,
    marginBottom: space.between,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  hint: { maxWidth: 320 },
  actions: { minWidth: 144, maxWidth: '100%', marginTop: space.between, gap: space.gap },
});
