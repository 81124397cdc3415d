import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/contexts/ToastContext';
import { type PersonEntry, personEntryOf, personEntrySchemaOn } from '@/rules/people/personEntry';
import { newId } from '@/services/device/ids';
import { savePerson } from '@/stores/personActions';
import type { Journal } from '@/types/journal';
import type { Person } from '@/types/person';

import useAttempt from './useAttempt';
import useLeaveGuard from './useLeaveGuard';
import useToday from './useToday';

/** The editor of a person, or of a new one. It leaves the screen once they are stored. */
export default function usePersonForm(labels: Journal['labels'], person?: Person) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const showToast = useToast();
  const today = useToday();
  // Chosen once, so that trying again after a failed write cannot make a second person.
  const [personId] = useState(() => person?.id ?? newId());
  const isSavingOrSaved = useRef(false);
  const form = useForm<PersonEntry>({
    defaultValues: personEntryOf(labels, person),
    resolver: zodResolver(personEntrySchemaOn(today)),
  });
  const { isDirty, submitCount } = useFormState({ control: form.control });
  const leave = useLeaveGuard(isDirty, { home: '/people' });

  const store = async (entry: PersonEntry) => {
    if (isSavingOrSaved.current) return;
    isSavingOrSaved.current = true;
    if (await attempt(savePerson(personId, entry))) {
      showToast({ message: t('common.saved') });
      leave();
    } else {
      isSavingOrSaved.current = false;
    }
  };

  return { form, submitCount, save: () => form.handleSubmit(store)() };
}
