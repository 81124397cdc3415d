import { act, renderHook } from '@testing-library/react-native';

import useGiftSearch from '@/hooks/useGiftSearch';
import usePeopleSearch from '@/hooks/usePeopleSearch';
import { i18n } from '@/services/languageService';
import { aGift, aJournal, aPerson } from '@/test/support/records';

const wei = aPerson({ name: '张伟' });
const envelope = aGift({ title: '红包', occasion: 'wedding', personId: wei.id });
const journal = aJournal({ people: [wei, aPerson()], gifts: [envelope, aGift()] });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a query typed before the dictionary has loaded finds its person once it has', async () => {
  const { result } = await renderHook(() => usePeopleSearch(journal, journal.people.all(), 'zw'));
  expect(result.current).toEqual([]);

  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(result.current).toEqual([wei]);
});

test('an occasion is found by its name in the language that the app now speaks', async () => {
  await i18n.changeLanguage('en');
  const { result } = await renderHook(() => useGiftSearch(journal, journal.timeline, '결혼'));
  expect(result.current).toEqual([]);

  await act(() => i18n.changeLanguage('ko'));
  expect(result.current).toEqual([envelope]);
});
