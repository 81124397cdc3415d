import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import FormField from '@/components/FormField';
import MomentPicker from '@/components/MomentPicker';
import RemindersOffBanner from '@/components/reminders/RemindersOffBanner';
import ToggleRow from '@/components/ToggleRow';
import useEntryField from '@/hooks/editor/useEntryField';
import useToday from '@/hooks/useToday';
import { dayToAnswer } from '@/rules/entry/followingTheDate';
import { requestReminderPermission } from '@/stores/reminderPermission';
import { space } from '@/theme/measures';

export default function ThankYouFields({ wasSent }: { wasSent: boolean }) {
  const { t } = useTranslation();
  const today = useToday();
  const [direction] = useEntryField('direction');
  const [date] = useEntryField('date');
  const [state, setState] = useEntryField('thankYouState');
  const [chosenDue, setDue, problem] = useEntryField('chosenThankYouDue');
  if (direction !== 'received') return null;

  const setNeeded = (isNeeded: boolean) => {
    if (!isNeeded) return setState('none');
    setState(wasSent ? 'sent' : 'pending');
    void requestReminderPermission();
  };

  return (
    <View style={styles.fields}>
      <ToggleRow label={t('editor.thankYouNeeded')} value={state !== 'none'} onChange={setNeeded} />
      {wasSent && state !== 'none' && (
        <ToggleRow
          label={t('gifts.thankYou.sent')}
          value={state === 'sent'}
          onChange={(isSent) => setState(isSent ? 'sent' : 'pending')}
        />
      )}
      {state === 'pending' && (
        <>
          <FormField label={t('editor.thankYouDue')} error={problem && t('editor.notADay')}>
            <MomentPicker
              mode="date"
              label={t('editor.thankYouDue')}
              invalid={problem !== undefined}
              value={chosenDue ?? dayToAnswer(date, today)}
              onChange={setDue}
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
