import type { GiftDraft } from '@/types/giftEntry';
import type { Journal } from '@/types/journal';

/** The app can be killed between saving a new gift and forgetting its draft. */
export const isAlreadySaved = (journal: Journal, draft: GiftDraft) =>
  !draft.isEdit && journal.gifts.get(draft.entry.giftId) !== undefined;

/** The files that only the draft names. */
export const unsavedPhotoPaths = (journal: Journal, draft: GiftDraft) =>
  draft.entry.photos.filter(({ id }) => !journal.photos.get(id)).map(({ filePath }) => filePath);
