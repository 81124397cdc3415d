import { useTranslation } from 'react-i18next';

import { useAsk } from '@/contexts/DialogContext';
import { useToast } from '@/contexts/ToastContext';
import { recordsWithLabel } from '@/rules/labelActions';
import { labelsOfKinds } from '@/rules/labelChoices';
import { currentJournal } from '@/stores/journalStore';
import { moveLabel, removeLabel } from '@/stores/labelActions';
import type { Label } from '@/types/label';

import useAttempt from './useAttempt';

export default function useLabelActions() {
  const { t } = useTranslation();
  const ask = useAsk();
  const attempt = useAttempt();
  const showToast = useToast();

  /** Resolves with whether the new order was stored. */
  const move = async ({ id, kind, name }: Label, places: number) => {
    if (!(await attempt(moveLabel(id, places)))) return false;
    const list = labelsOfKinds(currentJournal().labels, kind);
    const place = list.findIndex((label) => label.id === id) + 1;
    showToast({ message: t('labels.moved', { name, place, total: list.length }) });
    return true;
  };

  const askAndRemove = async ({ id, kind, name }: Label) => {
    const records = kind === 'shop' ? 'gifts' : 'people';
    const count = recordsWithLabel(currentJournal(), id)[records].length;
    const answer = await ask({
      icon: 'trash-o',
      tone: 'danger',
      title: t('labels.remove.title', { name }),
      message: count === 0 ? t('labels.remove.unused') : t(`labels.remove.${records}`, { count }),
      answers: [{ id: 'delete', label: t('common.delete'), tone: 'danger' }],
    });
    if (answer && (await attempt(removeLabel(id)))) showToast({ message: t('labels.remove.done') });
  };

  return { move, askAndRemove };
}
