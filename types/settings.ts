import { z } from 'zod';

import { LANGUAGES } from '@/locales/languages';

import { currencySchema, instantSchema } from './fields';

export const settingsSchema = z.object({
  currency: currencySchema,
  language: z.enum(['system', ...LANGUAGES]),
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  reminderTime: z.iso.time({ precision: -1 }),
  lastBackupAt: instantSchema.optional(),
});

export type Settings = z.infer<typeof settingsSchema>;
