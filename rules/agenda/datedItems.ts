import { thankYouDueOf } from '@/rules/entry/followingTheDate';
import { giftsBetween } from '@/rules/timeline';
import type { Gift } from '@/types/gift';
import type { Journal } from '@/types/journal';
import type { Person } from '@/types/person';
import { type Day, dayOf, daysInMonth, monthOf, type YearMonth, yearNumberOf } from '@/utils/days';
import memoizeWeakly from '@/utils/memoizeWeakly';
import type { Shard } from '@/utils/ShardedTable';

// What falls on which day is decided here alone, for the calendar, Upcoming and the reminders.

export const ITEM_KINDS = ['birthday', 'plan', 'thankYou', 'done'] as const;

export type ItemKind = (typeof ITEM_KINDS)[number];

export interface GiftItem {
  kind: Exclude<ItemKind, 'birthday'>;
  day: Day;
  source: Gift;
}

export interface BirthdayItem {
  kind: 'birthday';
  /** The 1st, when only the month is known. */
  day: Day;
  source: Person;
}

export type DatedItem = GiftItem | BirthdayItem;

export const isMonthOnly = (item: DatedItem) =>
  item.kind === 'birthday' && item.source.birthdayPrecision === 'month';

/** Undefined where the year of birth is unknown. */
export const ageOn = ({ day, source }: BirthdayItem) =>
  source.birthdayPrecision === 'full' && source.birthYear !== undefined
    ? yearNumberOf(day) - source.birthYear
    : undefined;

// Kept by shard, so that an edit looks again at only the records stored beside it.
const tasksInShard = memoizeWeakly((shard: Shard<Gift>) => {
  const tasks: GiftItem[] = [];
  shard.forEach((source) => {
    if (source.status === 'planned') tasks.push({ kind: 'plan', day: source.date, source });
    if (source.thankYouState === 'pending' && source.direction === 'received') {
      tasks.push({ kind: 'thankYou', day: thankYouDueOf(source), source });
    }
  });
  return tasks;
});

const byBirthMonth = memoizeWeakly((shard: Shard<Person>) => {
  const months: Person[][] = [];
  shard.forEach((person) => {
    if (person.birthdayPrecision === 'none' || person.birthMonth === undefined) return;
    (months[person.birthMonth] ??= []).push(person);
  });
  return months;
});

/** Every plan and pending thank-you, in no particular order. */
export const openTasks = memoizeWeakly((gifts: Journal['gifts']): readonly GiftItem[] =>
  gifts.shards.flatMap(tasksInShard),
);

/** In a common year, 29 February falls on the 28th. No one has a birthday before they are born. */
export function birthdaysIn(people: Journal['people'], yearMonth: YearMonth): BirthdayItem[] {
  const year = yearNumberOf(yearMonth);
  const month = monthOf(yearMonth);
  const lastDay = daysInMonth(year, month);
  return people.shards
    .flatMap((shard) => byBirthMonth(shard)[month] ?? [])
    .map((source): BirthdayItem => {
      const birthDay = source.birthdayPrecision === 'month' ? 1 : (source.birthDay ?? 1);
      return { kind: 'birthday', day: dayOf(year, month, Math.min(birthDay, lastDay)), source };
    })
    .filter((item) => (ageOn(item) ?? 0) >= 0);
}

/** Everything in a month, in no particular order. */
export const itemsInMonth = (journal: Journal, month: YearMonth): DatedItem[] => [
  ...birthdaysIn(journal.people, month),
  ...openTasks(journal.gifts).filter(({ day }) => day.startsWith(month)),
  ...giftsBetween(journal.timeline, `${month}-01`, `${month}-31`)
    .filter((gift) => gift.status === 'done')
    .map((source): GiftItem => ({ kind: 'done', day: source.date, source })),
];

/** By day, then by kind, then in the order entered. */
export function soonestFirst(a: DatedItem, b: DatedItem): number {
  if (a.day !== b.day) return a.day < b.day ? -1 : 1;
  if (a.kind !== b.kind) return ITEM_KINDS.indexOf(a.kind) - ITEM_KINDS.indexOf(b.kind);
  if (a.source.createdAt !== b.source.createdAt) {
    return a.source.createdAt < b.source.createdAt ? -1 : 1;
  }
  return a.source.id < b.source.id ? -1 : 1;
}
