import { z } from 'zod';

import { idSchema, requiredText, TEXT_LIMITS } from './fields';

export const LABEL_KINDS = ['relationship', 'organization', 'shop'] as const;

export const labelSchema = z.object({
  id: idSchema,
  kind: z.enum(LABEL_KINDS),
  name: requiredText(TEXT_LIMITS.label),
  sortOrder: z.int(),
});

/** A label as an editor holds it. One with no id, or whose id is gone, is made by the save. */
export const labelChoiceSchema = labelSchema
  .pick({ id: true, kind: true, name: true })
  .partial({ id: true });

export type Label = z.infer<typeof labelSchema>;
export type LabelKind = Label['kind'];
export type LabelChoice = z.infer<typeof labelChoiceSchema>;
