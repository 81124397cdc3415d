import { type FateOfGifts, personRemoved, personSaved } from '@/rules/people/personActions';
import type { PersonEntry } from '@/rules/people/personEntry';

import { commitEdit } from './journalStore';

export const savePerson = (personId: string, entry: PersonEntry) =>
  commitEdit((journal, context) => personSaved(journal, personId, entry, context));

export const removePerson = (personId: string, fate: FateOfGifts) =>
  commitEdit((journal, context) => personRemoved(journal, personId, fate, context));
