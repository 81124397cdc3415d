import fc from 'fast-check';

import { yearFiguresOf } from '@/rules/charts';
import { moneyText } from '@/rules/money';
import { doneGiftCountOf, giftsOfPerson, historyRowsOf } from '@/rules/people/history';
import { timelineOf } from '@/rules/timeline';
import { aGift, anId } from '@/test/support/records';
import { DIRECTIONS } from '@/types/gift';

const MEI = anId();
const LARGEST = Array(10_000).fill({ amount: '999999999999.99', currency: 'USD', personId: MEI });

const amounts = fc
  .oneof(fc.bigInt({ min: 0n, max: 99_999_999_999_999n }), fc.constantFrom(10n, 20n, 500_000n))
  .map((cents) => `${cents / 100n}.${String(cents % 100n).padStart(2, '0')}`);

const giftFields = fc.record({
  direction: fc.constantFrom(...DIRECTIONS),
  status: fc.constantFrom('done', 'done', 'planned'),
  personId: fc.constantFrom(MEI, anId(), undefined),
  date: fc.constantFrom(
    ...['2023-12-31', '2024-01-01', '2024-01-31', '2024-02-29', '2024-12-31', '2025-01-01'],
  ),
  amount: fc.option(amounts, { nil: undefined }),
  currency: fc.constantFrom('USD', 'USD', 'EUR'),
});

const centsIn = (text) => BigInt(text.replace(/\D/g, ''));

/** Holds the figures as the screens print them to a sum that shares no code with them. */
function expectExact(totals, gifts) {
  const done = gifts.filter(({ status }) => status === 'done');
  for (const direction of DIRECTIONS) {
    const counted = done.filter((gift) => gift.direction === direction);
    const cents = counted
      .filter(({ amount, currency }) => amount && currency === 'USD')
      .reduce((sum, { amount }) => sum + centsIn(amount), 0n);
    expect(totals[direction].count).toBe(counted.length);
    expect(String(centsIn(moneyText(totals[direction].amount, 'USD')))).toBe(String(cents));
  }
  const foreign = done.filter(({ amount, currency }) => amount && currency !== 'USD');
  expect(totals.otherCurrencyCount).toBe(foreign.length);
}

test('the totals of a year, of its months and of a person equal a sum in BigInt', () => {
  fc.assert(
    fc.property(fc.array(giftFields, { size: 'medium' }), (fields) => {
      const gifts = fields.map(aGift);
      const timeline = timelineOf(gifts);
      const dated = (start) => gifts.filter(({ date }) => date.startsWith(start));

      const { whole, months } = yearFiguresOf(timeline, 2024, 'USD');
      expectExact(whole, dated('2024'));
      expect(months).toHaveLength(12);
      months.forEach((totals, index) =>
        expectExact(totals, dated(`2024-${String(index + 1).padStart(2, '0')}`)),
      );

      const hers = gifts.filter(({ personId }) => personId === MEI);
      const rows = historyRowsOf(giftsOfPerson(timeline, MEI), 'USD');
      expect(rows).toHaveLength(hers.length + 2);
      for (const { totals, direction } of rows.filter(({ kind }) => kind === 'heading')) {
        const listed = hers.filter((gift) => gift.direction === direction);
        expectExact(totals, listed);
      }
      const done = hers.filter(({ status }) => status === 'done');
      expect(doneGiftCountOf(timeline, MEI)).toBe(done.length);
    }),
    { examples: [[LARGEST]] },
  );
});

test('10,000 of the largest amount lose no cent', () => {
  const { whole } = yearFiguresOf(timelineOf(LARGEST.map(aGift)), 2024, 'USD');
  expect(moneyText(whole.given.amount, 'USD')).toBe('9,999,999,999,999,900.00 USD');
});
