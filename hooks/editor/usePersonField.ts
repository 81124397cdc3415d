import { useFormContext } from 'react-hook-form';

import personMeant from '@/rules/entry/personMeant';
import type { GiftEntry } from '@/types/giftEntry';
import type { Journal } from '@/types/journal';
import type { Person } from '@/types/person';

import useEntryField from './useEntryField';

export default function usePersonField(people: Journal['people'], onSettled: () => void) {
  const { setError, clearErrors, getValues } = useFormContext<GiftEntry>();
  const [name, setName, problem] = useEntryField('personName');
  const [choice, setChoice] = useEntryField('personChoice');
  const meant = personMeant(people, { personName: name, personChoice: choice });

  const set = (nextName: string, nextChoice: GiftEntry['personChoice']) => {
    if (problem) clearErrors('personName');
    if (nextChoice !== choice) setChoice(nextChoice);
    setName(nextName);
  };

  return {
    name,
    meant,
    problem,
    isUndecided: choice === null && meant.kind !== 'nobody',
    // A keyboard reports its text once more as it ends a composition, which undoes no choice.
    type: (text: string) => set(text, text === name ? choice : null),
    addNew: () => set(name, 'new'),
    choose: (person: Person) => {
      set(person.name, person.id);
      const { title, amount } = getValues();
      if (name !== '' && title !== '' && amount === '') onSettled();
    },
    confirm: () => {
      // Read afresh, as a keyboard can send its last character and Enter before the next render.
      const entry = getValues();
      const { kind, person } = personMeant(people, entry);
      if (kind === 'namesakes') return setError('personName', { message: kind });
      if (kind !== 'nobody') set(person?.name ?? entry.personName, person?.id ?? 'new');
      onSettled();
    },
  };
}
