import { useDeferredValue, useRef, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputInstance } from 'react-native';

import FormFrame from '@/components/FormFrame';
import DraftOffers from '@/components/gifts/DraftOffers';
import LimitedTextField from '@/components/LimitedTextField';
import useGiftEditor from '@/hooks/editor/useGiftEditor';
import recentChoices from '@/rules/entry/recentChoices';
import { currentJournal } from '@/stores/journalStore';
import { TEXT_LIMITS } from '@/types/fields';
import type { GiftDraft } from '@/types/giftEntry';

import AmountField from './AmountField';
import AmountKeys from './AmountKeys';
import BatchBar from './BatchBar';
import DateField from './DateField';
import DirectionField from './DirectionField';
import EditorButtons from './EditorButtons';
import EntryPhotosField from './EntryPhotosField';
import OccasionField from './OccasionField';
import PersonField from './PersonField';
import ReminderFields from './ReminderFields';
import ReturnGiftBanner from './ReturnGiftBanner';
import ShopField from './ShopField';
import ThankYouFields from './ThankYouFields';
import TitleField from './TitleField';

interface GiftEditorProps {
  start: GiftDraft;
  /** Whether `start` is a draft that the user left unfinished. */
  isResumed?: boolean;
}

export default function GiftEditor({ start, isResumed = false }: GiftEditorProps) {
  const { t } = useTranslation();
  const editor = useGiftEditor(start, isResumed);
  // Quick choices come from the journal as it was, so that none moves under the thumb in a batch.
  const [journalAtStart] = useState(currentJournal);
  const [isTypingAmount, setTypingAmount] = useState(false);
  // The fields below the first screenful follow a frame later, so the editor opens sooner.
  const hasOpened = useDeferredValue(true, false);
  const personInput = useRef<TextInputInstance>(null);
  const amountInput = useRef<TextInputInstance>(null);

  const { original } = start;
  const isEdit = original !== undefined;
  const recent = recentChoices(journalAtStart);
  const focusAmount = () => amountInput.current?.focus();
  const addAnother = async () => {
    if (await editor.saveAndAddAnother()) personInput.current?.focus();
  };
  const finishAmount = isEdit ? () => amountInput.current?.blur() : addAnother;

  return (
    <FormProvider {...editor.form}>
      <FormFrame
        title={t(isEdit ? 'editor.editTitle' : 'gifts.add')}
        attempt={editor.refusals}
        header={<BatchBar giftIds={editor.batchIds} />}
        keyboardBar={isTypingAmount && <AmountKeys isEdit={isEdit} onEnter={finishAmount} />}
        footer={
          <EditorButtons
            isInBatch={editor.batchIds.length > 0}
            busy={editor.isAwaitingPhotos}
            onSave={editor.save}
            onAddAnother={isEdit ? undefined : addAnother}
          />
        }
      >
        {!isResumed && (
          <DraftOffers insteadOf={(draft) => draft.original?.giftId === original?.giftId} />
        )}
        <ReturnGiftBanner />
        <DirectionField />
        <EntryPhotosField intake={editor.intake} />
        <PersonField inputRef={personInput} recent={recent.people} onSettled={focusAmount} />
        <OccasionField />
        <TitleField recent={recent.titles} onEnter={focusAmount} />
        <AmountField
          inputRef={amountInput}
          pastGifts={journalAtStart.timeline}
          isFocused={isTypingAmount}
          onFocusChange={setTypingAmount}
          onEnter={finishAmount}
        />
        {hasOpened && (
          <>
            <DateField />
            <ShopField recent={recent.shops} />
            <ThankYouFields wasSent={original?.thankYouState === 'sent'} />
            <ReminderFields />
            <LimitedTextField
              name="notes"
              multiline
              label={t('editor.notes')}
              limit={TEXT_LIMITS.notes}
            />
          </>
        )}
      </FormFrame>
    </FormProvider>
  );
}
