import { totalsOf } from '@/rules/totals';
import { DIRECTIONS, type Gift } from '@/types/gift';

/** What a batch comes to, plans included: one sum for each currency and direction in it. */
export default function batchTotals(gifts: readonly Gift[]) {
  const priced = gifts
    .filter((gift) => gift.amount !== undefined)
    .map((gift): Gift => (gift.status === 'done' ? gift : { ...gift, status: 'done' }));
  return [...new Set(priced.map((gift) => gift.currency))].flatMap((currency) => {
    const totals = totalsOf(
      priced.filter((gift) => gift.currency === currency),
      currency,
    );
    return DIRECTIONS.filter((direction) => totals[direction].count > 0).map((direction) => ({
      direction,
      currency,
      amount: totals[direction].amount,
    }));
  });
}
