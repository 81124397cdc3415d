import { useLocalSearchParams } from 'expo-router';

import MissingPersonScreen from '@/components/people/MissingPersonScreen';
import PersonForm from '@/components/people/PersonForm';
import useJournal from '@/hooks/useJournal';

export default function EditPersonRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { people, labels } = useJournal();
  const person = people.get(id);
  return person ? <PersonForm key={id} labels={labels} person={person} /> : <MissingPersonScreen />;
}
