import { useTranslation } from 'react-i18next';

import { useAsk } from '@/contexts/DialogContext';
import useGiftWords from '@/hooks/useGiftWords';
import earlierTwin from '@/rules/entry/earlierTwin';
import { currentJournal } from '@/stores/journalStore';
import type { GiftEntry } from '@/types/giftEntry';

/** Asks about an entry that seems to be recorded already. Resolves with what to save, if anything. */
export default function useTwinQuestion() {
  const { t } = useTranslation();
  const ask = useAsk();
  const { describe } = useGiftWords();
  return async (entry: GiftEntry): Promise<GiftEntry | undefined> => {
    const journal = currentJournal();
    const twin = earlierTwin(journal, entry);
    if (!twin) return entry;
    const answer = await ask({
      icon: 'clone',
      title: t('editor.twin.title'),
      message: t('editor.twin.message', {
        gift: describe(twin, journal.people.get(twin.personId)),
      }),
      answers: [
        { id: 'namesake', label: t('editor.twin.namesake'), look: 'outlined' },
        { id: 'again', label: t('editor.twin.again') },
      ],
    });
    if (answer === 'namesake') return { ...entry, personChoice: 'new' };
    return answer && entry;
  };
}
