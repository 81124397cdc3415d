import type { ReminderPermission, ReminderTarget } from '@/types/reminder';

import type { DeviceReminders, ReminderNotice } from './reminderScheduler.types';

/** One long timer would stand still while the computer sleeps, and overflow after 24 days. */
const LONGEST_WAIT_MS = 60_000;

const timers = new Map<string, number>();
const tapListeners = new Set<(target: ReminderTarget) => void>();

function permission(): ReminderPermission {
  // Safari on an iPhone has notifications only for a page on the home screen.
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

function show({ id, title, body, target }: ReminderNotice): void {
  if (permission() !== 'granted') return;
  const options = { body, tag: id };
  try {
    const notification = new Notification(title, options);
    notification.addEventListener('click', () => {
      window.focus();
      notification.close();
      tapListeners.forEach((listener) => listener(target));
    });
  } catch {
    // Browsers on phones refuse the constructor, and notify only through a service worker.
    void navigator.serviceWorker.ready.then((worker) => worker.showNotification(title, options));
  }
}

function forget(id: string): void {
  window.clearTimeout(timers.get(id));
  timers.delete(id);
}

function showWhenDue(item: ReminderNotice, fireAt: Date): void {
  forget(item.id);
  const wait = Math.min(fireAt.getTime() - Date.now(), LONGEST_WAIT_MS);
  if (wait > 0) timers.set(item.id, window.setTimeout(showWhenDue, wait, item, fireAt));
  else show(item);
}

export default {
  firesWhileClosed: false,
  permissionStatus: async () => permission(),
  schedule: async (item, fireAt) => {
    if (permission() !== 'granted') return 'off';
    showWhenDue(item, fireAt);
    return 'scheduled';
  },
  cancel: async (id) => forget(id),
  cancelAll: async () => [...timers.keys()].forEach(forget),
  askPermission: async () => {
    if (permission() === 'unasked') await Notification.requestPermission();
  },
  followTaps: (listener) => {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
} satisfies DeviceReminders;
