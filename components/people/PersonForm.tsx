import { useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputInstance } from 'react-native';

import Button from '@/components/Button';
import FormFrame from '@/components/FormFrame';
import LimitedTextField from '@/components/LimitedTextField';
import useGoBack from '@/hooks/useGoBack';
import usePersonForm from '@/hooks/usePersonForm';
import { TEXT_LIMITS } from '@/types/fields';
import type { Journal } from '@/types/journal';
import type { Person } from '@/types/person';

import BirthdayField from './BirthdayField';
import BirthdayReminderField from './BirthdayReminderField';
import PersonLabelsField from './PersonLabelsField';

interface PersonFormProps {
  labels: Journal['labels'];
  /** Left out for a new person. */
  person?: Person;
}

export default function PersonForm({ labels, person }: PersonFormProps) {
  const { t } = useTranslation();
  const goBack = useGoBack('/people');
  const { form, submitCount, save } = usePersonForm(labels, person);
  const reading = useRef<TextInputInstance>(null);
  return (
    <FormProvider {...form}>
      <FormFrame
        title={t(person ? 'people.editTitle' : 'people.newTitle')}
        attempt={submitCount}
        footer={
          <>
            <Button grow look="outlined" tone="text" label={t('common.cancel')} onPress={goBack} />
            <Button grow label={t('common.save')} onPress={save} />
          </>
        }
      >
        <LimitedTextField
          name="name"
          limit={TEXT_LIMITS.name}
          label={t('people.name')}
          autoFocus={!person}
          autoCapitalize="words"
          enterKeyHint="next"
          staysFocused
          onSubmitEditing={() => reading.current?.focus()}
        />
        <LimitedTextField
          ref={reading}
          name="reading"
          limit={TEXT_LIMITS.reading}
          label={t('people.reading')}
          hint={t('people.readingHint')}
          enterKeyHint="done"
        />
        <BirthdayField />
        <BirthdayReminderField />
        <PersonLabelsField kind="relationship" labels={labels} />
        <PersonLabelsField kind="organization" labels={labels} />
        <LimitedTextField
          multiline
          name="notes"
          limit={TEXT_LIMITS.notes}
          label={t('people.notes')}
          placeholder={t('people.notesExample')}
        />
      </FormFrame>
    </FormProvider>
  );
}
