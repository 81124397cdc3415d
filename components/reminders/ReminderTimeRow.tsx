import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import FieldError from '@/components/FieldError';
import Icon from '@/components/Icon';
import MomentPicker from '@/components/MomentPicker';
import { usePalette } from '@/contexts/AppearanceContext';
import useAttempt from '@/hooks/useAttempt';
import useDateWords from '@/hooks/useDateWords';
import useSettings from '@/hooks/useSettings';
import { changeSettings } from '@/stores/journalStore';
import { space } from '@/theme/measures';

export default function ReminderTimeRow() {
  const { t } = useTranslation();
  const palette = usePalette();
  const dates = useDateWords();
  const attempt = useAttempt();
  const { reminderTime } = useSettings();
  // Shown until it is stored, so that the picker never jumps back under the user's finger.
  const [unsaved, setUnsaved] = useState<string>();

  const pick = async (time: string) => {
    setUnsaved(time);
    if (time === '') return;
    await attempt(changeSettings({ reminderTime: time }));
    setUnsaved((latest) => (latest === time ? undefined : latest));
  };

  return (
    <View style={[styles.row, { borderColor: palette.rule }]}>
      <View style={styles.icon}>
        <Icon name="clock-o" size={18} tone="primary" />
      </View>
      <View style={styles.content}>
        <AppText style={styles.label}>{t('reminders.time')}</AppText>
        <MomentPicker
          mode="time"
          label={t('reminders.time')}
          value={unsaved ?? reminderTime}
          invalid={unsaved === ''}
          onChange={pick}
        />
        {unsaved === '' && (
          <View style={styles.error}>
            <FieldError
              message={t('reminders.timeUnfinished', { time: dates.time(reminderTime) })}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.between,
    paddingVertical: space.gap,
    paddingHorizontal: space.edge,
    borderBottomWidth: 1,
  },
  icon: { width: 24, alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.gap,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  error: { width: '100%' },
});
