import Decimal from 'decimal.js';

import type { Direction, Gift, GiftStatus } from '@/types/gift';

const ExactDecimal = Decimal.clone({ precision: 40 });

export interface Total {
  /** Gifts in any currency, with or without an amount. */
  count: number;
  amount: string;
}

export interface Totals extends Record<Direction, Total> {
  /** Gifts whose amount was left out for being in another currency. */
  otherCurrencyCount: number;
}

interface Tally {
  count: number;
  timesByAmount: Map<string, number>;
}

function totalOf({ count, timesByAmount }: Tally): Total {
  let sum = new ExactDecimal(0);
  timesByAmount.forEach((times, amount) => {
    sum = sum.plus(times === 1 ? amount : ExactDecimal.mul(amount, times));
  });
  return { count, amount: sum.toFixed() };
}

/** Counts the gifts of one status, and sums those in `currency`. */
export function totalsOf(
  gifts: readonly Gift[],
  currency: string,
  status: GiftStatus = 'done',
): Totals {
  // Amounts repeat a great deal, so tallying them first spares most of the decimal arithmetic.
  const given: Tally = { count: 0, timesByAmount: new Map() };
  const received: Tally = { count: 0, timesByAmount: new Map() };
  let otherCurrencyCount = 0;
  for (const gift of gifts) {
    if (gift.status !== status) continue;
    const tally = gift.direction === 'given' ? given : received;
    tally.count += 1;
    if (gift.amount === undefined) continue;
    if (gift.currency !== currency) otherCurrencyCount += 1;
    else tally.timesByAmount.set(gift.amount, (tally.timesByAmount.get(gift.amount) ?? 0) + 1);
  }
  return { given: totalOf(given), received: totalOf(received), otherCurrencyCount };
}
