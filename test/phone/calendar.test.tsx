import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AccessibilityInfo, Linking, Platform } from 'react-native';

import keyValue from '@/services/device/keyValue';
import { useJournalStore } from '@/stores/journalStore';
import { aBirthday, aPlan, aThankYou } from '@/test/reminders/datedRecords';
import renderApp from '@/test/support/phone/renderApp';
import { aJournal, anId } from '@/test/support/records';

import { notificationCenter } from './mocks/expoNotifications';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-localization', () => {
  const actual = jest.requireActual('expo-localization');
  return { ...actual, getCalendars: () => [{ firstWeekday: actual.Weekday.MONDAY }] };
});

const mei = aBirthday('06-17', { name: 'Mei' });
const scarf = aPlan('2026-06-17', { title: 'Scarf', reminderDaysBefore: 1 });
const journal = aJournal({ people: [mei], gifts: [scarf, aThankYou('2026-07-01')] });

const button = (name) => screen.findByRole('button', { name });
const heading = (name) => screen.findByRole('heading', { name });
const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const tap = (data) => notificationCenter.tap({ identifier: anId(), content: { data } });
const expectPending = (requests) =>
  waitFor(() => expect([...notificationCenter.pending.values()]).toEqual(requests));

async function pickDate(date) {
  await press('Date', 'combobox');
  const picker = Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker;
  await act(() => picker.mock.lastCall[0].onValueChange({}, date));
  if (Platform.OS === 'ios') await press('OK');
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-06-10T12:00') });
  notificationCenter.reset({ isAllowed: true });
});

it('shows the month from the region’s first weekday, and a tapped day’s items', async () => {
  await renderApp({ url: '/calendar', journal });
  await press('Wed, Jun 17, 2026, 1 birthday, 1 planned gift');
  expect(await heading('Wed, Jun 17, 2026')).toBeOnTheScreen();
  expect(await button(/^Wed, Jun 17/)).toBeSelected();
  expect(screen.getAllByRole('button', { name: 'Mark as done, Scarf' })).toHaveLength(2);
  const weekdays = screen.getAllByText(/^(Sun|Mon)$/, { includeHiddenElements: true });
  expect(weekdays[0]).toHaveTextContent('Mon');
});

it('announces a new month in the app’s language alone', async () => {
  await renderApp({ url: '/calendar', journal: aJournal({ settings: { language: 'ja' } }) });
  AccessibilityInfo.announceForAccessibility.mockClear();
  await press('次の月');
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['2026年7月']]);
});

it('is drawn ahead in silence, and hidden until its tab is chosen', async () => {
  await renderApp({ journal });
  await heading('Gifts');
  AccessibilityInfo.announceForAccessibility.mockClear();
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(screen.getByText('Upcoming', { includeHiddenElements: true })).not.toBeVisible();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();

  await fireEvent.press(screen.getByLabelText('Calendar'));
  expect(await heading('Upcoming')).toBeVisible();
});

it('links to system settings while notifications are denied', async () => {
  notificationCenter.reset({ refusals: 2 });
  await renderApp({ url: '/calendar', journal });
  await press('Open system settings');
  expect(screen.getByText('Reminders are off in system settings.')).toBeOnTheScreen();
  expect(Linking.openSettings).toHaveBeenCalled();
});

describe.each([
  ['gift', { giftId: scarf.id }, 'Scarf'],
  ['person', { personId: mei.id }, 'Mei'],
  ['day', { day: '2026-07-01' }, 'Wed, Jul 1, 2026'],
])('a notification opens its %s', (_name, target, title) => {
  it('at a cold start', async () => {
    useJournalStore.setState(useJournalStore.getInitialState());
    tap(target);
    await renderApp({ journal });
    expect(await heading(title)).toBeOnTheScreen();
  });

  it('when Android rebuilds the screens of a running app', async () => {
    await renderApp({ journal });
    await heading('Gifts');
    await screen.unmount();
    const { read } = keyValue;
    jest.spyOn(keyValue, 'read').mockImplementationOnce(async (key) => {
      await new Promise((resolve) => setTimeout(resolve, 200));
      return read(key);
    });
    tap(target);
    await renderRouter('./app');
    expect(await heading(title)).toBeOnTheScreen();
  });

  it('after a while on another tab', async () => {
    await renderApp({ journal });
    await heading('Gifts');
    await act(() => jest.advanceTimersByTimeAsync(2000));
    await act(() => tap(target));
    expect(await heading(title)).toBeOnTheScreen();
  });

  it('while the app is open', async () => {
    await renderApp({ url: '/calendar', journal });
    await heading('Upcoming');
    await act(() => tap(target));
    expect(await heading(title)).toBeOnTheScreen();
  });
});

it('acceptance check 6: hands tomorrow’s plan to the system, and takes it back when done', async () => {
  await renderApp();
  await press('Add gift');
  await fireEvent.changeText(await screen.findByLabelText('Title'), 'Scarf');
  await pickDate(new Date('2026-06-11T12:00'));
  await press('Reminder', 'switch');
  await press('Days before', 'combobox');
  await fireEvent.press(await screen.findByText('On the day'));
  await press('Save');
  await expectPending([
    {
      identifier: expect.any(String),
      content: {
        title: 'Gift planned for today',
        body: 'Scarf',
        data: { giftId: expect.any(String) },
        sound: true,
      },
      trigger: { type: 'date', date: new Date('2026-06-11T09:00'), channelId: 'reminders' },
    },
  ]);

  await press(/^Scarf/);
  await press('Mark as done');
  await expectPending([]);
});
