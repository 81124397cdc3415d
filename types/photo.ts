import { z } from 'zod';

import { idSchema, instantSchema } from './fields';

/** A picture whose file is on disk, before any gift holds it. */
export const storedPictureSchema = z.object({
  id: idSchema,
  /** Relative to the document directory, whose absolute path changes on iOS. */
  filePath: z.string(),
  width: z.int().positive(),
  height: z.int().positive(),
});

export const photoSchema = storedPictureSchema.extend({
  giftId: idSchema,
  createdAt: instantSchema,
});

export type StoredPicture = z.infer<typeof storedPictureSchema>;
export type Photo = z.infer<typeof photoSchema>;
