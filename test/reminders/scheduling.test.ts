import { faults } from '@/dev/fakes/faults';
import { fakeReminders } from '@/dev/fakes/reminderScheduler';
import { speak } from '@/services/languageService';
import { readScheduledReminders } from '@/services/reminders/reminderStorage';
import { patchGift, removeGift } from '@/stores/giftActions';
import { replaceJournal } from '@/stores/journalLifecycle';
import { changeSettings, commitEdit, currentJournal } from '@/stores/journalStore';
import { refreshToday } from '@/stores/todayStore';
import { aGift, aJournal, aPerson } from '@/test/support/records';
import { shiftDay } from '@/utils/days';

import { AWKWARD_MOMENTS, TIME_ZONES } from './awkwardMoments';
import { aBirthday, aPlan, aThankYou } from './datedRecords';
import {
  afterEdit,
  pendingTimes,
  saveGift,
  setAppState,
  settle,
  startApp,
  waitUntil,
} from './fakePhone';
import moveToTimeZone from './moveToTimeZone';

const plan = aPlan('2026-06-20', { reminderDaysBefore: 3 });

describe('what is pending', () => {
  it('is each plan, thank-you and birthday that asks for it, at the reminder time', async () => {
    const ren = aPerson({ name: 'Ren' });
    const thankYou = aThankYou('2026-06-12', { title: 'Melon', personId: ren.id, amount: '5000' });
    const [mei, leo] = [aBirthday('08', { name: 'Mei' }), aBirthday('1992-02-29', { name: 'Leo' })];
    const unasked = [aPlan('2026-06-21'), aGift({ date: '2026-06-22', reminderDaysBefore: 1 })];
    await startApp({
      settings: { reminderTime: '07:30' },
      people: [ren, mei, leo, aBirthday('07-07', { birthdayReminder: false })],
      gifts: [plan, thankYou, ...unasked],
    });
    expect(pendingTimes()).toEqual([
      '2026-06-12 07:30',
      '2026-06-17 07:30',
      '2026-08-01 07:30',
      '2027-02-28 07:30',
    ]);
    expect(fakeReminders.pending().map(({ title, body, target }) => [title, body, target])).toEqual(
      [
        ['Thank-you due today', 'Melon · Ren', { giftId: thankYou.id }],
        ['Gift planned for Jun 20, 2026', 'Tea set', { giftId: plan.id }],
        ['Mei’s birthday', 'It’s this month.', { personId: mei.id }],
        ['Leo’s birthday', 'It’s today.', { personId: leo.id }],
      ],
    );
  });

  it('is the soonest 60 of 200 birthdays, topped up as the days pass', async () => {
    const days = Array.from({ length: 200 }, (_, index) => shiftDay('2026-06-11', index));
    const atNine = (some) => some.map((day) => `${day} 09:00`);
    await startApp({ people: days.map((day) => aBirthday(day.slice(5))) });
    expect(pendingTimes()).toEqual(atNine(days.slice(0, 60)));

    waitUntil('2026-06-14T00:00');
    await afterEdit(refreshToday());
    expect(pendingTimes()).toEqual(atNine(days.slice(3, 63)));
  });

  it('gives a wedding’s 150 thank-yous one notification, which opens their day', async () => {
    const gifts = Array.from({ length: 150 }, () => aThankYou('2026-06-17'));
    await startApp({ gifts, people: [aBirthday('12-24')] });
    await afterEdit(patchGift(gifts[0].id, { thankYouState: 'sent' }));
    expect(fakeReminders.pending()).toMatchObject([
      { title: '149 thank-yous due today', target: { day: '2026-06-17' } },
      { title: 'Aiko Tanaka’s birthday' },
    ]);
  });

  it('is stored as records, beside a journal that stays as it was', async () => {
    await startApp({});
    const journal = await saveGift(plan);
    await settle();
    const [{ id }] = fakeReminders.pending();
    expect(await readScheduledReminders()).toEqual([
      {
        id,
        sourceType: 'gift',
        sourceId: plan.id,
        fireAt: '2026-06-17T00:00:00.000Z',
        osNotificationId: id,
      },
    ]);
    expect(currentJournal()).toBe(journal);
  });
});

describe('rescheduling', () => {
  it('touches only what differs', async () => {
    await startApp({ gifts: [plan], people: [aBirthday('07-01'), aBirthday('08-01')] });
    fakeReminders.beforeChange = jest.fn();
    await saveGift(aGift());
    faults.clear();
    await settle();
    expect(faults.writeCount()).toBe(0);

    await afterEdit(saveGift({ ...plan, date: '2026-06-25' }));
    expect(fakeReminders.beforeChange.mock.calls).toEqual([['cancel'], ['schedule']]);
  });

  it.each([0, 310])('leaves one notification after twenty edits %i ms apart', async (pause) => {
    await startApp({});
    fakeReminders.beforeChange = () => new Promise((resolve) => setTimeout(resolve, 450));
    for (let edit = 1; edit <= 20; edit++) {
      await saveGift({ ...plan, title: `Idea ${edit}`, date: shiftDay(plan.date, edit) });
      await jest.advanceTimersByTimeAsync(pause);
    }
    await jest.runAllTimersAsync();
    expect(pendingTimes()).toEqual(['2026-07-07 09:00']);
    expect(fakeReminders.pending()[0].body).toBe('Idea 20');
    expect(await readScheduledReminders()).toHaveLength(1);
  });

  it('cancels the reminder of a deleted gift, and of a deleted person', async () => {
    const person = aBirthday('07-01');
    await startApp({ gifts: [plan], people: [person] });
    await afterEdit(removeGift(plan.id));
    expect(pendingTimes()).toEqual(['2026-07-01 09:00']);
    await afterEdit(commitEdit(() => ({ remove: { people: [person.id] } })));
    expect(pendingTimes()).toEqual([]);
  });

  it('cancels a plan marked done, and brings it back on Undo', async () => {
    await startApp({ gifts: [plan] });
    await afterEdit(patchGift(plan.id, { status: 'done' }));
    expect(pendingTimes()).toEqual([]);
    await afterEdit(patchGift(plan.id, { status: 'planned' }));
    expect(pendingTimes()).toEqual(['2026-06-17 09:00']);
  });

  it('follows an import, the reminder time and the language', async () => {
    await startApp({ gifts: [plan] });
    await afterEdit(replaceJournal(aJournal({ people: [aBirthday('07-01', { name: '민지' })] })));
    expect(pendingTimes()).toEqual(['2026-07-01 09:00']);
    await afterEdit(changeSettings({ reminderTime: '20:15' }));
    expect(pendingTimes()).toEqual(['2026-07-01 20:15']);
    await afterEdit(speak('ko'));
    expect(fakeReminders.pending()).toMatchObject([{ title: '민지 생일', channelName: '알림' }]);
  });

  it('keeps to the local time in a new time zone', async () => {
    await startApp({ gifts: [plan] });
    moveToTimeZone('America/New_York');
    await setAppState('active');
    expect(fakeReminders.pending()).toMatchObject([{ fireAt: new Date('2026-06-17T13:00Z') }]);
  });

  it('waits for a save to be drawn, but not once the app is left', async () => {
    await startApp({});
    await saveGift(plan);
    await jest.advanceTimersByTimeAsync(50);
    expect(pendingTimes()).toEqual([]);
    await setAppState('background');
    expect(pendingTimes()).toEqual(['2026-06-17 09:00']);
  });

  it('follows a save that finishes after the app was left', async () => {
    await startApp({});
    await setAppState('background');
    await saveGift(plan);
    await jest.advanceTimersByTimeAsync(0);
    expect(pendingTimes()).toEqual(['2026-06-17 09:00']);
  });
});

describe.each(TIME_ZONES)('in %s', (zone) => {
  it.each(AWKWARD_MOMENTS)(
    'no reminder moves by a day or an hour on $day at $time',
    async ({ day, time }) => {
      moveToTimeZone(zone);
      waitUntil(`${day}T${time}`);
      await startApp({
        people: [aBirthday(day.slice(5))],
        gifts: [aPlan(shiftDay(day, 3), { reminderDaysBefore: 2 })],
      });
      const birthday = time < '09:00' ? day : `${Number(day.slice(0, 4)) + 1}${day.slice(4)}`;
      expect(pendingTimes()).toEqual([`${birthday} 09:00`, `${shiftDay(day, 1)} 09:00`].sort());
    },
  );
});

it('still fires on a day whose clocks skip the reminder time', async () => {
  moveToTimeZone('America/New_York');
  await startApp({ people: [aBirthday('03-14')], settings: { reminderTime: '02:30' } });
  expect(pendingTimes()).toEqual(['2027-03-14 03:30']);
});
