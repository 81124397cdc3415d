import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import { usePalette } from '@/contexts/AppearanceContext';
import { radius, space } from '@/theme/measures';

interface BackupProgressBarProps {
  label: string;
  percent: number;
}

export default function BackupProgressBar({ label, percent }: BackupProgressBarProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.whole}
    >
      <View style={[styles.track, { backgroundColor: palette.rule }]}>
        <View style={{ width: `${percent}%`, backgroundColor: palette.primary }} />
      </View>
      <View style={styles.figure}>
        {/* Deriving the key takes a phone some seconds, and reports no progress. */}
        {percent === 0 && <ActivityIndicator aria-hidden color={palette.primary} />}
        <AppText variant="label" tone="muted" style={styles.words}>
          {percent === 0
            ? t('backup.progress.preparing')
            : t('backup.progress.percent', { percent })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { width: 272, maxWidth: '100%', gap: space.between },
  track: { height: 8, flexDirection: 'row', borderRadius: radius.round, overflow: 'hidden' },
  figure: { flexDirection: 'row', justifyContent: 'center', gap: space.gap },
  words: { flexShrink: 1 },
});
