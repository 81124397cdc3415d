import { create } from 'zustand';

import type { ReminderPermission } from '@/types/reminder';

interface ReminderState {
  /** Undefined until the device has answered. */
  permission?: ReminderPermission;
  /** Whether any reminder is still to come, allowed or not. */
  hasReminders: boolean;
}

export const useReminderStore = create<ReminderState>(() => ({ hasReminders: false }));
