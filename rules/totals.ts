import Decimal from 'decimal.js';

import type { Direction, Gift, GiftStatus } from '@/types/gift';
import groupedBy from '@/utils/groupedBy';
import memoizeByText from '@/utils/memoizeByText';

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

/** Parsing costs more than adding, and each keystroke of a search sums the same amounts again. */
const decimalOf = memoizeByText((amount) => new ExactDecimal(amount));

function totalOf({ count, timesByAmount }: Tally): Total {
  let sum = new ExactDecimal(0);
  groupedBy([...timesByAmount.keys()], (amount) => timesByAmount.get(amount) ?? 0).forEach(
    (amounts, times) => {
      sum = sum.plus(
        amounts
          .map(decimalOf)
          .reduce((a, b) => a.plus(b))
          .times(times),
      );
    },
  );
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
