import { useTranslation } from 'react-i18next';

import { type Question, useAsk } from '@/contexts/DialogContext';
import { useToast } from '@/contexts/ToastContext';
import { giftsOfPerson } from '@/rules/people/history';
import type { FateOfGifts } from '@/rules/people/personActions';
import { currentJournal } from '@/stores/journalStore';
import { removePerson } from '@/stores/personActions';
import type { Person } from '@/types/person';

import useAttempt from './useAttempt';

/** Asks what becomes of a person's gifts, and deletes them. Resolves with whether they are gone. */
export default function usePersonDeletion() {
  const { t } = useTranslation();
  const ask = useAsk();
  const attempt = useAttempt();
  const showToast = useToast();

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

  return async ({ id, name }: Person): Promise<boolean> => {
    const fate = await ask({
      icon: 'trash-o',
      tone: 'danger',
      title: t('people.remove.title', { name }),
      ...choiceAbout(giftsOfPerson(currentJournal().timeline, id).length),
    });
    if (!fate || !(await attempt(removePerson(id, fate)))) return false;
    showToast({ message: t('people.remove.done') });
    return true;
  };
}
