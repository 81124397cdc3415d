import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import FormField from '@/components/FormField';
import OptionPicker from '@/components/OptionPicker';
import RemindersOffBanner from '@/components/reminders/RemindersOffBanner';
import ToggleRow from '@/components/ToggleRow';
import useEntryField from '@/hooks/editor/useEntryField';
import useEntryStatus from '@/hooks/editor/useEntryStatus';
import useLeadTimeWords from '@/hooks/useLeadTimeWords';
import { requestReminderPermission } from '@/stores/reminderPermission';
import { space } from '@/theme/measures';
import { MAX_REMINDER_DAYS } from '@/types/gift';
import numbersFrom from '@/utils/numbersFrom';

const LEAD_TIMES = numbersFrom(0, MAX_REMINDER_DAYS);

export default function ReminderFields() {
  const { t } = useTranslation();
  const leadTime = useLeadTimeWords();
  const [status] = useEntryStatus();
  const [hasReminder, setHasReminder] = useEntryField('hasReminder');
  const [daysBefore, setDaysBefore] = useEntryField('reminderDaysBefore');
  const isPlan = status === 'planned';
  const isOn = isPlan && hasReminder;
  return (
    <View style={styles.fields}>
      <ToggleRow
        label={t('editor.reminder.label')}
        hint={isPlan ? undefined : t('editor.reminder.plansOnly')}
        disabled={!isPlan}
        value={isOn}
        onChange={(isWanted) => {
          setHasReminder(isWanted);
          if (isWanted) void requestReminderPermission();
        }}
      />
      {isOn && (
        <>
          <FormField label={t('editor.reminder.daysBefore')}>
            <OptionPicker
              label={t('editor.reminder.daysBefore')}
              options={LEAD_TIMES.map((days) => ({ value: days, label: leadTime(days) }))}
              value={daysBefore}
              onChange={setDaysBefore}
            />
          </FormField>
          <RemindersOffBanner />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.gap },
});
