import { router } from 'expo-router';
import { useEffect } from 'react';

import reminderScheduler from '@/services/device/reminderScheduler';
import keepRemindersInStep from '@/stores/keepRemindersInStep';
import type { ReminderTarget } from '@/types/reminder';

function openTarget(target: ReminderTarget): void {
  if ('giftId' in target) return router.push(`/gift/${target.giftId}`);
  if ('personId' in target) return router.push(`/person/${target.personId}`);
  const calendar = { pathname: '/calendar', params: target } as const;
  // From a screen above the tabs, navigating would stack a second set of tabs on it.
  if (router.canDismiss()) router.dismissTo(calendar);
  else router.navigate(calendar);
}

/** Keeps reminders scheduled while the journal is open, and opens the one that is tapped. */
export default function ReminderRunner() {
  useEffect(() => keepRemindersInStep(), []);
  useEffect(() => reminderScheduler.followTaps(openTarget), []);
  return null;
}
