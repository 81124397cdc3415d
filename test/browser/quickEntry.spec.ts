import {
  button,
  expect,
  field,
  openApp,
  picker,
  radio,
  storedJournal,
  test,
  tiles,
  toggle,
} from '@/test/support/browser';
import { aGift, aJournal, aPerson } from '@/test/support/records';

const mei = aPerson({ name: 'Sato Mei' });
const journal = aJournal({
  people: [mei],
  gifts: [aGift({ personId: mei.id, direction: 'received' })],
});

async function tapCounter(page) {
  const count = await page.evaluateHandle(() => {
    const counted = { taps: 0 };
    addEventListener('pointerdown', () => (counted.taps += 1), true);
    return counted;
  });
  return () => count.evaluate(({ taps }) => taps);
}

test('one gift takes five taps', async ({ page }) => {
  await openApp(page, { journal });
  const taps = await tapCounter(page);
  await button(page, 'Add gift').tap();
  await button(page, 'Sato Mei').tap();
  await radio(page, 'Wedding').tap();
  await radio(page, '30,000').tap();
  await button(page, 'Save').tap();
  await expect(
    button(page, 'Wedding gift, Received, Sato Mei, Nov 14, 2026, 30,000 JPY'),
  ).toBeVisible();
  expect(await taps()).toBe(5);
});

test('each further gift of a batch takes two taps', async ({ page }) => {
  await openApp(page, { journal, url: '/gift/new' });
  await button(page, 'Sato Mei').tap();
  await radio(page, 'Wedding').tap();
  await button(page, 'Save and add another').tap();
  const taps = await tapCounter(page);
  for (const name of ['Mori Daichi', 'Kubo Haruka']) {
    await expect(field(page, 'Person')).toBeFocused();
    await expect(field(page, 'Person')).toHaveValue('');
    await page.keyboard.type(name);
    await radio(page, '10,000').tap();
    await button(page, 'Save and add another').tap();
  }
  await expect(button(page, 'Saved: 3 gifts · 20,000 JPY')).toBeVisible();
  expect(await taps()).toBe(4);
});

test('a new gift starts in the direction that the grid is filtered to', async ({ page }) => {
  await openApp(page, { journal });
  await radio(page, 'Given').click();
  await button(page, 'Add gift').click();
  await expect(
    page.getByRole('radiogroup', { name: 'Direction' }).getByRole('radio', { name: 'Given' }),
  ).toBeChecked();
});

test('a batch keeps what its gifts share, and each entry can be corrected', async ({ page }) => {
  await openApp(page, { journal: aJournal(), url: '/gift/new' });
  await radio(page, 'Received').click();
  await field(page, 'Person').fill('Mori Daichi');
  await button(page, 'Add “Mori Daichi”').click();
  await picker(page, 'Label').click();
  await page.getByRole('searchbox').fill('Groom’s side');
  await page.keyboard.press('Enter');
  await radio(page, 'Wedding').click();
  await radio(page, 'Yesterday').click();
  await toggle(page, 'Thank-you needed').click();
  await field(page, 'Notes').fill('With a card');
  await field(page, 'Amount').fill('3');
  await button(page, '万').tap();
  await expect(field(page, 'Amount')).toBeFocused();
  await button(page, 'Next gift').tap();

  await expect(field(page, 'Notes')).toHaveValue('');
  await field(page, 'Person').fill('Kubo Haruka');
  await field(page, 'Amount').fill('500');
  await page.keyboard.press('Enter');
  await button(page, 'Saved: 2 gifts · 30,500 JPY').click();
  await page.getByRole('button', { name: /^Wedding gift, Received, Kubo Haruka/ }).click();
  await expect(field(page, 'Amount')).toHaveValue('500');
  await field(page, 'Amount').fill('5万');
  await button(page, 'Save').click();
  await expect(button(page, 'Saved: 2 gifts · 80,000 JPY')).toBeVisible();

  await button(page, 'Save').click();
  await expect(tiles(page)).toHaveCount(2);
  const saved = await storedJournal(page);
  const shared = {
    title: 'Wedding gift',
    occasion: 'wedding',
    date: '2026-11-13',
    thankYouState: 'pending',
  };
  expect(saved.timeline).toMatchObject([
    { ...shared, amount: '50000', notes: '' },
    { ...shared, amount: '30000', notes: 'With a card' },
  ]);
  const [label] = saved.labels.all();
  expect(saved.people.all().map(({ labelIds }) => labelIds)).toEqual([[label.id], [label.id]]);
});

test.describe('in Korea', () => {
  test.use({ locale: 'ko-KR' });

  test('150 envelopes go in from the keyboard, and one guest is found again', async ({ page }) => {
    test.slow();
    const others = [...'이박최정강조윤장임한'].flatMap((family) =>
      [...'민서도하지'].flatMap((first) => [...'준윤아'].map((second) => family + first + second)),
    );
    const guests = ['김민수', '김민', ...others.slice(0, 147), '김민수'].map((name, index) => ({
      name,
      tenThousands: [5, 10, 20, 30, 7, 100][index % 6],
    }));

    await openApp(page, { url: '/gift/new' });
    await radio(page, '받은 선물').click();
    await radio(page, '결혼').click();
    await field(page, '사람').focus();
    let sum = 0;
    for (const [index, { name, tenThousands }] of guests.entries()) {
      await page.keyboard.type(`${name}\n${tenThousands}만\n`);
      sum += tenThousands * 10_000;
      await button(page, `저장됨: ${index + 1}건 · ${sum.toLocaleString('en')} KRW`).waitFor();
    }

    const saved = await storedJournal(page);
    const entered = saved.timeline.map((gift) => ({
      name: saved.people.get(gift.personId).name,
      tenThousands: gift.amount / 10_000,
    }));
    expect(entered.reverse()).toEqual(guests);
    expect(saved.people.size).toBe(149);

    await button(page, '닫기').click();
    await page.getByRole('searchbox').fill('ㄱㅁㅅ');
    await expect(page.getByRole('group', { name: '받은 선물 1,050,000 KRW' })).toBeVisible();
  });
});

test('the same envelope a second time gets a question', async ({ page }) => {
  const first = aGift({ personId: mei.id, date: '2026-11-14', amount: '30000' });
  await openApp(page, { journal: aJournal({ people: [mei], gifts: [first] }), url: '/gift/new' });
  await radio(page, 'Wedding').click();
  await field(page, 'Person').pressSequentially('Sato Mei\n3万\n');
  await button(page.getByRole('dialog', { name: 'Already entered?' }), 'Cancel').click();
  expect((await storedJournal(page)).gifts.size).toBe(1);

  await field(page, 'Amount').press('Enter');
  await button(page, 'Save it anyway').click();
  await expect(field(page, 'Person')).toBeFocused();
  await page.keyboard.type('Sato Mei\n30000\n');
  await button(page, 'It’s someone else with this name').click();
  await expect(button(page, 'Saved: 2 gifts · 60,000 JPY')).toBeVisible();
  const { timeline } = await storedJournal(page);
  expect(timeline.map(({ personId }) => personId === mei.id)).toEqual([false, true, true]);
});
