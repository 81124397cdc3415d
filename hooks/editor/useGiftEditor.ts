import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/contexts/ToastContext';
import useAttempt from '@/hooks/useAttempt';
import useLeaveGuard from '@/hooks/useLeaveGuard';
import usePhotoIntake from '@/hooks/usePhotoIntake';
import checkedEntrySchema from '@/rules/entry/checkedEntrySchema';
import { nextEntryInBatch } from '@/rules/entry/startingEntries';
import { feelSuccess } from '@/services/device/haptics';
import { newId } from '@/services/device/ids';
import { saveEntry } from '@/stores/giftActions';
import { currentJournal } from '@/stores/journalStore';
import type { GiftDraft, GiftEntry } from '@/types/giftEntry';

import useDraftKeeping from './useDraftKeeping';
import useTwinQuestion from './useTwinQuestion';

const resolver = zodResolver(checkedEntrySchema(currentJournal));

async function checkedEntryOf(form: UseFormReturn<GiftEntry>): Promise<GiftEntry | undefined> {
  let checked: GiftEntry | undefined;
  await form.handleSubmit((entry) => {
    checked = entry;
  })();
  return checked;
}

/** The gift editor's form, and the road from it to the journal. */
export default function useGiftEditor(start: GiftDraft, isResumed: boolean) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const showToast = useToast();
  const askAboutTwin = useTwinQuestion();
  const form = useForm<GiftEntry>({
    defaultValues: start.entry,
    resolver,
    shouldFocusError: false,
  });
  const { isDirty } = useFormState({ control: form.control });
  const [batchIds, setBatchIds] = useState(start.batchIds);
  const [refusals, setRefusals] = useState(0);
  const [isAwaitingPhotos, setAwaitingPhotos] = useState(false);
  const isSaving = useRef(false);

  const hasChanges = isDirty || (isResumed && batchIds === start.batchIds);
  const draft = useDraftKeeping(form, { ...start, batchIds }, hasChanges);
  const intake = usePhotoIntake({
    getPhotos: () => form.getValues('photos'),
    setPhotos: (photos) => form.setValue('photos', [...photos], { shouldDirty: true }),
    beforeLeavingApp: draft.keepNow,
    resumesDraft: isResumed,
  });
  const leave = useLeaveGuard(hasChanges || intake.isBusy, { onDiscard: draft.close });

  // What was carried over from the last entry is not yet another gift.
  const isBetweenEntries = batchIds.length > 0 && !hasChanges && !intake.isBusy;

  const storeEntry = async (): Promise<GiftEntry | undefined> => {
    setAwaitingPhotos(intake.isBusy);
    const hasEveryPhoto = await intake.whenIdle();
    setAwaitingPhotos(false);
    const checked = hasEveryPhoto ? await checkedEntryOf(form) : undefined;
    if (!checked) {
      setRefusals(refusals + 1);
      return undefined;
    }
    const entry = await askAboutTwin(checked);
    return entry && (await attempt(saveEntry(entry))) ? entry : undefined;
  };

  const save = async () => {
    if (isSaving.current) return;
    isSaving.current = true;
    // After a save the lock stays on, for the editor can still be tapped as it slides away.
    isSaving.current = isBetweenEntries || (await storeEntry()) !== undefined;
    if (!isSaving.current) return;
    draft.close();
    showToast({ message: t('common.saved') });
    leave();
  };

  /** Resolves with whether the form is ready for another gift. */
  const saveAndAddAnother = async (): Promise<boolean> => {
    if (isSaving.current) return false;
    if (isBetweenEntries) return true;
    isSaving.current = true;
    const saved = await storeEntry();
    if (saved) {
      form.reset(nextEntryInBatch(saved, newId()));
      setBatchIds([...batchIds, saved.giftId]);
      draft.forget();
      intake.reset();
      feelSuccess();
    }
    isSaving.current = false;
    return saved !== undefined;
  };

  return { form, intake, batchIds, refusals, isAwaitingPhotos, save, saveAndAddAnother };
}
