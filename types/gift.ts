import { z } from 'zod';

import {
  currencySchema,
  daySchema,
  decimalsOf,
  idSchema,
  instantSchema,
  limitedText,
  requiredText,
  TEXT_LIMITS,
} from './fields';

export const MAX_PHOTOS = 10;
export const MAX_REMINDER_DAYS = 30;

export const DIRECTIONS = ['given', 'received'] as const;
export const OCCASIONS = [
  'birthday',
  'wedding',
  'baby',
  'newYear',
  'holiday',
  'celebration',
  'condolence',
  'thanks',
  'souvenir',
  'other',
] as const;

export const giftSchema = z
  .object({
    id: idSchema,
    title: requiredText(TEXT_LIMITS.title),
    direction: z.enum(DIRECTIONS),
    status: z.enum(['done', 'planned']),
    personId: idSchema.optional(),
    date: daySchema,
    amount: z
      .string()
      .regex(/^\d{1,12}(\.\d{1,2})?$/)
      .optional(),
    currency: currencySchema,
    occasion: z.enum(OCCASIONS).optional(),
    shopLabelId: idSchema.optional(),
    notes: limitedText(TEXT_LIMITS.notes),
    reminderDaysBefore: z.int().min(0).max(MAX_REMINDER_DAYS).optional(),
    thankYouState: z.enum(['none', 'pending', 'sent']),
    thankYouDue: daySchema.optional(),
    returnForId: idSchema.optional(),
    photoIds: z.array(idSchema).max(MAX_PHOTOS),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .refine(({ amount = '', currency }) => decimalsOf(currency) > 0 || !/\.0?[1-9]/.test(amount), {
    path: ['amount'],
  });

export type Gift = z.infer<typeof giftSchema>;
export type Direction = Gift['direction'];
export type GiftStatus = Gift['status'];
export type Occasion = (typeof OCCASIONS)[number];
