import fc from 'fast-check';

import { isMonthOnly } from '@/rules/agenda/datedItems';
import { itemsByDay, peopleBornSometimeIn } from '@/rules/agenda/monthAgenda';
import { comingItems, overdueItems } from '@/rules/agenda/upcoming';
import { soonestReminders } from '@/rules/reminders/soonestReminders';
import { aBirthday, aPlan, aThankYou } from '@/test/reminders/datedRecords';
import { aGift, aJournal } from '@/test/support/records';
import { shiftDay } from '@/utils/days';
import shiftMonth from '@/utils/shiftMonth';

const briefly = (items) => items.map(({ day, kind }) => `${day} ${kind}`);
const onGrid = (journal, month) => [...itemsByDay(journal, month).values()].flat();

describe('a month', () => {
  it('holds done gifts, plans, pending thank-yous and birthdays', () => {
    const journal = aJournal({
      people: [aBirthday('03-14'), aBirthday('04-01')],
      gifts: [
        aThankYou('2026-03-08', { date: '2026-03-01' }),
        aThankYou('2026-03-09', { thankYouState: 'sent' }),
        aThankYou('2026-03-09', { direction: 'given' }),
        aPlan('2026-03-31'),
        aGift({ date: '2026-02-28' }),
      ],
    });
    expect(briefly(onGrid(journal, '2026-03')).sort()).toEqual([
      '2026-03-01 done',
      '2026-03-08 thankYou',
      '2026-03-14 birthday',
      '2026-03-31 plan',
    ]);
  });

  it('keeps a month-only birthday off the days, whatever day its record still holds', () => {
    const person = aBirthday('03', { birthDay: 20 });
    const journal = aJournal({ people: [person, aBirthday('03-02')] });
    expect(peopleBornSometimeIn(journal.people, '2026-03')).toEqual([person]);
    expect(briefly(onGrid(journal, '2026-03'))).toEqual(['2026-03-02 birthday']);
  });

  it.each(['2027-02-28', '2028-02-29', '2100-02-28'])('puts 29 February on %s', (day) => {
    const journal = aJournal({ people: [aBirthday('2000-02-29')] });
    expect(briefly(onGrid(journal, day.slice(0, 7)))).toEqual([`${day} birthday`]);
  });

  it('has no birthday before the year of birth', () => {
    const journal = aJournal({ people: [aBirthday('2020-06-15')] });
    expect(onGrid(journal, '2019-06')).toEqual([]);
    expect(onGrid(journal, '2020-06')).toHaveLength(1);
  });

  it('puts a thank-you with no due day a week after its gift', () => {
    const journal = aJournal({ gifts: [aThankYou(undefined, { date: '2026-12-28' })] });
    expect(briefly(onGrid(journal, '2027-01'))).toEqual(['2027-01-04 thankYou']);
  });

  it('turns over New Year both ways', () => {
    expect([shiftMonth('2026-12', 1), shiftMonth('2026-01', -1)]).toEqual(['2027-01', '2025-12']);
  });
});

describe('Upcoming', () => {
  const today = '2026-12-10';

  it('runs from today to the 60th day after it', () => {
    const journal = aJournal({
      people: ['12-09', '12-10', '02-08', '02-09'].map((text) => aBirthday(text)),
      gifts: [aPlan('2027-02-09'), aPlan('2027-02-08'), aThankYou(today), aGift({ date: today })],
    });
    expect(briefly(comingItems(journal, today))).toEqual([
      '2026-12-10 birthday',
      '2026-12-10 thankYou',
      '2027-02-08 birthday',
      '2027-02-08 plan',
    ]);
  });

  it('counts plans and thank-yous as overdue however old, oldest first', () => {
    const { gifts } = aJournal({
      gifts: [aThankYou('2026-12-09'), aPlan('1999-01-01'), aPlan(today)],
    });
    expect(briefly(overdueItems(gifts, today))).toEqual(['1999-01-01 plan', '2026-12-09 thankYou']);
  });

  it('lists month-only birthdays by their month, this month’s after today’s items', () => {
    const journal = aJournal({
      people: ['11', '12', '02', '03'].map((text) => aBirthday(text)),
      gifts: [aPlan(today), aPlan('2027-01-20')],
    });
    expect(briefly(comingItems(journal, today))).toEqual([
      '2026-12-10 plan',
      '2026-12-01 birthday',
      '2027-01-20 plan',
      '2027-02-01 birthday',
    ]);
  });
});

it('gives the grid, Upcoming and the reminders the same days', () => {
  const anyDay = fc.integer({ min: 0, max: 150 }).map((days) => shiftDay('2027-11-15', days));
  const anyGift = fc.oneof(
    fc
      .tuple(anyDay, fc.nat(30))
      .map(([day, reminderDaysBefore]) => aPlan(day, { reminderDaysBefore })),
    fc
      .tuple(fc.option(anyDay, { nil: undefined }), anyDay)
      .map(([due, date]) => aThankYou(due, { date })),
  );
  const anyPerson = fc
    .tuple(anyDay, fc.constantFrom(7, 10))
    .map(([day, end]) => aBirthday(day.slice(5, end)));

  fc.assert(
    fc.property(fc.array(anyGift), fc.array(anyPerson), anyDay, (gifts, people, today) => {
      const journal = aJournal({ gifts, people });
      const near = [0, 1, 2, 3]
        .flatMap((ahead) => onGrid(journal, shiftMonth(today.slice(0, 7), ahead)))
        .filter(({ kind, day }) => kind !== 'done' && day >= today && day <= shiftDay(today, 60));
      const coming = comingItems(journal, today).filter((item) => !isMonthOnly(item));
      expect(briefly(coming).sort()).toEqual(briefly(near).sort());

      for (const { item, fireDay } of soonestReminders(journal, [], new Date(`${today}T00:05`))) {
        expect(fireDay).toBe(shiftDay(item.day, -(item.source.reminderDaysBefore ?? 0)));
        if (!isMonthOnly(item)) expect(onGrid(journal, item.day.slice(0, 7))).toContainEqual(item);
      }
    }),
  );
});
