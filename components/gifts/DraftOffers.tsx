import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Banner from '@/components/Banner';
import useDiscardQuestion from '@/hooks/useDiscardQuestion';
import { discardDraft, useDraftStore } from '@/stores/draftStore';
import type { GiftDraft } from '@/types/giftEntry';

interface DraftOffersProps {
  /** In an editor: offers only the drafts that pass, and opens them in that editor's place. */
  insteadOf?: (draft: GiftDraft) => boolean;
}

/** Offers back the gifts that were half entered when the app last ended. */
export default function DraftOffers({ insteadOf }: DraftOffersProps) {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardQuestion();
  const offered = useDraftStore((state) => state.offered);
  const open = insteadOf ? router.replace : router.navigate;

  const discard = async (draft: GiftDraft) => {
    if (await confirmDiscard()) await discardDraft(draft);
  };

  return (insteadOf ? offered.filter(insteadOf) : offered).map((draft) => {
    const about = [draft.entry.title, draft.entry.personName]
      .filter((text) => text.trim())
      .join(t('common.listSeparator'));
    return (
      <Banner
        key={draft.id}
        icon="pencil"
        message={about ? t('editor.draft.named', { about }) : t('editor.draft.unnamed')}
        actions={[
          { label: t('common.discard'), onPress: () => discard(draft) },
          { label: t('editor.draft.resume'), onPress: () => open(`/gift/draft/${draft.id}`) },
        ]}
      />
    );
  });
}
