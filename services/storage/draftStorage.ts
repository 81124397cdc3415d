import keyValue from '@/services/device/keyValue';
import { type GiftDraft, giftDraftSchema } from '@/types/giftEntry';

const KEY_PREFIX = 'draft/';

const draftKeys = async () => (await keyValue.keys()).filter((key) => key.startsWith(KEY_PREFIX));

function decodeDraft(text: string | null): GiftDraft[] {
  try {
    return [giftDraftSchema.parse(JSON.parse(text ?? ''))];
  } catch {
    // One damaged draft must not keep the others, or the journal, from opening.
    return [];
  }
}

export async function readDrafts(): Promise<GiftDraft[]> {
  const texts = await keyValue.readMany(await draftKeys());
  return [...texts.values()].flatMap(decodeDraft);
}

export const writeDraft = (draft: GiftDraft) =>
  keyValue.write(KEY_PREFIX + draft.id, JSON.stringify(draft));

export const removeDraft = (draftId: string) => keyValue.remove([KEY_PREFIX + draftId]);

export const removeAllDrafts = async () => keyValue.remove(await draftKeys());
