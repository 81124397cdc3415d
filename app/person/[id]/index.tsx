import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Button from '@/components/Button';
import IconButton from '@/components/IconButton';
import MissingPersonScreen from '@/components/people/MissingPersonScreen';
import PersonHistory from '@/components/people/PersonHistory';
import PersonProfile from '@/components/people/PersonProfile';
import ScreenFrame from '@/components/ScreenFrame';
import useGoBack from '@/hooks/useGoBack';
import useJournalUntilGone from '@/hooks/useJournalUntilGone';
import usePersonDeletion from '@/hooks/usePersonDeletion';

export default function PersonRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const goBack = useGoBack('/people');
  const askAndDelete = usePersonDeletion();
  const { journal, leaveAfter } = useJournalUntilGone(goBack);
  const person = journal.people.get(id);
  if (!person) return <MissingPersonScreen />;

  return (
    <ScreenFrame
      title={t('people.person')}
      onBack={goBack}
      actions={
        <>
          <IconButton
            icon="pencil"
            label={t('common.edit')}
            onPress={() => router.navigate(`/person/${id}/edit`)}
          />
          <IconButton
            icon="trash-o"
            tone="danger"
            label={t('common.delete')}
            onPress={() => leaveAfter(() => askAndDelete(person))}
          />
        </>
      }
      footer={
        <Button
          grow
          icon="plus"
          label={t('people.addGift')}
          onPress={() => router.navigate({ pathname: '/gift/new', params: { personId: id } })}
        />
      }
    >
      <PersonHistory
        journal={journal}
        personId={id}
        header={<PersonProfile person={person} labels={journal.labels} />}
      />
    </ScreenFrame>
  );
}
