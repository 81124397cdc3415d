import { format } from 'date-fns/format';
import { AppState } from 'react-native';

import { faults } from '@/dev/fakes/faults';
import { storedValues } from '@/dev/fakes/keyValue';
import { fakeReminders } from '@/dev/fakes/reminderScheduler';
import { storeEntriesOf } from '@/dev/sample/storeEntries';
import { speak } from '@/services/languageService';
import { openJournal } from '@/stores/journalLifecycle';
import { commitEdit } from '@/stores/journalStore';
import keepRemindersInStep from '@/stores/keepRemindersInStep';
import { aJournal } from '@/test/support/records';

import moveToTimeZone from './moveToTimeZone';

// The real store and rescheduling over the fakes, in Tokyo, from noon on 10 June 2026.

jest.mock('react-native', () => {
  const listeners = new Set();
  const addEventListener = (_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return { AppState: { listeners, addEventListener } };
});

let stopApp = () => {};

beforeEach(() => {
  moveToTimeZone('Asia/Tokyo');
  jest.useFakeTimers({ now: new Date('2026-06-10T12:00') });
  fakeReminders.reset();
  storedValues.clear();
  speak('en');
});

afterEach(() => stopApp());

export const settle = () => jest.advanceTimersByTimeAsync(1000);

/** Starts the app on a new journal, or without `records`, again on what is stored. */
export async function startApp(records) {
  stopApp();
  faults.clear();
  AppState.currentState = 'active';
  if (records)
    storeEntriesOf(aJournal(records)).forEach(([key, value]) => storedValues.set(key, value));
  await openJournal();
  stopApp = keepRemindersInStep();
  await settle();
}

/** Lets promises finish, but no timer. */
export async function setAppState(state) {
  AppState.currentState = state;
  AppState.listeners.forEach((listener) => listener(state));
  await jest.advanceTimersByTimeAsync(0);
}

/** Moves the clock to a local time, and fires what has fallen due. */
export function waitUntil(localTime) {
  jest.setSystemTime(new Date(localTime));
  fakeReminders.fireDue();
}

export const saveGift = (gift) =>
  commitEdit((_journal, { now }) => ({ put: { gifts: [{ ...gift, updatedAt: now }] } }));

export async function afterEdit(edit) {
  await edit;
  await settle();
}

const localTimesOf = (notices) => notices.map(({ fireAt }) => format(fireAt, 'yyyy-MM-dd HH:mm'));

export const pendingTimes = () => localTimesOf(fakeReminders.pending());

export const firedTimes = () => localTimesOf(fakeReminders.fired);
