import {
  button,
  choose,
  control,
  expect,
  field,
  fillStorage,
  heading,
  press,
  radio,
  shown,
  storedJournal,
  test,
} from '@/test/support/browser';
import { aLabel, aPerson } from '@/test/support/records';

import { openWith } from './steps';

const storedPeople = async (page) => (await storedJournal(page)).people.all();

async function beginPerson(page, records = {}) {
  await openWith(page, '/people', records);
  await press(page, 'Add person');
  await field(page, 'Name').fill('Sato Mei');
}

async function enterBirthday(page, precision, parts) {
  await radio(page, precision).click();
  for (const [part, option] of Object.entries(parts)) await choose(page, part, option);
}

async function addLabel(page, adder, name) {
  await press(page, adder);
  await expect(field(page, 'Label name')).toBeFocused();
  await page.keyboard.type(`${name}\n`);
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('acceptance check 3, the saving: a birthday of March alone', async ({ page }) => {
  await beginPerson(page);
  await enterBirthday(page, 'Month only', { Month: 'March' });
  await expect(page.getByRole('combobox')).toHaveCount(1);
  await press(page, 'Save');

  await expect(button(page, 'Sato Mei, Birthday March, 0 gifts')).toBeVisible();
  expect(await storedPeople(page)).toMatchObject([{ birthdayPrecision: 'month', birthMonth: 3 }]);
});

test('acceptance check 4: 31 April is blocked with a date error', async ({ page }) => {
  await beginPerson(page);
  await enterBirthday(page, 'Full date', { Month: 'April', Day: '31' });
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Pick a year to complete the date.');
  await choose(page, 'Year', '1990');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('That date doesn’t exist.');
  expect(await storedPeople(page)).toEqual([]);

  await choose(page, 'Day', '30');
  await expect(page.getByRole('alert')).toBeHidden();
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: 'Birthday Apr 30, 1990' })).toBeVisible();
});

test('29 February saves as a month and day', async ({ page }) => {
  await beginPerson(page);
  await enterBirthday(page, 'Month and day', { Month: 'February', Day: '29' });
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: 'Birthday February 29' })).toBeVisible();
});

test('29 February saves in 2024, but not in 2023 or 1900', async ({ page }) => {
  await beginPerson(page);
  await enterBirthday(page, 'Full date', { Month: 'February', Day: '29' });
  for (const year of ['2023', '1900']) {
    await choose(page, 'Year', year);
    await press(page, 'Save');
    await expect(page.getByRole('alert')).toContainText('That date doesn’t exist.');
  }
  expect(await storedPeople(page)).toEqual([]);
  await choose(page, 'Year', '2024');
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: 'Birthday Feb 29, 2024' })).toBeVisible();
});

test('each fault is named at its field, and typing is not cut off', async ({ page }) => {
  await beginPerson(page);
  await field(page, 'Name').fill('  ');
  await field(page, 'Reading').fill('あ'.repeat(61));
  await enterBirthday(page, 'Full date', { Year: '2026', Month: 'November', Day: '15' });
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText([/empty/, /60 characters/, /future/]);
  await expect(field(page, 'Reading')).toHaveValue('あ'.repeat(61));
});

test('a coarser precision leaves no year or day stored', async ({ page }) => {
  const person = aPerson({ reading: 'たなか', notes: 'Likes tea', birthMonth: 3 });
  const born = { birthdayPrecision: 'full', birthYear: 1990, birthDay: 14 };
  await openWith(page, `/person/${person.id}`, { people: [{ ...person, ...born }] });
  await press(page, 'Edit');
  await radio(page, 'Month only').click();
  await press(page, 'Save');

  await expect(heading(page, person.name)).toBeVisible();
  await expect(shown(page, /^March$/)).toBeVisible();
  expect(await storedPeople(page)).toEqual([
    { ...person, birthdayPrecision: 'month', updatedAt: expect.any(String) },
  ]);
});

test('several labels are chosen, and new ones are stored with the person', async ({ page }) => {
  await beginPerson(page, { labels: [aLabel(), aLabel({ name: 'Friend' })] });
  await control(page, 'checkbox', 'Family').click();
  await addLabel(page, 'Add relationship', ' FRIEND');
  await addLabel(page, 'Add organization', 'Tennis club');
  await addLabel(page, 'Add organization', 'Chior');
  await control(page, 'checkbox', 'Chior').click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
  expect((await storedJournal(page)).labels.size).toBe(2);
  await press(page, 'Save');

  await expect(button(page, 'Sato Mei, Family, Friend, 0 gifts')).toBeVisible();
  const { people, labels } = await storedJournal(page);
  const names = labels.pick(people.all()[0].labelIds).map(({ name }) => name);
  expect(names).toEqual(['Family', 'Friend', 'Tennis club']);
  expect(labels.size).toBe(3);
});

test('leaving asks first, and makes neither the person nor their labels', async ({ page }) => {
  await beginPerson(page);
  await addLabel(page, 'Add relationship', 'Friend');
  await press(page, 'Cancel');
  await press(page, 'Keep editing');
  await expect(field(page, 'Name')).toHaveValue('Sato Mei');
  await press(page, 'Cancel');
  await press(page, 'Discard');

  await expect(heading(page, 'Add someone who matters.')).toBeVisible();
  const { people, labels } = await storedJournal(page);
  expect([people.size, labels.size]).toEqual([0, 0]);
});

test('an untouched form is left without a question', async ({ page }) => {
  const family = aLabel();
  const person = aPerson({ labelIds: [family.id], birthdayPrecision: 'month', birthMonth: 3 });
  await openWith(page, `/person/${person.id}`, { people: [person], labels: [family] });
  await press(page, 'Edit');
  await expect(control(page, 'checkbox', 'Family')).toBeChecked();
  await press(page, 'Cancel');
  await expect(heading(page, person.name)).toBeVisible();
});

test('a double tap on Save makes one person, and goes back once', async ({ page }) => {
  await beginPerson(page);
  await button(page, 'Save').evaluate((save) => {
    save.click();
    save.click();
  });
  await expect(page.getByRole('button', { name: 'Sato Mei' })).toBeVisible();
  await expect(page).toHaveURL('/people');
  expect(await storedPeople(page)).toHaveLength(1);
});

test('a failed write says why, and keeps the form', async ({ page }) => {
  await beginPerson(page);
  await addLabel(page, 'Add relationship', 'Friend');
  const freeStorage = await fillStorage(page);
  await press(page, 'Save');
  await expect(page.getByRole('dialog', { name: 'Not saved' })).toContainText('out of storage');
  await press(page, 'OK');
  expect((await storedJournal(page)).labels.size).toBe(0);

  await freeStorage();
  await press(page, 'Save');
  await expect(button(page, 'Sato Mei, Friend, 0 gifts')).toBeVisible();
});
