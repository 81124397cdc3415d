import { z } from 'zod';

import { daySchema, idSchema, instantSchema } from './fields';

export const scheduledReminderSchema = z.object({
  id: idSchema,
  sourceType: z.enum(['gift', 'thankYou', 'birthday']),
  /** For the thank-yous that share a day, the first of their gifts. */
  sourceId: idSchema,
  fireAt: instantSchema,
  /** Empty until the system has taken it: while permission is off, or after a failure. */
  osNotificationId: z.string(),
});

/** The local day is kept too, as a new time zone can put `fireAt` on another. */
export const reminderRecordSchema = scheduledReminderSchema.extend({ fireDay: daySchema });

/** What a tap on a notification opens. */
export const reminderTargetSchema = z.union([
  z.object({ giftId: idSchema }),
  z.object({ personId: idSchema }),
  z.object({ day: daySchema }),
]);

export type ScheduledReminder = z.infer<typeof scheduledReminderSchema>;
export type ReminderRecord = z.infer<typeof reminderRecordSchema>;
export type ReminderTarget = z.infer<typeof reminderTargetSchema>;
export type ReminderPermission = 'granted' | 'denied' | 'unasked';
