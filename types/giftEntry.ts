import { z } from 'zod';

import { idSchema } from './fields';
import { giftSchema } from './gift';
import { labelChoiceSchema } from './label';
import { storedPictureSchema } from './photo';

const { shape } = giftSchema;

/** The gift editor's fields as they stand while typing, valid or not. */
export const giftEntrySchema = z.object({
  /** Chosen when the entry is begun, so that saving it twice makes one gift. */
  giftId: idSchema,
  title: z.string(),
  direction: shape.direction,
  /** Null while the status follows the date. */
  chosenStatus: shape.status.nullable(),
  personName: z.string(),
  /** Null while the name alone says who is meant; `new` once the user has asked for a new person. */
  personChoice: z.union([idSchema, z.literal('new')]).nullable(),
  newPersonReading: z.string(),
  newPersonLabel: labelChoiceSchema.nullable(),
  date: z.string(),
  photos: z.array(storedPictureSchema),
  amount: z.string(),
  currency: shape.currency,
  occasion: shape.occasion.unwrap().nullable(),
  shop: labelChoiceSchema.nullable(),
  notes: z.string(),
  hasReminder: z.boolean(),
  reminderDaysBefore: shape.reminderDaysBefore.unwrap(),
  thankYouState: shape.thankYouState,
  /** Null while the due day follows the date. */
  chosenThankYouDue: z.string().nullable(),
  returnForId: idSchema.nullable(),
});

export const giftDraftSchema = z.object({
  id: idSchema,
  entry: giftEntrySchema,
  /** For an edit, the gift as the editor found it. */
  original: giftEntrySchema.optional(),
  /** The gifts saved earlier in the same batch. */
  batchIds: z.array(idSchema),
});

export type GiftEntry = z.infer<typeof giftEntrySchema>;
export type GiftDraft = z.infer<typeof giftDraftSchema>;
