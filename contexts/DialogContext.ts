import { createContext, use } from 'react';

import type { Tone } from '@/theme/colors';
import type { IconName } from '@/theme/icons';

export interface Question<Answer extends string = string> {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** With no answers it is a notice, with OK as its one button. */
  answers?: readonly { id: Answer; label: string; tone?: Tone; look?: 'outlined' }[];
  /** In place of Cancel. */
  dismissLabel?: string;
}

/** Resolves with the chosen answer, or with undefined when the dialog is dismissed. */
export type Ask = <Answer extends string>(
  question: Question<Answer>,
) => Promise<Answer | undefined>;

export const DialogContext = createContext<Ask | undefined>(undefined);

export function useAsk(): Ask {
  const ask = use(DialogContext);
  if (!ask) throw new Error('useAsk needs a DialogHost above it');
  return ask;
}
