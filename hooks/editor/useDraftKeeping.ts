import { useEffect, useEffectEvent, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { AppState } from 'react-native';

import { discardDraft, forgetDraft, keepDraft } from '@/stores/draftStore';
import type { GiftDraft, GiftEntry } from '@/types/giftEntry';

const MOST_UNKEPT_MS = 300;

/** Keeps a copy of the form on disk while it has changes, in case the app is killed. */
export default function useDraftKeeping(
  form: UseFormReturn<GiftEntry>,
  draft: Omit<GiftDraft, 'entry'>,
  hasChanges: boolean,
) {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isClosed = useRef(false);

  const asItStands = (): GiftDraft => ({ ...draft, entry: form.getValues() });
  const stopTimer = () => {
    clearTimeout(timer.current);
    timer.current = undefined;
  };
  const catchUp = useEffectEvent(() => {
    stopTimer();
    if (!isClosed.current) void (hasChanges ? keepDraft(asItStands()) : forgetDraft(draft.id));
  });

  useEffect(() => {
    const stopWatching = form.subscribe({
      formState: { values: true },
      callback: () => {
        if (timer.current === undefined) timer.current = setTimeout(catchUp, MOST_UNKEPT_MS);
      },
    });
    // Only what is waiting: the draft of a blank form, kept for the photo picker, has to stay.
    const leavingApp = AppState.addEventListener('change', () => {
      if (timer.current !== undefined) catchUp();
    });
    return () => {
      stopWatching();
      leavingApp.remove();
      clearTimeout(timer.current);
    };
  }, [form]);

  return {
    keepNow: () => keepDraft(asItStands()),
    /** The entry has been saved, and the form goes on to the next. */
    forget: () => void forgetDraft(draft.id),
    /** The editor is closing: whatever it has not saved by now is thrown away. */
    close: () => {
      isClosed.current = true;
      void discardDraft(asItStands());
    },
  };
}
