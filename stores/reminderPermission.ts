import reminderScheduler from '@/services/device/reminderScheduler';
import { i18n } from '@/services/languageService';
import type { ReminderPermission } from '@/types/reminder';

import { useReminderStore } from './reminderStore';

/** The journal is safe whatever the scheduler does, and each start, return and edit tries again. */
export function leaveToNextPass(): void {}

export async function refreshReminderPermission(): Promise<ReminderPermission> {
  const permission = await reminderScheduler.permissionStatus();
  useReminderStore.setState({ permission });
  return permission;
}

/** For the moment when a reminder is turned on. Never rejects. */
export async function requestReminderPermission(): Promise<void> {
  await reminderScheduler.askPermission(i18n.t('reminders.title')).catch(leaveToNextPass);
  await refreshReminderPermission().catch(leaveToNextPass);
}
