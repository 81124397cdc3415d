import { useTranslation } from 'react-i18next';

import OptionPicker from '@/components/OptionPicker';
import useDateWords from '@/hooks/useDateWords';
import useToday from '@/hooks/useToday';
import type { BirthdayPart } from '@/rules/people/personEntry';
import { FIRST_DAY, yearNumberOf } from '@/utils/days';
import numbersFrom from '@/utils/numbersFrom';

interface BirthdayPartPickerProps {
  part: BirthdayPart;
  value: number | undefined;
  invalid: boolean;
  onChange: (value: number | undefined) => void;
}

export default function BirthdayPartPicker({ part, ...picker }: BirthdayPartPickerProps) {
  const { t } = useTranslation();
  const dates = useDateWords();
  const today = useToday();
  // Every month offers 31 days, so that the parts can be picked in any order.
  const numbers =
    part === 'birthYear'
      ? numbersFrom(yearNumberOf(FIRST_DAY), yearNumberOf(today)).reverse()
      : numbersFrom(1, part === 'birthMonth' ? 12 : 31);
  const wordFor = (number: number) =>
    part === 'birthMonth'
      ? t('people.birthday.option.birthMonth', { number, name: dates.month(number) })
      : t(`people.birthday.option.${part}`, { number });

  return (
    <OptionPicker
      {...picker}
      label={t(`people.birthday.part.${part}`)}
      options={numbers.map((value) => ({ value, label: wordFor(value) }))}
      // An imported year may be older than any on offer.
      text={picker.value === undefined ? undefined : wordFor(picker.value)}
      isPlaceholder={picker.value === undefined}
      searchLabel={part === 'birthYear' ? t('people.birthday.searchYears') : undefined}
    />
  );
}
