import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import AddButton from '@/components/AddButton';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import PeopleList from '@/components/people/PeopleList';
import TabFrame from '@/components/TabFrame';
import useJournal from '@/hooks/useJournal';

const addPerson = () => router.navigate('/person/new');

export default function PeopleRoute() {
  const { t } = useTranslation();
  const journal = useJournal();
  return (
    <TabFrame title={t('common.tabs.people')}>
      {journal.people.size === 0 ? (
        <EmptyState icon="users" title={t('people.empty.title')} hint={t('people.empty.hint')}>
          <Button icon="plus" label={t('people.add')} onPress={addPerson} />
        </EmptyState>
      ) : (
        <>
          {/* First, so that a keyboard or a screen reader reaches it before a long list. */}
          <AddButton label={t('people.add')} onPress={addPerson} />
          <PeopleList journal={journal} />
        </>
      )}
    </TabFrame>
  );
}
