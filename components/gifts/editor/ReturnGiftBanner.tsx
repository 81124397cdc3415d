import { useTranslation } from 'react-i18next';

import Banner from '@/components/Banner';
import useEntryField from '@/hooks/editor/useEntryField';
import useGiftWords from '@/hooks/useGiftWords';
import { useJournalStore } from '@/stores/journalStore';

export default function ReturnGiftBanner() {
  const { t } = useTranslation();
  const { describe } = useGiftWords();
  const [returnForId] = useEntryField('returnForId');
  const [direction] = useEntryField('direction');
  const answered = useJournalStore(({ journal }) => journal.gifts.get(returnForId ?? undefined));
  const giver = useJournalStore(({ journal }) => journal.people.get(answered?.personId));
  if (!answered || direction !== 'given') return null;
  return (
    <Banner icon="reply" message={t('editor.inReturnFor', { gift: describe(answered, giver) })} />
  );
}
