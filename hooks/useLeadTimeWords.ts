import { useTranslation } from 'react-i18next';

/** How long before a plan its reminder comes, in words. */
export default function useLeadTimeWords() {
  const { t } = useTranslation();
  return (days: number) =>
    days === 0 ? t('editor.reminder.onTheDay') : t('editor.reminder.days', { count: days });
}
