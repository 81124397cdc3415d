import { fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

import { startingSettings } from '@/rules/journal';
import { openStorage } from '@/services/storage/journalStorage';
import renderApp from '@/test/support/phone/renderApp';
import { aGift, aJournal, aLabel, aPerson } from '@/test/support/records';

// One test walks through six screens, each compiled on first use.
jest.setTimeout(300_000);

const find = (role, name) => screen.findByRole(role, { name });
const press = async (role, name) => fireEvent.press(await find(role, name));
const type = async (name, text) => fireEvent.changeText(await screen.findByLabelText(name), text);

test('a person is saved, and People, a person, Charts, Settings and Labels all draw', async () => {
  const ken = aPerson({ name: 'Ken' });
  const gifts = [aGift({ personId: ken.id, amount: '5000', date: '2020-05-12' })];
  await renderApp({
    url: '/people',
    journal: aJournal({ people: [ken], gifts, labels: [aLabel()] }),
  });

  await press('button', 'Add person');
  await type('Name', '佐藤 芽衣');
  await press('radio', 'Month and day');
  await press('combobox', 'Month');
  await press('radio', 'March');
  await press('button', 'Save');
  expect(await screen.findByText('Pick a day to complete the date.')).toBeOnTheScreen();
  await press('combobox', 'Day');
  await press('radio', '14');
  await press('button', 'Add relationship');
  await type('Label name', 'Friend');
  await press('button', 'Add');
  await press('button', 'Save');
  expect(await find('button', '佐藤 芽衣, Friend, Birthday March 14, 0 gifts')).toBeOnTheScreen();
  const { journal } = await openStorage(startingSettings('JPY'));
  expect(journal.people.all()).toContainEqual(
    expect.objectContaining({ name: '佐藤 芽衣', birthMonth: 3, birthDay: 14 }),
  );

  await press('button', 'Ken, 1 gift');
  expect(await find('button', /Tea set/)).toBeOnTheScreen();
  await press('button', 'Delete');
  await press('button', 'Delete, keep gifts');
  expect(await screen.findByText('1 person')).toBeOnTheScreen();

  await fireEvent.press(screen.getByLabelText('Charts'));
  await press('combobox', 'Year');
  await press('radio', '2020');
  expect(await find('img', 'May: given 5,000 JPY, received 0 JPY')).toBeOnTheScreen();

  await fireEvent.press(screen.getByLabelText('Settings'));
  expect(await find('button', 'Currency')).toHaveAccessibilityValue({ text: 'JPY' });
  await press('button', 'Labels');
  await press('button', 'Move Friend up');
  expect(await screen.findByText('Friend is now 1 of 2')).toBeOnTheScreen();
});

test('the phone’s calendar fills in a full birthday', async () => {
  const picked = { timestamp: new Date(2020, 1, 29, 23, 55).getTime(), utcOffset: 0 };
  await renderApp({ url: '/person/new', journal: aJournal() });
  await press('radio', 'Full date');
  if (Platform.OS === 'android') {
    NativeModules.RNCDatePicker.open.mockResolvedValueOnce({ action: 'dateSetAction', ...picked });
  }
  await press('combobox', 'Birthday');
  for (const calendar of screen.container.queryAll((view) => view.type === 'RNDateTimePicker')) {
    await fireEvent(calendar, 'change', { nativeEvent: picked });
  }
  for (const [name, text] of Object.entries({ Year: '2020', Month: 'February', Day: '29' })) {
    expect(await screen.findByRole('combobox', { name, value: { text } })).toBeOnTheScreen();
  }
});
