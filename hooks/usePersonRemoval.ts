import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Question, useAsk } from '@/contexts/DialogContext';
import { useToast } from '@/contexts/ToastContext';
import { giftsOfPerson } from '@/rules/people/history';
import type { FateOfGifts } from '@/rules/people/personActions';
import { removePerson } from '@/stores/personActions';
import type { Journal } from '@/types/journal';
import type { Person } from '@/types/person';

import useAttempt from './useAttempt';
import useGoBack from './useGoBack';

/** Asks, deletes and goes back. `shownJournal` still holds the person while their screen leaves. */
export default function usePersonRemoval(journal: Journal) {
  const { t } = useTranslation();
  const ask = useAsk();
  const attempt = useAttempt();
  const showToast = useToast();
  const goBack = useGoBack('/people');
  const [journalBefore, setJournalBefore] = useState<Journal>();

  const choiceAbout = (count: number): Pick<Question<FateOfGifts>, 'message' | 'answers'> =>
    count === 0
      ? {
          message: t('people.remove.withoutGifts'),
          answers: [{ id: 'keepGifts', label: t('common.delete'), tone: 'danger' }],
        }
      : {
          message: t('people.remove.withGifts', { count }),
          answers: [
            { id: 'deleteGifts', label: t('people.remove.deleteGifts'), tone: 'danger' },
            { id: 'keepGifts', label: t('people.remove.keepGifts') },
          ],
        };

  const askAndRemove = async ({ id, name }: Person) => {
    const fate = await ask({
      icon: 'trash-o',
      tone: 'danger',
      title: t('people.remove.title', { name }),
      ...choiceAbout(giftsOfPerson(journal.timeline, id).length),
    });
    if (!fate) return;
    setJournalBefore(journal);
    if (await attempt(removePerson(id, fate))) {
      showToast({ message: t('people.remove.done') });
      goBack();
    } else {
      setJournalBefore(undefined);
    }
  };

  return { shownJournal: journalBefore ?? journal, askAndRemove };
}
