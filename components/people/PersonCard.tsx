import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Badge from '@/components/Badge';
import BadgeRow from '@/components/BadgeRow';
import Card from '@/components/Card';
import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import useBirthdayText from '@/hooks/useBirthdayText';
import { labelsOfPerson } from '@/rules/labelChoices';
import { radius, space } from '@/theme/measures';
import type { Journal } from '@/types/journal';
import type { Person } from '@/types/person';

interface PersonCardProps {
  person: Person;
  labels: Journal['labels'];
  giftCount: number;
}

export default function PersonCard({ person, labels, giftCount }: PersonCardProps) {
  const { t } = useTranslation();
  const birthday = useBirthdayText(person);
  const relationships = labelsOfPerson(labels, person)
    .filter(({ kind }) => kind === 'relationship')
    .map(({ name }) => name);
  const gifts = t('gifts.count', { count: giftCount });
  const spokenBirthday = birthday ? [`${t('people.birthday.label')} ${birthday}`] : [];
  const spoken = [person.name, ...relationships, ...spokenBirthday, gifts];

  return (
    <Touchable
      role="button"
      aria-label={spoken.join(t('common.listSeparator'))}
      onPress={() => router.navigate(`/person/${person.id}`)}
      style={styles.target}
    >
      <Card style={styles.card}>
        <View style={styles.words}>
          <View style={styles.heading}>
            <AppText strong numberOfLines={2} style={styles.name}>
              {person.name}
            </AppText>
            <AppText variant="secondary" tone="muted">
              {gifts}
            </AppText>
          </View>
          {(relationships.length > 0 || birthday !== undefined) && (
            <BadgeRow>
              {relationships.map((name, place) => (
                <Badge key={place} label={name} />
              ))}
              {birthday ? <Badge icon="birthday-cake" tone="birthday" label={birthday} /> : null}
            </BadgeRow>
          )}
        </View>
        <Icon name="chevron-right" size={12} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { marginBottom: space.between, borderRadius: radius.card },
  card: { flexDirection: 'row', alignItems: 'center', gap: space.between },
  words: { flex: 1, gap: 6 },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: space.gap },
  name: { flex: 1, minWidth: 0 },
});
