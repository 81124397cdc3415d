import { giftsByPerson } from '@/rules/timeline';
import { type Totals, totalsOf } from '@/rules/totals';
import { type Direction, DIRECTIONS, type Gift } from '@/types/gift';

export type HistoryRow =
  | { kind: 'heading'; key: string; direction: Direction; totals: Totals; isEmpty: boolean }
  | { kind: 'gift'; key: string; gift: Gift };

/** Newest first, plans included. */
export const giftsOfPerson = (timeline: readonly Gift[], personId: string): readonly Gift[] =>
  giftsByPerson(timeline).get(personId) ?? [];

export const doneGiftCountOf = (timeline: readonly Gift[], personId: string) =>
  giftsOfPerson(timeline, personId).filter(({ status }) => status === 'done').length;

/** The given gifts and then the received ones, each under a heading with their totals. */
export const historyRowsOf = (gifts: readonly Gift[], currency: string) =>
  DIRECTIONS.flatMap((direction): HistoryRow[] => {
    const listed = gifts.filter((gift) => gift.direction === direction);
    const totals = totalsOf(listed, currency);
    return [
      { kind: 'heading', key: direction, direction, totals, isEmpty: listed.length === 0 },
      ...listed.map((gift): HistoryRow => ({ kind: 'gift', key: gift.id, gift })),
    ];
  });
