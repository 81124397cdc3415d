import type { Day } from '@/utils/days';

import { type DatedItem, soonestFirst } from './datedItems';

export type AgendaSection = 'day' | 'overdue' | 'coming';

/** One line of the list under the month. */
export type AgendaLine =
  | { type: 'item'; section: AgendaSection; item: DatedItem }
  | { type: 'dayHeading'; day: Day; isEmpty: boolean }
  | { type: 'overdueHeading'; count: number; isOpen: boolean }
  | { type: 'upcomingHeading' | 'comingHeading' | 'nothingComing' };

const itemLines = (section: AgendaSection, items: readonly DatedItem[]) =>
  items.map((item): AgendaLine => ({ type: 'item', section, item }));

export const keyOfLine = (line: AgendaLine) =>
  line.type === 'item' ? `${line.section} ${line.item.kind} ${line.item.source.id}` : line.type;

export const dayLines = (day: Day, items: readonly DatedItem[] = []): AgendaLine[] => [
  { type: 'dayHeading', day, isEmpty: items.length === 0 },
  ...itemLines('day', items.slice().sort(soonestFirst)),
];

function overdueLines(overdue: readonly DatedItem[], isOpen: boolean): AgendaLine[] {
  if (overdue.length === 0) return [];
  return [
    { type: 'overdueHeading', count: overdue.length, isOpen },
    ...itemLines('overdue', isOpen ? overdue : []),
    { type: 'comingHeading' },
  ];
}

export const upcomingLines = (
  overdue: readonly DatedItem[],
  coming: readonly DatedItem[],
  isOverdueOpen: boolean,
): AgendaLine[] => [
  { type: 'upcomingHeading' },
  ...overdueLines(overdue, isOverdueOpen),
  ...(coming.length > 0 ? itemLines('coming', coming) : [{ type: 'nothingComing' } as const]),
];
