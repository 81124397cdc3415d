import fc from 'fast-check';

import { PLOT_HEIGHT, segmentsOf } from '@/components/charts/barGeometry';
import { axisTicksUpTo, chartYears } from '@/rules/charts';
import { aGift, aJournal } from '@/test/support/records';

const sizes = fc.oneof(fc.nat(20), fc.double({ min: 0.01, max: 1e16, noNaN: true }));

test.each([
  [0, [0]],
  [0.5, [0, 1]],
  [1, [0, 1]],
  [5, [0, 2, 4, 6]],
  [5000, [0, 2000, 4000, 6000]],
  [999_999_999_999, [0, 5e11, 1e12]],
])('an axis up to %d is marked at %j', (highest, ticks) => {
  expect(axisTicksUpTo(highest)).toEqual(ticks);
});

test('any bar fits under at most five whole ticks, and shows each part that is not zero', () => {
  fc.assert(
    fc.property(sizes, sizes, (given, received) => {
      const ticks = axisTicksUpTo(given + received);
      expect(ticks.length).toBeLessThanOrEqual(5);
      expect(ticks.every(Number.isInteger)).toBe(true);
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(given + received);

      const segments = segmentsOf({ given, received }, ticks.at(-1));
      expect(segments).toHaveLength([given, received].filter(Boolean).length);
      segments.forEach(({ top, height }, index) => {
        expect(top).toBeGreaterThanOrEqual(0);
        expect(height).toBeGreaterThanOrEqual(2);
        expect(top + height).toBeCloseTo(segments[index - 1]?.top ?? PLOT_HEIGHT);
      });
    }),
  );
});

test('the years on offer are this one and those with gifts', () => {
  const gifts = ['2019-01-01', '2019-05-05', '2031-01-01'].map((date) => aGift({ date }));
  expect(chartYears(aJournal({ gifts }).timeline, 2025)).toEqual([2031, 2025, 2019]);
});
