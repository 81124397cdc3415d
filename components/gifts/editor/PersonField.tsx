import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputInstance } from 'react-native';

import IconButton from '@/components/IconButton';
import TextField from '@/components/TextField';
import usePersonField from '@/hooks/editor/usePersonField';
import useTextProblem from '@/hooks/useTextProblem';
import { useJournalStore } from '@/stores/journalStore';
import { TEXT_LIMITS } from '@/types/fields';
import type { Person } from '@/types/person';

import NewPersonFields from './NewPersonFields';
import PastExchanges from './PastExchanges';
import PersonSuggestions from './PersonSuggestions';
import RecentPeople from './RecentPeople';

interface PersonFieldProps {
  inputRef: Ref<TextInputInstance>;
  recent: readonly Person[];
  /** The user has said who is meant, and is ready for the amount. */
  onSettled: () => void;
}

export default function PersonField({ inputRef, recent, onSettled }: PersonFieldProps) {
  const { t } = useTranslation();
  const describe = useTextProblem();
  const journal = useJournalStore((state) => state.journal);
  const { name, meant, isUndecided, problem, type, choose, addNew, confirm } = usePersonField(
    journal.people,
    onSettled,
  );
  return (
    <TextField
      ref={inputRef}
      label={t('editor.person.label')}
      placeholder={t('editor.person.placeholder')}
      icon="user"
      autoCapitalize="words"
      enterKeyHint="next"
      staysFocused
      value={name}
      onChangeText={type}
      onSubmitEditing={confirm}
      error={
        problem === 'namesakes' ? t('editor.person.namesakes') : describe(problem, TEXT_LIMITS.name)
      }
      trailing={
        name !== '' && (
          <IconButton
            icon="times-circle"
            size={18}
            tone="muted"
            label={t('editor.person.clear')}
            onPress={() => type('')}
          />
        )
      }
      extra={
        <>
          {meant.kind === 'nobody' && (
            <RecentPeople people={recent} journal={journal} onChoose={choose} />
          )}
          {isUndecided && (
            <PersonSuggestions journal={journal} name={name} onChoose={choose} onAdd={addNew} />
          )}
          {meant.kind === 'new' && <NewPersonFields isConfirmed={!isUndecided} />}
          {meant.person && <PastExchanges journal={journal} person={meant.person} />}
        </>
      }
    />
  );
}
