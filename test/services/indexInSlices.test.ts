import indexInSlices from '@/services/search/indexInSlices';
import { aGift, aJournal } from '@/test/support/records';

const { gifts } = aJournal({ gifts: Array.from({ length: 1000 }, () => aGift()) });

/** Each row takes a millisecond. */
const slowIndex = () => jest.fn(() => jest.setSystemTime(Date.now() + 1));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('rows are indexed later, a slice at a time, each of them once', () => {
  const index = slowIndex();
  const onDone = jest.fn();
  indexInSlices(gifts, index, onDone);
  expect(index).not.toHaveBeenCalled();

  jest.runOnlyPendingTimers();
  expect(index.mock.calls.length).toBeGreaterThan(0);
  expect(index.mock.calls.length).toBeLessThan(50);
  expect(onDone).not.toHaveBeenCalled();

  jest.runAllTimers();
  expect(index).toHaveBeenCalledTimes(1000);
  expect(onDone).toHaveBeenCalledTimes(1);
});

test('after a save only the shard that changed is visited', () => {
  const index = slowIndex();
  indexInSlices(gifts, index);
  jest.runAllTimers();
  index.mockClear();

  const added = aGift();
  const saved = gifts.changed([added]);
  indexInSlices(saved, index);
  jest.runAllTimers();
  expect(index.mock.calls.flat()).toEqual([
    ...saved.shards.find((shard) => shard.has(added.id)).values(),
  ]);
});

test('stopping leaves no timer, and the next start goes on from there', () => {
  const index = slowIndex();
  const stop = indexInSlices(gifts, index);
  jest.runOnlyPendingTimers();
  stop();
  expect(jest.getTimerCount()).toBe(0);

  indexInSlices(gifts, index);
  jest.runAllTimers();
  expect(index).toHaveBeenCalledTimes(1000);
});
