import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import reminderScheduler from '@/services/device/reminderScheduler';
import keepRemindersInStep from '@/stores/keepRemindersInStep';
import type { ReminderTarget } from '@/types/reminder';

/** Keeps reminders scheduled while the journal is open, and opens the one that is tapped. */
export default function ReminderRunner() {
  const router = useRouter();

  const open = useEffectEvent((target: ReminderTarget) => {
    if ('giftId' in target) return router.push(`/gift/${target.giftId}`);
    if ('personId' in target) return router.push(`/person/${target.personId}`);
    const calendar = { pathname: '/calendar', params: target } as const;
    // From a screen above the tabs, navigating would stack a second set of tabs on it.
    if (router.canDismiss()) router.dismissTo(calendar);
    else router.navigate(calendar);
  });

  useEffect(() => keepRemindersInStep(), []);
  useEffect(() => {
    // Android can rebuild the screens of a running app. The old journal then shows for one render
    // before it is opened again, and a tap taken in that render would be lost with its screens.
    let stop: (() => void) | undefined;
    const timer = setTimeout(() => (stop = reminderScheduler.followTaps((target) => open(target))));
    return () => {
      clearTimeout(timer);
      stop?.();
    };
  }, []);
  return null;
}
