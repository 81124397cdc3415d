import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { dayToAnswer } from '@/rules/entry/followingTheDate';
import recentChoices from '@/rules/entry/recentChoices';
import { blankEntry, choiceOfPerson } from '@/rules/entry/startingEntries';
import { localToday } from '@/services/clock';
import { newId } from '@/services/device/ids';
import { currentJournal } from '@/stores/journalStore';
import { DIRECTIONS } from '@/types/gift';
import type { GiftDraft } from '@/types/giftEntry';

export type NewGiftParams = { direction?: string; personId?: string; returnForId?: string };

function newDraft({ direction, personId, returnForId }: NewGiftParams, returnTitle: string) {
  const journal = currentJournal();
  const today = localToday();
  const answered = journal.gifts.get(returnForId);
  const entry = blankEntry({
    giftId: newId(),
    direction:
      DIRECTIONS.find((known) => known === direction) ??
      recentChoices(journal).direction ??
      'given',
    date: today,
    currency: journal.settings.currency,
    ...choiceOfPerson(journal.people.get(answered?.personId ?? personId)),
    ...(answered && {
      title: returnTitle,
      direction: 'given',
      chosenStatus: 'planned',
      date: dayToAnswer(answered.date, today),
      returnForId: answered.id,
    }),
  });
  return { id: newId(), entry, batchIds: [] };
}

export default function useNewGiftDraft(params: NewGiftParams): GiftDraft {
  const { t } = useTranslation();
  return useState(() => newDraft(params, t('editor.returnGiftTitle')))[0];
}
