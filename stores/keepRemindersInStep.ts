import pLimit from 'p-limit';
import { AppState } from 'react-native';

import { i18n } from '@/services/languageService';
import Rescheduler from '@/services/reminders/Rescheduler';

import { useJournalStore } from './journalStore';
import { leaveToNextPass, refreshReminderPermission } from './reminderPermission';
import { useReminderStore } from './reminderStore';
import { useTodayStore } from './todayStore';

/** Long enough for a save to be drawn first, and for quick edits to share one pass. */
const QUIET_MS = 300;

const inTurn = pLimit(1);

/** Reschedules after whatever can change a reminder. Returns a function that stops it. */
export default function keepRemindersInStep(): () => void {
  const rescheduler = new Rescheduler();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isPassWaiting = false;

  const pass = async () => {
    isPassWaiting = false;
    const permission = await refreshReminderPermission();
    const { status, journal } = useJournalStore.getState();
    // A journal that could not be opened looks empty, and its reminders must stay.
    if (status !== 'ready') return;
    const count = await rescheduler.reschedule(journal, permission);
    useReminderStore.setState({ hasReminders: count > 0 });
  };

  const passNow = () => {
    clearTimeout(timer);
    if (isPassWaiting) return;
    isPassWaiting = true;
    inTurn(pass).catch(leaveToNextPass);
  };

  const passSoon = () => {
    // Timers stop once the app is left, and a save can finish after that.
    if (AppState.currentState === 'background') return passNow();
    clearTimeout(timer);
    timer = setTimeout(passNow, QUIET_MS);
  };

  // Leaving must not lose the last edit, and returning may bring a new permission or time zone.
  const appState = AppState.addEventListener('change', passNow);
  i18n.on('languageChanged', passSoon);
  const unsubscribes = [
    useJournalStore.subscribe(passSoon),
    useTodayStore.subscribe(passSoon),
    useReminderStore.subscribe(({ permission }, before) => {
      if (permission !== before.permission) passSoon();
    }),
  ];
  refreshReminderPermission().catch(leaveToNextPass);
  passSoon();

  return () => {
    clearTimeout(timer);
    appState.remove();
    i18n.off('languageChanged', passSoon);
    unsubscribes.forEach((unsubscribe) => unsubscribe());
  };
}
