import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import { usePalette } from '@/contexts/AppearanceContext';
import { space } from '@/theme/measures';

interface SettingsSectionProps {
  title: string;
  note?: string;
  /** Rows that run from edge to edge, each with a rule below it. */
  children: ReactNode;
}

export default function SettingsSection({ title, note, children }: SettingsSectionProps) {
  const palette = usePalette();
  return (
    <View style={styles.section}>
      <AppText variant="label" tone="muted" level={2} style={styles.inset}>
        {title}
      </AppText>
      <View style={[styles.rows, { backgroundColor: palette.surface, borderColor: palette.rule }]}>
        {children}
      </View>
      {note ? (
        <AppText variant="secondary" tone="muted" style={styles.inset}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.gap },
  inset: { paddingHorizontal: space.edge },
  rows: { borderTopWidth: 1 },
});
