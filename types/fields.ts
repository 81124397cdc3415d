import { z } from 'zod';

import { isLongerThan, tidyText } from '@/utils/text';

export const TEXT_LIMITS = { title: 80, name: 60, reading: 60, notes: 2000, label: 30 } as const;

export const idSchema = z.guid();
export const daySchema = z.iso.date();
export const instantSchema = z.iso.datetime({ offset: true });
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

/** Fails with the message `tooLong`, which `useTextProblem` puts into words. */
export const limitedText = (limit: number) =>
  z
    .string()
    .overwrite(tidyText)
    .refine((text) => !isLongerThan(text, limit), 'tooLong');

export const requiredText = (limit: number) => limitedText(limit).min(1, 'required');

export const decimalsOf = (currency: string) => (currency === 'JPY' || currency === 'KRW' ? 0 : 2);
