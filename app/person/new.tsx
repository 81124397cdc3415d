import PersonForm from '@/components/people/PersonForm';
import useJournal from '@/hooks/useJournal';

export default function NewPersonRoute() {
  const { labels } = useJournal();
  return <PersonForm labels={labels} />;
}
