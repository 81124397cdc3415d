import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import RemindersOffBanner from '@/components/reminders/RemindersOffBanner';
import ToggleRow from '@/components/ToggleRow';
import useDateWords from '@/hooks/useDateWords';
import useSettings from '@/hooks/useSettings';
import type { PersonEntry } from '@/rules/people/personEntry';
import { requestReminderPermission } from '@/stores/reminderPermission';

const HINTS = {
  none: 'needsBirthday',
  full: 'onTheDay',
  monthDay: 'onTheDay',
  month: 'onTheFirst',
} as const;

export default function BirthdayReminderField() {
  const { t } = useTranslation();
  const dates = useDateWords();
  const { reminderTime } = useSettings();
  const { field } = useController<PersonEntry, 'birthdayReminder'>({ name: 'birthdayReminder' });
  const { birthdayPrecision } = useWatch<PersonEntry, 'birthday'>({ name: 'birthday' });
  const hint = t(`people.reminder.${HINTS[birthdayPrecision]}`, { time: dates.time(reminderTime) });
  return (
    <>
      <ToggleRow
        label={t('people.reminder.label')}
        hint={field.value ? hint : undefined}
        value={field.value}
        onChange={(isOn) => {
          field.onChange(isOn);
          if (isOn) void requestReminderPermission();
        }}
      />
      {field.value && <RemindersOffBanner />}
    </>
  );
}
