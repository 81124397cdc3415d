import { useTranslation } from 'react-i18next';

import MomentPicker from '@/components/MomentPicker';
import useToday from '@/hooks/useToday';
import type { Birthday } from '@/types/person';
import { dayOf, daysInMonth, yearNumberOf } from '@/utils/days';

interface BirthdayShortcutProps {
  birthday: Birthday;
  onChange: (parts: Partial<Birthday>) => void;
}

/** Sets all three parts from the phone's own calendar, which opens near what is picked so far. */
export default function BirthdayShortcut({ birthday, onChange }: BirthdayShortcutProps) {
  const { t } = useTranslation();
  const today = useToday();
  const year = birthday.birthYear ?? yearNumberOf(today);
  const month = birthday.birthMonth ?? 1;
  return (
    <MomentPicker
      mode="date"
      label={t('people.birthday.label')}
      text={t('people.birthday.fromCalendar')}
      value={dayOf(year, month, Math.min(birthday.birthDay ?? 1, daysInMonth(year, month)))}
      onChange={(day) => {
        const [birthYear, birthMonth, birthDay] = day.split('-').map(Number);
        onChange({ birthYear, birthMonth, birthDay });
      }}
    />
  );
}
