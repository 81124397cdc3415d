import afterCheckedChange from '@/rules/afterCheckedChange';
import entrySaved from '@/rules/entry/entrySaved';
import { blankEntry } from '@/rules/entry/startingEntries';

import { anId } from './records';

export const TODAY = '2026-11-14';

export const editContext = { now: `${TODAY}T03:00:00.000Z`, today: TODAY, newId: anId };

export const anEntry = (fields = {}) =>
  blankEntry({
    giftId: anId(),
    title: 'Wedding gift',
    direction: 'received',
    date: TODAY,
    currency: 'JPY',
    ...fields,
  });

export const afterSaving = (journal, entry) =>
  afterCheckedChange(journal, entrySaved(journal, entry, editContext));
