import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import Chip from '@/components/Chip';
import ChipRow from '@/components/ChipRow';
import FormField from '@/components/FormField';
import { BIRTHDAY_PARTS, type BirthdayProblem, type PersonEntry } from '@/rules/people/personEntry';
import { space } from '@/theme/measures';
import { type Birthday, birthdaySchema } from '@/types/person';

import BirthdayPartPicker from './BirthdayPartPicker';
import BirthdayShortcut from './BirthdayShortcut';

/** What was picked stays in the form when the precision changes, until the save trims it. */
export default function BirthdayField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController<PersonEntry, 'birthday'>({ name: 'birthday' });
  const birthday = field.value;
  const parts = BIRTHDAY_PARTS[birthday.birthdayPrecision];
  const problem = fieldState.error?.message as BirthdayProblem | undefined;
  const change = (changed: Partial<Birthday>) => field.onChange({ ...birthday, ...changed });

  return (
    <FormField
      label={t('people.birthday.label')}
      error={problem && t(`people.birthday.problem.${problem}`)}
    >
      <ChipRow role="radiogroup" label={t('people.birthday.label')}>
        {birthdaySchema.shape.birthdayPrecision.options.map((birthdayPrecision) => (
          <View key={birthdayPrecision} style={styles.precision}>
            <Chip
              role="radio"
              label={t(`people.birthday.precision.${birthdayPrecision}`)}
              selected={birthdayPrecision === birthday.birthdayPrecision}
              onPress={() => change({ birthdayPrecision })}
            />
          </View>
        ))}
      </ChipRow>
      {parts.length > 0 && (
        <View style={styles.parts}>
          {parts.map((part) => (
            <View key={part} style={styles.part}>
              <BirthdayPartPicker
                part={part}
                value={birthday[part]}
                invalid={problem === part || problem === 'noSuchDay' || problem === 'inFuture'}
                onChange={(value) => change({ [part]: value })}
              />
            </View>
          ))}
        </View>
      )}
      {Platform.OS !== 'web' && birthday.birthdayPrecision === 'full' && (
        <BirthdayShortcut birthday={birthday} onChange={change} />
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  precision: { flexGrow: 1, flexBasis: '40%' },
  parts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
  part: { flexGrow: 1 },
});
