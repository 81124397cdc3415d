import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Badge from '@/components/Badge';
import BadgeRow from '@/components/BadgeRow';
import FormField from '@/components/FormField';
import LimitedTextField from '@/components/LimitedTextField';
import { usePalette } from '@/contexts/AppearanceContext';
import useEntryField from '@/hooks/editor/useEntryField';
import { radius, space } from '@/theme/measures';
import { TEXT_LIMITS } from '@/types/fields';

import LabelChoicePicker from './LabelChoicePicker';

/** Shown for a name that is not yet confirmed only if there is something that it would be given. */
export default function NewPersonFields({ isConfirmed }: { isConfirmed: boolean }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [label, setLabel] = useEntryField('newPersonLabel');
  const [reading] = useEntryField('newPersonReading');
  if (!isConfirmed && !label && !reading) return null;
  return (
    <View style={[styles.panel, { backgroundColor: palette.page }]}>
      <BadgeRow>
        <Badge icon="user-plus" tone="primary" label={t('editor.person.new')} />
      </BadgeRow>
      <View style={styles.fields}>
        <View style={styles.half}>
          <LimitedTextField
            name="newPersonReading"
            label={t('editor.person.reading')}
            limit={TEXT_LIMITS.reading}
          />
        </View>
        <View style={styles.half}>
          <FormField label={t('editor.newPersonLabel.label')}>
            <LabelChoicePicker
              words="newPersonLabel"
              kinds={['relationship', 'organization']}
              value={label}
              onChange={setLabel}
            />
          </FormField>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.gap, marginTop: 4, padding: space.between, borderRadius: radius.card },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
  half: { flexGrow: 1, flexBasis: 120 },
});
