import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { usePalette, useScheme } from '@/contexts/AppearanceContext';
import useDateWords from '@/hooks/useDateWords';
import useLanguage from '@/hooks/useLanguage';
import { space } from '@/theme/measures';
import { FIRST_DAY, LAST_DAY, localDayAt, localInstantOn, localTimeAt } from '@/utils/days';

import Button from './Button';
import type { MomentPickerProps } from './MomentPicker.types';
import PickerButton from './PickerButton';
import Sheet from './Sheet';

/** Clocks change at night and in spring or autumn, so these always exist. */
const NOON = '12:00';
const MIDWINTER = '2001-01-15';

export default function MomentPicker({
  label,
  mode,
  value,
  onChange,
  invalid,
  text,
}: MomentPickerProps) {
  const { t } = useTranslation();
  const dates = useDateWords();
  const language = useLanguage();
  const palette = usePalette();
  const scheme = useScheme();
  const [isOpen, setOpen] = useState(false);

  const isDate = mode === 'date';
  const picker = {
    mode,
    value: isDate ? localInstantOn(value, NOON) : localInstantOn(MIDWINTER, value),
    onValueChange: (_event: unknown, picked: Date) =>
      onChange(isDate ? localDayAt(picked) : localTimeAt(picked)),
    ...(isDate && {
      minimumDate: localInstantOn(FIRST_DAY, NOON),
      maximumDate: localInstantOn(LAST_DAY, NOON),
    }),
  };

  return (
    <>
      <PickerButton
        label={label}
        icon={isDate ? 'calendar' : 'clock-o'}
        text={text ?? (isDate ? dates.day(value) : dates.time(value))}
        invalid={invalid}
        onPress={() =>
          Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setOpen(true)
        }
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <DateTimePicker
            {...picker}
            display={isDate ? 'inline' : 'spinner'}
            locale={language}
            themeVariant={scheme}
            accentColor={palette.primary}
            style={styles.picker}
          />
          <View style={styles.done}>
            <Button label={t('common.ok')} onPress={() => setOpen(false)} />
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
  done: { padding: space.edge },
});
