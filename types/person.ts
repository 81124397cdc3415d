import { z } from 'zod';

import { ANY_LEAP_YEAR, daysInMonth } from '@/utils/days';

import { idSchema, instantSchema, limitedText, requiredText, TEXT_LIMITS } from './fields';

export const birthdaySchema = z.object({
  birthdayPrecision: z.enum(['none', 'full', 'monthDay', 'month']),
  birthYear: z.int().min(1).max(9999).optional(),
  birthMonth: z.int().min(1).max(12).optional(),
  birthDay: z.int().min(1).max(31).optional(),
});

export type Birthday = z.infer<typeof birthdaySchema>;

export function isRealBirthday({ birthdayPrecision, birthYear, birthMonth, birthDay }: Birthday) {
  if (birthdayPrecision === 'none') return true;
  if (birthMonth === undefined) return false;
  if (birthdayPrecision === 'month') return true;
  const year = birthdayPrecision === 'full' ? birthYear : ANY_LEAP_YEAR;
  return year !== undefined && birthDay !== undefined && birthDay <= daysInMonth(year, birthMonth);
}

export const personSchema = z
  .object({
    id: idSchema,
    name: requiredText(TEXT_LIMITS.name),
    reading: limitedText(TEXT_LIMITS.reading).optional(),
    ...birthdaySchema.shape,
    labelIds: z.array(idSchema),
    notes: limitedText(TEXT_LIMITS.notes),
    birthdayReminder: z.boolean(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .refine(isRealBirthday, { path: ['birthDay'] });

export type Person = z.infer<typeof personSchema>;
