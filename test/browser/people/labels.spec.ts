import { labelsOfKinds } from '@/rules/labelChoices';
import {
  button,
  expect,
  field,
  fillStorage,
  openTab,
  press,
  storedJournal,
  test,
} from '@/test/support/browser';
import { aGift, aLabel, aPerson } from '@/test/support/records';

import { openWith } from './steps';

const HALF_A_HANDLE = 26;

const relationships = ['Family', 'Friend', 'Neighbor'].map((name) => aLabel({ name }));
const florist = aLabel({ kind: 'shop', name: 'Florist' });
const records = {
  labels: [...relationships, florist],
  people: [aPerson({ name: 'Mei', labelIds: relationships.map(({ id }) => id) })],
  gifts: [aGift({ shopLabelId: florist.id }), aGift({ shopLabelId: florist.id })],
};

const rowOf = (page, name) => button(page, `Rename ${name}`);

async function expectOrder(page, names, kind = 'relationship') {
  await expect(async () => {
    const stored = labelsOfKinds((await storedJournal(page)).labels, kind);
    expect(stored.map(({ name }) => name)).toEqual(names);
    const rows = await Promise.all(names.map((name) => rowOf(page, name).boundingBox()));
    rows.slice(1).forEach(({ y }, above) => expect(y).toBeGreaterThan(rows[above].y + 44));
  }).toPass({ timeout: 15_000 });
}

async function submitName(page, name) {
  await field(page, 'Label name').fill(name);
  await page.keyboard.press('Enter');
}

const POINTERS = {
  mouse: async ({ mouse }) => ({
    down: (x, y) => mouse.move(x, y).then(() => mouse.down()),
    move: (x, y) => mouse.move(x, y),
    up: () => mouse.up(),
  }),
  touch: async (page) => {
    const session = await page.context().newCDPSession(page);
    const send = (type, ...touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });
    return {
      down: (x, y) => send('touchStart', { x, y }),
      move: (x, y) => send('touchMove', { x, y }),
      up: () => send('touchEnd'),
    };
  },
};

/** Pulls the handle, which is left of the name, and lets go once the last row has made way. */
async function dragFamilyToEnd(page, pointer) {
  const topOf = async (name) => (await rowOf(page, name).boundingBox()).y;
  const [first, last] = [await topOf('Family'), await topOf('Neighbor')];
  // The list takes no drag until it has measured itself.
  await expect(async () => {
    await pointer.down(HALF_A_HANDLE, first + HALF_A_HANDLE);
    for (let top = first; top <= last + 20; top += 12) {
      await pointer.move(HALF_A_HANDLE, top + HALF_A_HANDLE);
    }
    await expect
      .poll(() => topOf('Neighbor'), { timeout: 5000 })
      .toBeLessThan(last - 44)
      .finally(pointer.up);
  }).toPass({ timeout: 40_000 });
}

test('labels are added to each list and renamed, and a bad name is refused', async ({ page }) => {
  await openWith(page, '/settings');
  await press(page, 'Labels');
  for (const kind of ['relationship', 'organization', 'shop']) {
    await press(page, `Add ${kind}`);
    await submitName(page, ' Café ');
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await expect(rowOf(page, 'Café')).toHaveCount(3);

  await press(page, 'Add shop');
  const refusals = { ＣＡＦＥ: /already has/, ' ': /empty/, ['x'.repeat(31)]: /30 characters/ };
  for (const [name, message] of Object.entries(refusals)) {
    await submitName(page, name);
    await expect(page.getByRole('alert')).toHaveText(message);
  }
  await submitName(page, 'bakery');
  await rowOf(page, 'bakery').click();
  await expect(field(page, 'Label name')).toHaveValue('bakery');
  await submitName(page, 'Bakery');
  await expect(rowOf(page, 'Bakery')).toBeVisible();
  expect((await storedJournal(page)).labels.size).toBe(4);
});

test('buttons reorder labels, and the order holds wherever they appear', async ({ page }) => {
  const order = ['Neighbor', 'Friend', 'Family'];
  await openWith(page, '/labels', records);
  await expect(button(page, 'Move Family up')).toBeDisabled();
  await button(page, 'Move Family down').press('Enter');
  await expect(page.getByRole('status')).toHaveText('Family is now 2 of 3');
  await page.keyboard.press('Enter');
  await expectOrder(page, ['Friend', 'Neighbor', 'Family']);
  await press(page, 'Move Neighbor up');
  await expectOrder(page, order);

  await press(page, 'Back');
  await openTab(page, 'People');
  await expect(page.getByRole('radio')).toHaveText(['All', ...order]);
  await press(page, `Mei, ${order.join(', ')}, 0 gifts`);
  await press(page, 'Edit');
  await expect(page.getByRole('checkbox')).toContainText(order);
});

for (const [name, pointerOn] of Object.entries(POINTERS)) {
  test(`a label is dragged into place by ${name}`, async ({ page }) => {
    await openWith(page, '/labels', records);
    await dragFamilyToEnd(page, await pointerOn(page));
    await expectOrder(page, ['Friend', 'Neighbor', 'Family']);
  });
}

test('a failed write puts a dragged label back, and keeps a typed name', async ({ page }) => {
  await openWith(page, '/labels', records);
  await expect(rowOf(page, 'Family')).toBeVisible();
  const freeStorage = await fillStorage(page);
  await dragFamilyToEnd(page, await POINTERS.mouse(page));
  await press(page.getByRole('dialog', { name: 'Not saved' }), 'OK');
  await expectOrder(page, ['Family', 'Friend', 'Neighbor']);

  await press(page, 'Add shop');
  await submitName(page, 'Bakery');
  await expect(page.getByRole('alert')).toContainText('out of storage');
  await freeStorage();
  await press(page, 'Add');
  await expectOrder(page, ['Florist', 'Bakery'], 'shop');
});

test('deleting says how many records use the label, and takes it off them', async ({ page }) => {
  await openWith(page, '/labels', records);
  const uses = { Friend: '1 person has this label.', Florist: '2 gifts have this label.' };
  for (const [name, message] of Object.entries(uses)) {
    await press(page, `Delete ${name}`);
    await expect(page.getByRole('dialog')).toContainText(message);
    await press(page, 'Delete');
    await expect(rowOf(page, name)).toBeHidden();
  }
  const { people, timeline } = await storedJournal(page);
  expect(people.all()[0].labelIds).toEqual([relationships[0].id, relationships[2].id]);
  expect(timeline.map(({ shopLabelId }) => shopLabelId)).toEqual([undefined, undefined]);
});
