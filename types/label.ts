import { z } from 'zod';

import { idSchema, requiredText, TEXT_LIMITS } from './fields';

export const LABEL_KINDS = ['relationship', 'organization', 'shop'] as const;

export const labelSchema = z.object({
  id: idSchema,
  kind: z.enum(LABEL_KINDS),
  name: requiredText(TEXT_LIMITS.label),
  sortOrder: z.int(),
});

export type Label = z.infer<typeof labelSchema>;
export type LabelKind = Label['kind'];
