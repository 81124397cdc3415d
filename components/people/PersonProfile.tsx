import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Badge from '@/components/Badge';
import Card from '@/components/Card';
import LabelBadges from '@/components/labels/LabelBadges';
import Icon from '@/components/Icon';
import RemindersOffBanner from '@/components/reminders/RemindersOffBanner';
import { usePalette } from '@/contexts/AppearanceContext';
import useBirthdayText from '@/hooks/useBirthdayText';
import { labelsOfPerson } from '@/rules/labelChoices';
import { space } from '@/theme/measures';
import type { Journal } from '@/types/journal';
import type { Person } from '@/types/person';

interface PersonProfileProps {
  person: Person;
  labels: Journal['labels'];
}

export default function PersonProfile({ person, labels }: PersonProfileProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const birthday = useBirthdayText(person);
  return (
    <Card style={styles.card}>
      <View style={[styles.line, styles.apart]}>
        <View style={styles.fitted}>
          <AppText variant="display" level={2}>
            {person.name}
          </AppText>
          {person.reading ? (
            <AppText variant="secondary" tone="muted">
              {person.reading}
            </AppText>
          ) : null}
        </View>
        <View style={styles.fitted}>
          <LabelBadges labels={labelsOfPerson(labels, person)} />
        </View>
      </View>
      {birthday ? (
        <View accessible style={styles.line}>
          <Icon name="birthday-cake" size={14} tone="birthday" />
          <AppText variant="secondary" tone="muted">
            {t('people.birthday.label')}
          </AppText>
          <AppText variant="label">{birthday}</AppText>
          {person.birthdayReminder && (
            <Badge icon="bell" tone="birthday" label={t('people.reminder.badge')} />
          )}
        </View>
      ) : null}
      {person.birthdayReminder && <RemindersOffBanner />}
      {person.notes ? (
        <View style={[styles.notes, { borderColor: palette.rule }]}>
          <AppText variant="secondary" selectable>
            {person.notes}
          </AppText>
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.gap, marginBottom: space.between },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.gap },
  apart: { justifyContent: 'space-between' },
  fitted: { maxWidth: '100%' },
  notes: { marginTop: space.tight, paddingTop: space.between, borderTopWidth: 1 },
});
