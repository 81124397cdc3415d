import { Decimal } from 'decimal.js';

import type { Gift } from '@/types/gift';
import memoizeByText from '@/utils/memoizeByText';
import memoizeWeakly from '@/utils/memoizeWeakly';

const MOST_OFFERED = 5;

const CUSTOMARY: Partial<Record<string, string[]>> = {
  JPY: ['3000', '5000', '10000', '30000'],
  KRW: ['50000', '100000', '200000'],
  CNY: ['200', '500', '600', '1000'],
  USD: ['20', '50', '100'],
};

function amountsToOffer(timeline: readonly Gift[], currency: string): string[] {
  const timesUsed = new Map<string, number>();
  for (const gift of timeline) {
    if (gift.amount === undefined || gift.currency !== currency) continue;
    timesUsed.set(gift.amount, (timesUsed.get(gift.amount) ?? 0) + 1);
  }
  const own = [...timesUsed]
    .sort((a, b) => b[1] - a[1])
    .slice(0, MOST_OFFERED)
    .map(([amount]) => new Decimal(amount).toFixed());
  const customary = CUSTOMARY[currency] ?? [];
  return [...new Set(own.length < customary.length ? [...own, ...customary] : own)]
    .slice(0, MOST_OFFERED)
    .sort((a, b) => new Decimal(a).comparedTo(b));
}

const amountsByCurrency = memoizeWeakly((timeline: readonly Gift[]) =>
  memoizeByText((currency) => amountsToOffer(timeline, currency)),
);

/** The user's most frequent amounts, made up with customary ones while they are few. Smallest first. */
export default function quickAmounts(
  timeline: readonly Gift[],
  currency: string,
): readonly string[] {
  return amountsByCurrency(timeline)(currency);
}
