import { useTranslation } from 'react-i18next';

import { labelsOfPerson } from '@/rules/labelChoices';
import type { Journal } from '@/types/journal';
import type { Person } from '@/types/person';

import QuickChoices from './QuickChoices';

interface RecentPeopleProps {
  people: readonly Person[];
  journal: Pick<Journal, 'people' | 'labels'>;
  onChoose: (person: Person) => void;
}

export default function RecentPeople({ people, journal, onChoose }: RecentPeopleProps) {
  const { t } = useTranslation();
  const nameOf = (person: Person) => {
    const hasNamesake = journal.people
      .all()
      .some((other) => other.name === person.name && other.id !== person.id);
    const labels = hasNamesake ? labelsOfPerson(journal.labels, person) : [];
    return [person, ...labels].map(({ name }) => name).join(' · ');
  };
  return (
    <QuickChoices
      label={t('editor.person.recent')}
      choices={people}
      nameOf={nameOf}
      onChoose={onChoose}
    />
  );
}
