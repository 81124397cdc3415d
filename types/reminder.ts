import { z } from 'zod';

import { idSchema, instantSchema } from './fields';

export const scheduledReminderSchema = z.object({
  id: idSchema,
  sourceType: z.enum(['gift', 'thankYou', 'birthday']),
  sourceId: idSchema,
  fireAt: instantSchema,
  osNotificationId: z.string(),
});

export type ScheduledReminder = z.infer<typeof scheduledReminderSchema>;
