import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import useAnnouncement from '@/hooks/useAnnouncement';
import type { IconName } from '@/theme/icons';
import { space } from '@/theme/measures';

interface BackupOutcomeProps {
  icon: IconName;
  heading: string;
  hint: string;
  children: ReactNode;
}

/** The page that follows a progress bar. */
export default function BackupOutcome({ icon, heading, hint, children }: BackupOutcomeProps) {
  useAnnouncement(heading);
  return (
    // It may hold no control, and a keyboard must still be able to scroll it.
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <View role="alert" style={styles.top}>
        <Icon name={icon} size={48} tone="primary" />
        <AppText variant="title" level={2} centered>
          {heading}
        </AppText>
        <AppText tone="muted" centered>
          {hint}
        </AppText>
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.between, padding: space.edge },
  top: { alignItems: 'center', gap: space.tight, paddingVertical: space.gap },
});
