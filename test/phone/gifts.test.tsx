import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { AccessibilityInfo, Appearance, NativeModules, Platform } from 'react-native';

import keyValue from '@/services/device/keyValue';
import renderApp from '@/test/support/phone/renderApp';
import { aGift, aJournal } from '@/test/support/records';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

const storedText = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).flat().join();

async function pickInSystemPicker(date) {
  const picked = { timestamp: date.getTime(), utcOffset: 0 };
  if (Platform.OS === 'android') {
    NativeModules.RNCDatePicker.open.mockResolvedValueOnce({ action: 'dateSetAction', ...picked });
    return press('combobox', 'Date');
  }
  await press('combobox', 'Date');
  const [calendar] = screen.container.queryAll(({ type }) => type === 'RNDateTimePicker');
  await fireEvent(calendar, 'change', { nativeEvent: picked });
  await press('button', 'OK');
}

test('a gift dated with the system picker reaches async-storage and the grid', async () => {
  await renderApp({ journal: aJournal() });
  await press('button', 'Add gift');
  await type('Person', '김민수');
  await press('radio', 'Wedding');
  await press('radio', '30,000');
  await pickInSystemPicker(new Date(2020, 1, 29, 23, 55));
  await press('button', 'Save');
  const name = 'Wedding gift, Given, 김민수, Feb 29, 2020, 30,000 JPY';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  expect(await storedText()).toContain('"date":"2020-02-29"');
});

test('a field keeps its own text while typed in, and the bar above the number pad goes on', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await renderApp({ journal: aJournal(), url: '/gift/new' });
  await press('radio', 'Wedding');
  for (const [name, summary] of [
    ['さとう', 'Saved: 1 gift · 30,000 JPY'],
    ['もり', 'Saved: 2 gifts · 60,000 JPY'],
  ]) {
    await type('Person', name);
    const { value, defaultValue, maxLength } = screen.getByLabelText('Person').props;
    expect([value, defaultValue, maxLength]).toEqual([undefined, '', undefined]);

    await fireEvent(screen.getByLabelText('Amount'), 'focus');
    await type('Amount', '3');
    await press('button', '万');
    expect(screen.getByLabelText('Amount')).toHaveProp('value', '3万');
    await press('button', 'Next gift');
    await screen.findByRole('button', { name: summary });
    expect(screen.getByLabelText('Person')).toHaveProp('value', '');
    expect(announce).toHaveBeenLastCalledWith(summary);
  }
});

test('going back from an editor with changes asks first', async () => {
  await renderApp({ journal: aJournal() });
  await press('button', 'Add gift');
  await type('Title', 'Tea');
  await act(async () => router.back());
  await press('button', 'Keep editing');
  expect(screen.getByLabelText('Title')).toBeOnTheScreen();
  await act(async () => router.back());
  await press('button', 'Discard');
  expect(await screen.findByText('No gifts yet')).toBeOnTheScreen();
});

test('marking a plan done is felt, and a phone that cannot vibrate is no fault', async () => {
  notificationAsync.mockClear().mockRejectedValueOnce(new Error('No vibrator'));
  const plan = aGift({ status: 'planned' });
  await renderApp({ journal: aJournal({ gifts: [plan] }), url: `/gift/${plan.id}` });
  await press('button', 'Mark as done');
  await screen.findByText('Marked as done');
  expect(notificationAsync.mock.calls).toEqual([['success']]);
});

test('the system’s own controls follow the appearance switch', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderApp();
  await press('button', 'Switch to dark');
  await screen.findByRole('button', { name: 'Switch to light' });
  expect(setColorScheme).toHaveBeenCalledWith('auto');
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('async-storage is never handed an empty list, which it refuses', async () => {
  jest.clearAllMocks();
  await Promise.all([keyValue.writeMany([]), keyValue.remove([]), keyValue.readMany([])]);
  for (const call of [AsyncStorage.multiSet, AsyncStorage.multiRemove, AsyncStorage.multiGet]) {
    expect(call).not.toHaveBeenCalled();
  }
});
