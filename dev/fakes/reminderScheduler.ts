import type { DeviceReminders, ReminderNotice } from '@/services/device/reminderScheduler.types';
import type { ReminderPermission, ReminderTarget } from '@/types/reminder';

type HeldNotice = ReminderNotice & { fireAt: Date };

interface FakeSystem {
  permission: ReminderPermission;
  /** What the user says when asked. */
  answer: ReminderPermission;
  timesAsked: number;
  fired: HeldNotice[];
  /** Awaited before each schedule and cancel, so that a test can make them slow or fail. */
  beforeChange: (change: 'schedule' | 'cancel') => Promise<void>;
}

const untouched = (): FakeSystem => ({
  permission: 'granted',
  answer: 'granted',
  timesAsked: 0,
  fired: [],
  beforeChange: async () => {},
});

const held = new Map<string, HeldNotice>();
const tapListeners = new Set<(target: ReminderTarget) => void>();

/** The system's side of the fake scheduler: tests read what is pending, and fire it by hand. */
export const fakeReminders = {
  ...untouched(),
  /** Soonest first. */
  pending: () => [...held.values()].sort((a, b) => a.fireAt.getTime() - b.fireAt.getTime()),
  fireDue(now = new Date()) {
    for (const notice of fakeReminders.pending().filter(({ fireAt }) => fireAt <= now)) {
      held.delete(notice.id);
      if (fakeReminders.permission === 'granted') fakeReminders.fired.push(notice);
    }
  },
  tap: ({ target }: ReminderNotice) => tapListeners.forEach((listener) => listener(target)),
  reset() {
    held.clear();
    Object.assign(fakeReminders, untouched());
  },
};

export default {
  firesWhileClosed: true,
  permissionStatus: async () => fakeReminders.permission,
  schedule: async (item, fireAt) => {
    await fakeReminders.beforeChange('schedule');
    if (fakeReminders.permission !== 'granted') return 'off';
    held.set(item.id, { ...item, fireAt });
    return 'scheduled';
  },
  cancel: async (id) => {
    await fakeReminders.beforeChange('cancel');
    held.delete(id);
  },
  cancelAll: async () => held.clear(),
  askPermission: async () => {
    if (fakeReminders.permission !== 'unasked') return;
    fakeReminders.timesAsked++;
    fakeReminders.permission = fakeReminders.answer;
  },
  followTaps: (listener) => {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
} satisfies DeviceReminders;
