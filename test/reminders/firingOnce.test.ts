import fc from 'fast-check';

import { storedValues } from '@/dev/fakes/keyValue';
import { fakeReminders } from '@/dev/fakes/reminderScheduler';
import { readReminderRecords } from '@/services/reminders/reminderStorage';
import { patchGift } from '@/stores/giftActions';
import { changeSettings } from '@/stores/journalStore';

import { TIME_ZONES } from './awkwardMoments';
import { aBirthday, aPlan, aThankYou } from './datedRecords';
import {
  afterEdit,
  firedTimes,
  pendingTimes,
  saveGift,
  setAppState,
  startApp,
  waitUntil,
} from './fakePhone';
import moveToTimeZone from './moveToTimeZone';

const plan = aPlan('2026-06-20', { reminderDaysBefore: 7 });

describe('a plan whose lead time has begun', () => {
  it.each([
    ['2026-06-15T08:00', ['2026-06-15 09:00']],
    ['2026-06-15T09:00', ['2026-06-16 09:00']],
    ['2026-06-19T23:55', ['2026-06-20 09:00']],
    ['2026-06-20T09:01', []],
  ])('saved at %s is reminded at %j', async (savedAt, times) => {
    waitUntil(savedAt);
    await startApp({});
    await afterEdit(saveGift(plan));
    expect(pendingTimes()).toEqual(times);
  });

  it('is not reminded again on the phone that imports it', async () => {
    waitUntil('2026-06-15T08:00');
    await startApp({ gifts: [plan] });
    expect(pendingTimes()).toEqual([]);
  });

  it('is still reminded when the time is moved to one that has passed today', async () => {
    waitUntil('2026-06-13T08:00');
    await startApp({ gifts: [plan] });
    await afterEdit(changeSettings({ reminderTime: '07:00' }));
    await startApp();
    expect(pendingTimes()).toEqual(['2026-06-14 07:00']);
  });
});

describe('once they have fired', () => {
  const NEXT_BIRTHDAY = expect.stringContaining('2027-06-13');

  beforeEach(async () => {
    await startApp({ gifts: [plan, aThankYou('2026-06-13')], people: [aBirthday('06-13')] });
    waitUntil('2026-06-13T09:05');
    expect(firedTimes()).toHaveLength(3);
  });

  it.each([
    ['a new start', () => startApp()],
    ['an edit of the plan', () => saveGift({ ...plan, notes: 'Wrap it' })],
    ['a longer lead time', () => saveGift({ ...plan, reminderDaysBefore: 30 })],
    ['a later reminder time', () => changeSettings({ reminderTime: '18:00' })],
    [
      'Mark as done and Undo',
      async () => {
        await afterEdit(patchGift(plan.id, { status: 'done' }));
        await patchGift(plan.id, { status: 'planned' });
      },
    ],
    [
      'a flight back into yesterday',
      async () => {
        moveToTimeZone('Pacific/Pago_Pago');
        await setAppState('active');
      },
    ],
  ])('%s repeats none', async (_name, change) => {
    await afterEdit(change());
    expect(pendingTimes()).toEqual([NEXT_BIRTHDAY]);
  });

  it.each([
    ['postponed', { date: '2026-07-20' }, '2026-07-13 09:00'],
    ['given a shorter lead time', { reminderDaysBefore: 1 }, '2026-06-19 09:00'],
  ])('a plan that is %s gets its new reminder', async (_name, change, time) => {
    await afterEdit(saveGift({ ...plan, ...change }));
    expect(pendingTimes()).toEqual([time, NEXT_BIRTHDAY]);
  });

  it('their records go when nothing could repeat them', async () => {
    waitUntil('2026-07-20T12:00');
    await setAppState('active');
    expect(await readReminderRecords()).toMatchObject([{ fireDay: '2027-06-13' }]);
  });
});

it('leaves alone a notification that Android is late to show', async () => {
  await startApp({ gifts: [plan] });
  jest.setSystemTime(new Date('2026-06-13T09:05'));
  await startApp();
  expect(pendingTimes()).toEqual(['2026-06-13 09:00']);
});

it('reminds a plan exactly once, through any edits, times, journeys and restarts', async () => {
  const farPlan = aPlan('2026-07-11', { reminderDaysBefore: 30 });
  const steps = {
    wait: (hours) => waitUntil(Date.now() + hours * 3_600_000),
    edit: (number) => saveGift({ ...farPlan, title: `Idea ${number}` }),
    setTime: (hour) => changeSettings({ reminderTime: `${String(hour).padStart(2, '0')}:30` }),
    travel: (number) => moveToTimeZone(TIME_ZONES[number % TIME_ZONES.length]),
    comeBack: () => setAppState('active'),
    restart: () => startApp(),
  };
  const anyStep = fc.tuple(fc.constantFrom('wait', ...Object.keys(steps)), fc.nat(23));
  const live = async (story) => {
    storedValues.clear();
    fakeReminders.reset();
    moveToTimeZone('Asia/Tokyo');
    waitUntil('2026-06-10T12:00');
    await startApp({ gifts: [farPlan] });
    for (const [step, number] of story) await afterEdit(steps[step](number));
    waitUntil('2026-08-01T12:00');
    expect(firedTimes()).toHaveLength(1);
  };
  let lastStory;
  const anyStory = fc.array(anyStep, { minLength: 8, maxLength: 20 });
  await fc.assert(fc.asyncProperty(anyStory, (story) => (lastStory = live(story))));
  // Fuzzing stops at its time limit, in the middle of a story.
  await lastStory;
});
