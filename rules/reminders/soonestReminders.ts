import {
  birthdaysIn,
  type DatedItem,
  type GiftItem,
  openTasks,
  soonestFirst,
} from '@/rules/agenda/datedItems';
import type { Journal } from '@/types/journal';
import type { ReminderRecord } from '@/types/reminder';
import { type Day, localDayAt, localInstantOn, shiftDay, yearMonthOf } from '@/utils/days';
import memoizeWeakly from '@/utils/memoizeWeakly';
import shiftMonth from '@/utils/shiftMonth';

import { hasFired, type ReminderSource, subjectOf } from './reminderRecords';

/** iOS keeps no more than 64. */
const MAX_PENDING = 60;

export interface DueReminder {
  item: DatedItem;
  /** How many items it stands for, of which `item` is the first. Only thank-yous share one. */
  count: number;
  fireDay: Day;
}

export const sourceOf = ({ kind, source }: DatedItem): ReminderSource => ({
  sourceType: kind === 'birthday' || kind === 'thankYou' ? kind : 'gift',
  sourceId: source.id,
});

/** What the clock and the stored records say about the reminders still to come. */
function outlookOf(time: string, records: readonly ReminderRecord[], now: Date) {
  const lastFiredDays = new Map<string, Day>();
  const owed = new Set<string>();
  for (const record of records) {
    const subject = subjectOf(record);
    if (!hasFired(record, now)) owed.add(subject);
    else if (record.fireDay > (lastFiredDays.get(subject) ?? '')) {
      lastFiredDays.set(subject, record.fireDay);
    }
  }
  const firstDayAfter = (instant: Date) => {
    const day = localDayAt(instant);
    return localInstantOn(day, time) > instant ? day : shiftDay(day, 1);
  };
  return {
    /** The day of the first reminder time after an instant. */
    firstDayAfter,
    firstDay: firstDayAfter(now),
    isOwed: (item: DatedItem) => owed.has(subjectOf(sourceOf(item))),
    hasFiredSince: (item: DatedItem, day: Day) =>
      (lastFiredDays.get(subjectOf(sourceOf(item))) ?? '') >= day,
  };
}

type Outlook = ReturnType<typeof outlookOf>;

const leadDayOf = memoizeWeakly(({ day, source }: GiftItem) =>
  source.reminderDaysBefore === undefined ? undefined : shiftDay(day, -source.reminderDaysBefore),
);

/** A plan is reminded once between the start of its lead time and its day. */
function planReminder(item: GiftItem, outlook: Outlook): DueReminder[] {
  const { firstDay } = outlook;
  const leadDay = leadDayOf(item);
  if (leadDay === undefined || outlook.hasFiredSince(item, leadDay)) return [];
  if (leadDay >= firstDay) return [{ item, count: 1, fireDay: leadDay }];
  // A plan with no record, saved before the last reminder time, was reminded on another device.
  const isStillOwed =
    outlook.isOwed(item) || outlook.firstDayAfter(new Date(item.source.updatedAt)) >= firstDay;
  return isStillOwed ? [{ item, count: 1, fireDay: firstDay }] : [];
}

function thankYouReminders(items: readonly GiftItem[], outlook: Outlook): DueReminder[] {
  const byDay = new Map<Day, DueReminder>();
  for (const item of items) {
    const shared = byDay.get(item.day) ?? { item, count: 0, fireDay: item.day };
    if (soonestFirst(item, shared.item) < 0) shared.item = item;
    shared.count++;
    byDay.set(item.day, shared);
  }
  return [...byDay.values()].filter(({ item }) => !outlook.hasFiredSince(item, item.day));
}

/** Each person's next birthday, looking no more months ahead than it takes to fill the list. */
function birthdayReminders(people: Journal['people'], outlook: Outlook): DueReminder[] {
  const byPerson = new Map<string, DueReminder>();
  for (let ahead = 0; ahead <= 12 && byPerson.size < MAX_PENDING; ahead++) {
    for (const item of birthdaysIn(people, shiftMonth(yearMonthOf(outlook.firstDay), ahead))) {
      const { day, source } = item;
      if (!source.birthdayReminder || byPerson.has(source.id)) continue;
      if (day < outlook.firstDay || outlook.hasFiredSince(item, day)) continue;
      byPerson.set(source.id, { item, count: 1, fireDay: day });
    }
  }
  return [...byPerson.values()];
}

const firingOrder = (a: DueReminder, b: DueReminder) =>
  a.fireDay === b.fireDay ? soonestFirst(a.item, b.item) : a.fireDay < b.fireDay ? -1 : 1;

/** The reminders that should be pending, soonest first. */
export function soonestReminders(
  { gifts, people, settings }: Journal,
  records: readonly ReminderRecord[],
  now: Date,
): DueReminder[] {
  const outlook = outlookOf(settings.reminderTime, records, now);
  const tasks = openTasks(gifts).filter(({ day }) => day >= outlook.firstDay);
  const plans = tasks.filter(({ kind }) => kind === 'plan');
  const thankYous = tasks.filter(({ kind }) => kind === 'thankYou');
  return [
    ...birthdayReminders(people, outlook),
    ...plans.flatMap((plan) => planReminder(plan, outlook)),
    ...thankYouReminders(thankYous, outlook),
  ]
    .sort(firingOrder)
    .slice(0, MAX_PENDING);
}
