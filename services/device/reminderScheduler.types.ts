import type { ReminderPermission, ReminderTarget } from '@/types/reminder';

export interface ReminderNotice {
  /** Becomes the system's id for the notification. */
  id: string;
  title: string;
  body: string;
  target: ReminderTarget;
  /** What Android's settings call these notifications. */
  channelName: string;
}

interface ReminderScheduler {
  /** Takes the place of a pending notification with the same id. */
  schedule(item: ReminderNotice, fireAt: Date): Promise<'scheduled' | 'off'>;
  /** An id that is not pending is no error. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  permissionStatus(): Promise<ReminderPermission>;
}

/** The scheduler, with the parts of notifications that face the user. */
export interface DeviceReminders extends ReminderScheduler {
  readonly firesWhileClosed: boolean;
  /** Shows the system's question, unless it is settled. */
  askPermission(channelName: string): Promise<void>;
  /** Also reports the tap that started the app. Returns a function that stops it. */
  followTaps(listener: (target: ReminderTarget) => void): () => void;
}
