import { FAULT_KINDS, faults } from '@/dev/fakes/faults';
import { storedValues } from '@/dev/fakes/keyValue';
import reminderScheduler, { fakeReminders } from '@/dev/fakes/reminderScheduler';
import { readScheduledReminders } from '@/services/reminders/reminderStorage';
import { ROOT_KEY } from '@/services/storage/storeFormat';
import { removeGift } from '@/stores/giftActions';
import { currentJournal } from '@/stores/journalStore';
import { requestReminderPermission } from '@/stores/reminderPermission';
import { useReminderStore } from '@/stores/reminderStore';
import { aGift } from '@/test/support/records';

import { aBirthday, aPlan } from './datedRecords';
import {
  afterEdit,
  firedTimes,
  pendingTimes,
  saveGift,
  setAppState,
  settle,
  startApp,
  waitUntil,
} from './fakePhone';

const plan = aPlan('2026-06-20', { reminderDaysBefore: 7 });
const refuse = () => Promise.reject(new Error('Failed to schedule the notification'));
const accept = async () => {};

describe('permission', () => {
  it('is not asked for at a start, and reminders follow once it is given', async () => {
    fakeReminders.permission = 'unasked';
    await startApp({ gifts: [plan] });
    expect(fakeReminders.timesAsked).toBe(0);
    expect(useReminderStore.getState()).toEqual({ permission: 'unasked', hasReminders: true });

    await afterEdit(requestReminderPermission());
    expect(pendingTimes()).toEqual(['2026-06-13 09:00']);
  });

  it('when denied leaves reminders stored, until it is given in system settings', async () => {
    fakeReminders.permission = 'denied';
    await startApp({ gifts: [plan] });
    expect(await readScheduledReminders()).toMatchObject([
      { sourceId: plan.id, osNotificationId: '' },
    ]);
    expect(pendingTimes()).toEqual([]);

    waitUntil('2026-06-15T12:00');
    fakeReminders.permission = 'granted';
    await setAppState('active');
    expect(pendingTimes()).toEqual(['2026-06-16 09:00']);
    expect(useReminderStore.getState().permission).toBe('granted');
  });

  it('is no error for the editor when the question cannot be shown', async () => {
    jest.spyOn(reminderScheduler, 'askPermission').mockImplementationOnce(refuse);
    await expect(requestReminderPermission()).resolves.toBeUndefined();
  });
});

describe('a scheduler', () => {
  it('that fails loses no save, and is tried again at the next start', async () => {
    fakeReminders.beforeChange = refuse;
    await startApp({});
    await afterEdit(saveGift(plan));
    expect(pendingTimes()).toEqual([]);

    fakeReminders.beforeChange = accept;
    waitUntil('2026-06-14T12:00');
    await startApp();
    expect(pendingTimes()).toEqual(['2026-06-15 09:00']);
  });

  it('that refuses one reminder still takes the others', async () => {
    fakeReminders.beforeChange = jest.fn(accept).mockImplementationOnce(refuse);
    await startApp({ gifts: [plan], people: [aBirthday('07-01')] });
    expect(pendingTimes()).toContain('2026-07-01 09:00');
  });

  it('that hangs delays no save', async () => {
    await startApp({});
    fakeReminders.beforeChange = () => new Promise((resolve) => setTimeout(resolve, 3_600_000));
    await afterEdit(saveGift(plan));
    await afterEdit(saveGift(aGift()));
    expect(currentJournal().gifts.size).toBe(2);
    expect(pendingTimes()).toEqual([]);

    await jest.runAllTimersAsync();
    expect(pendingTimes()).toEqual(['2026-06-13 09:00']);
  });

  it('that cannot cancel a reminder is not given its replacement', async () => {
    await startApp({ gifts: [plan] });
    fakeReminders.beforeChange = (change) => (change === 'cancel' ? refuse() : accept());
    await afterEdit(saveGift({ ...plan, date: '2026-06-21' }));
    expect(pendingTimes()).toEqual(['2026-06-13 09:00']);

    fakeReminders.beforeChange = accept;
    await setAppState('active');
    expect(pendingTimes()).toEqual(['2026-06-14 09:00']);
  });

  it('that has dropped everything gets it all again at the next start', async () => {
    await startApp({ gifts: [plan] });
    await reminderScheduler.cancelAll();
    await startApp();
    expect(pendingTimes()).toEqual(['2026-06-13 09:00']);
  });
});

describe.each([
  ...FAULT_KINDS.map((kind) => [`the write of the records fails as ${kind}`, 0, kind]),
  ['the app is killed as soon as it has scheduled', 1, 'killed'],
])('when %s', (_name, write, kind) => {
  beforeEach(async () => {
    await startApp({ people: [aBirthday('12-24')] });
    await saveGift(plan);
    faults.failWrite(write, kind);
    await settle();
  });

  it('the next start holds the reminder once, and can cancel it', async () => {
    await startApp();
    expect(pendingTimes()).toEqual(['2026-06-13 09:00', '2026-12-24 09:00']);
    await afterEdit(removeGift(plan.id));
    expect(pendingTimes()).toEqual(['2026-12-24 09:00']);
  });

  it('a start after its time, and an edit, never repeat it', async () => {
    waitUntil('2026-06-14T12:00');
    await startApp();
    await afterEdit(saveGift(plan));
    waitUntil('2026-06-21T12:00');
    // A record that landed unscheduled cannot be told from one that fired, once its time is past.
    expect(firedTimes()).toHaveLength(kind === 'landed' ? 0 : 1);
  });
});

it.each(['{"half', '[{"id":1}]'])(
  'replaces the notifications of records damaged to %s',
  async (text) => {
    await startApp({ gifts: [plan] });
    const [before] = fakeReminders.pending();
    storedValues.set('reminders/scheduled', text);
    await startApp();
    expect(pendingTimes()).toEqual(['2026-06-13 09:00']);
    expect(fakeReminders.pending()[0].id).not.toBe(before.id);
  },
);

it('keeps the reminders of a journal that cannot be opened', async () => {
  await startApp({ gifts: [plan] });
  storedValues.set(ROOT_KEY, 'damaged');
  await startApp();
  expect(pendingTimes()).toEqual(['2026-06-13 09:00']);
});
