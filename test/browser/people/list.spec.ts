import {
  button,
  control,
  expect,
  heading,
  openTab,
  press,
  radio,
  shown,
  test,
} from '@/test/support/browser';
import { aGift, aLabel, aPerson } from '@/test/support/records';

import { openWith } from './steps';

const cards = (page) => page.getByRole('button', { name: /\d( gifts?|件|份)$/ });

/** Recycled cards stand in the page in any order, so they are read from the top down. */
const cardNames = (page) =>
  cards(page).evaluateAll((all) =>
    all
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((card) => card.ariaLabel.split(/[,、，]/)[0]),
  );

const expectListed = (page, names) => expect.poll(() => cardNames(page)).toEqual(names);

test('a card shows relationships, the birthday and the count of done gifts', async ({ page }) => {
  const labels = [aLabel({ name: 'Friend' }), aLabel({ kind: 'organization', name: 'Choir' })];
  const birthday = { birthdayPrecision: 'monthDay', birthMonth: 11, birthDay: 28 };
  const mei = aPerson({ name: 'Mei', labelIds: labels.map(({ id }) => id), ...birthday });
  const gifts = ['done', 'done', 'planned'].map((status) => aGift({ personId: mei.id, status }));
  await openWith(page, '/people', { people: [mei], labels, gifts });

  await expect(cards(page)).toHaveText(/^Mei2 giftsFriend.?November 28.?$/);
  await press(page, 'Mei, Friend, Birthday November 28, 2 gifts');
  await expect(heading(page, 'Mei')).toBeVisible();
});

test('in Chinese, people sort by pinyin', async ({ page }) => {
  const people = ['赵', '安', '马', '陈'].map((name) => aPerson({ name }));
  await openWith(page, '/people', { people, settings: { language: 'zh-Hans' } });
  await expectListed(page, ['安', '陈', '马', '赵']);
  await page.getByRole('searchbox').fill('chen');
  await expectListed(page, ['陈']);
});

test('in Japanese, people sort by their readings', async ({ page }) => {
  const readings = { 渡辺: 'わたなべ', 東: 'あずま', 安田: 'ヤスダ', 小鳥遊: 'たかなし' };
  const people = Object.entries(readings).map(([name, reading]) => aPerson({ name, reading }));
  await openWith(page, '/people', { people, settings: { language: 'ja' } });
  await expectListed(page, ['東', '小鳥遊', '安田', '渡辺']);
  await page.getByRole('searchbox').fill('やすだ');
  await expectListed(page, ['安田']);
});

test('search and the label filter narrow the list together', async ({ page }) => {
  const choir = aLabel({ kind: 'organization', name: 'Choir' });
  const people = [
    aPerson({ name: 'Zoë Park', labelIds: [choir.id] }),
    aPerson({ name: 'Zoe Adams' }),
    aPerson({ name: 'ben', labelIds: [choir.id] }),
  ];
  await openWith(page, '/people', { people, labels: [choir] });
  const search = control(page, 'searchbox', 'Search people');

  await search.fill('ZOE');
  await expectListed(page, ['Zoe Adams', 'Zoë Park']);
  await radio(page, 'Choir').click();
  await expectListed(page, ['Zoë Park']);
  await search.fill('adams');
  await press(page, 'Show everyone');
  await expectListed(page, ['ben', 'Zoe Adams', 'Zoë Park']);
});

test('a filter whose label is deleted shows everyone again', async ({ page }) => {
  await openWith(page, '/people', { people: [aPerson({ name: 'Mei' })], labels: [aLabel()] });
  await radio(page, 'Family').click();
  await expect(shown(page, 'No one matches')).toBeVisible();
  await openTab(page, 'Settings');
  for (const name of ['Labels', 'Delete Family', 'Delete', 'Back']) await press(page, name);
  await openTab(page, 'People');
  await expectListed(page, ['Mei']);
});

test('of 2,000 people a screenful is drawn, and a search starts at the top', async ({ page }) => {
  const people = Array.from({ length: 2000 }, (_, index) => aPerson({ name: `Guest ${index}` }));
  await openWith(page, '/people', { people });
  await expect(shown(page, '2,000 people')).toBeVisible();
  await page.mouse.move(150, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 1_000_000);
    expect(await cardNames(page)).toContain('Guest 1999');
  }).toPass();
  expect(await cards(page).count()).toBeLessThan(60);

  await control(page, 'searchbox', 'Search people').pressSequentially('17');
  await expect(button(page, 'Guest 17, 0 gifts')).toBeInViewport();
  await expect(control(page, 'searchbox', 'Search people')).toBeFocused();
});
