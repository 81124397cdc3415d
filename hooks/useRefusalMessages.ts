import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { LARGEST_PICTURE_MB } from '@/rules/photos';
import type { PhotoActions } from '@/stores/photoActions';

/** Why pictures did not come in: one message for each reason, naming those it kept out. */
export default function useRefusalMessages(intake: PhotoActions): string[] {
  const { t } = useTranslation();
  const refusals = useStore(intake.store, (state) => state.refusals);
  const libraryProblem = useStore(intake.store, (state) => state.libraryProblem);
  const messages = [...new Set(refusals.map(({ reason }) => reason))].map((reason) => {
    const refused = refusals.filter((refusal) => refusal.reason === reason);
    const named = refused.flatMap(({ name }) => (name ? t('photos.refused.name', { name }) : []));
    const unnamed = refused.length - named.length;
    const names = unnamed > 0 ? [...named, t('photos.refused.unnamed', { count: unnamed })] : named;
    return t(`photos.refused.${reason}`, {
      names: names.join(t('photos.refused.separator')),
      limit: LARGEST_PICTURE_MB,
    });
  });
  return libraryProblem ? [...messages, t(`photos.library.${libraryProblem}`)] : messages;
}
