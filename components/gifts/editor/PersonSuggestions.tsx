import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AddNamedRow from '@/components/AddNamedRow';
import AppText from '@/components/AppText';
import Touchable from '@/components/Touchable';
import LabelBadges from '@/components/labels/LabelBadges';
import { usePalette } from '@/contexts/AppearanceContext';
import usePeopleSearch from '@/hooks/usePeopleSearch';
import { labelsOfPerson } from '@/rules/labelChoices';
import { doneGiftCountOf } from '@/rules/people/history';
import { bestMatches } from '@/rules/search/bestMatches';
import { shadows } from '@/theme/colors';
import { radius, space } from '@/theme/measures';
import type { Journal } from '@/types/journal';
import type { Person } from '@/types/person';
import { tidyText } from '@/utils/text';

const MOST_SUGGESTED = 4;

interface PersonSuggestionsProps {
  journal: Journal;
  name: string;
  onChoose: (person: Person) => void;
  onAdd: () => void;
}

export default function PersonSuggestions(props: PersonSuggestionsProps) {
  const { journal, name, onChoose, onAdd } = props;
  const { t } = useTranslation();
  const { rule } = usePalette();
  const matches = usePeopleSearch(journal, journal.people.all(), name);
  return (
    <View
      role="group"
      aria-label={t('editor.person.suggestions')}
      style={[styles.list, { borderColor: rule }]}
    >
      {bestMatches(matches, name, MOST_SUGGESTED).map((person) => (
        <Touchable
          key={person.id}
          role="button"
          onPress={() => onChoose(person)}
          style={[styles.row, { borderColor: rule }]}
        >
          <View style={styles.who}>
            <AppText>{person.name}</AppText>
            <LabelBadges labels={labelsOfPerson(journal.labels, person)} />
          </View>
          <AppText variant="secondary" tone="muted">
            {t('gifts.count', {
              count: doneGiftCountOf(journal.timeline, person.id),
            })}
          </AppText>
        </Touchable>
      ))}
      <AddNamedRow name={tidyText(name)} onPress={onAdd} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    marginTop: space.tight,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: shadows.card,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.edge,
    paddingVertical: 11,
    borderBottomWidth: 1,
  },
  who: { flex: 1, gap: 2 },
});
