import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Chip from '@/components/Chip';
import ChipRow from '@/components/ChipRow';
import FormField from '@/components/FormField';
import MomentPicker from '@/components/MomentPicker';
import SegmentedChoice from '@/components/SegmentedChoice';
import useEntryField from '@/hooks/editor/useEntryField';
import useEntryStatus from '@/hooks/editor/useEntryStatus';
import useToday from '@/hooks/useToday';
import { statusIcons } from '@/theme/icons';
import { space } from '@/theme/measures';
import { shiftDay } from '@/utils/days';

const STATUS_TONES = [
  ['done', 'primary'],
  ['planned', 'warning'],
] as const;

/** The date, and the status that follows it until the user sets one. */
export default function DateField() {
  const { t } = useTranslation();
  const today = useToday();
  const [date, setDate, problem] = useEntryField('date');
  const [status, setStatus] = useEntryStatus();
  const nearDays = [
    { label: t('editor.today'), day: today },
    { label: t('editor.yesterday'), day: shiftDay(today, -1) },
  ];
  return (
    <>
      <FormField label={t('editor.date')} error={problem && t('editor.notADay')}>
        <View style={styles.row}>
          <View style={styles.picker}>
            <MomentPicker
              mode="date"
              label={t('editor.date')}
              invalid={problem !== undefined}
              value={date}
              onChange={setDate}
            />
          </View>
          <ChipRow role="radiogroup" label={t('editor.nearDays')}>
            {nearDays.map(({ label, day }) => (
              <Chip
                key={label}
                role="radio"
                label={label}
                selected={day === date}
                onPress={() => setDate(day)}
              />
            ))}
          </ChipRow>
        </View>
      </FormField>
      <SegmentedChoice
        label={t('editor.status')}
        segments={STATUS_TONES.map(([value, tone]) => ({
          value,
          tone,
          label: t(`gifts.status.${value}`),
          icon: statusIcons[value],
        }))}
        value={status}
        onChange={setStatus}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.gap,
    rowGap: space.tight,
  },
  picker: { flexGrow: 1 },
});
