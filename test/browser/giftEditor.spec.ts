import { drawingBytes } from '@/dev/sample/photoFiles';
import {
  button,
  choose,
  expect,
  field,
  fillStorage,
  heading,
  openApp,
  picker,
  radio,
  storedFiles,
  storedJournal,
  storedValues,
  test,
  tiles,
  toggle,
} from '@/test/support/browser';
import { choosePhotos } from '@/test/support/browser/photoSteps';
import { aGift, aJournal, aLabel, aPerson } from '@/test/support/records';

const chooseDrawings = (page, ...drawings) =>
  choosePhotos(
    page,
    drawings.map((name) => ({
      name: `${name}.jpg`,
      mimeType: 'image/jpeg',
      buffer: Buffer.from(drawingBytes(name)),
    })),
  );

async function addShop(page, name) {
  await picker(page, 'Shop').click();
  await page.getByRole('searchbox').fill(name);
  await button(page.getByRole('dialog'), `Add “${name}”`).click();
}

const draftsIn = async (page) =>
  [...(await storedValues(page))]
    .filter(([key]) => key.startsWith('draft/'))
    .map(([, text]) => JSON.parse(text));

test('acceptance check 2: a gift with a new person and two photos becomes a tile, and stays', async ({
  page,
}) => {
  await openApp(page);
  await button(page, 'Add gift').click();
  await radio(page, 'Given').click();
  await chooseDrawings(page, 'tea', 'cups');
  await field(page, 'Person').fill('Sato Mei');
  await button(page, 'Add “Sato Mei”').click();
  await field(page, 'Title').fill('Tea set');
  await field(page, 'Amount').fill('5000');
  await choose(page, 'Currency', 'JPY');
  await button(page, 'Save').click();

  const tile = button(page, 'Tea set, Given, Sato Mei, Nov 14, 2026, 5,000 JPY');
  await expect(tile.locator('img')).toBeVisible();
  await page.reload();
  await expect
    .poll(() => tile.locator('img').evaluate((image) => image.naturalWidth))
    .toBeGreaterThan(0);
  const [journal, files] = [await storedJournal(page), await storedFiles(page)];
  expect(journal.photos.all().map(({ filePath }) => files[filePath]?.length > 0)).toEqual([
    true,
    true,
  ]);
});

test('every field is saved, shown, and kept through an edit', async ({ page }) => {
  await openApp(page, { url: '/gift/new' });
  await radio(page, 'Received').click();
  await field(page, 'Person').fill('森 大地');
  await field(page, 'Person').press('Enter');
  await field(page, 'Reading').fill('もり だいち');
  await radio(page, 'Baby').click();
  await field(page, 'Amount').fill('$1,234.5');
  await expect(page.getByText('1,234.50 USD')).toBeVisible();
  await expect(toggle(page, 'Reminder')).toBeDisabled();
  await field(page, 'Date').fill('2026-12-06');
  await expect(radio(page, 'Planned')).toBeChecked();
  await addShop(page, 'Kotori');
  await toggle(page, 'Thank-you needed').click();
  await expect(field(page, 'Thank-you due')).toHaveValue('2026-12-13');
  await toggle(page, 'Reminder').click();
  await choose(page, 'Days before', 'On the day');
  await field(page, 'Notes').fill('Two lines\nof notes');
  await button(page, 'Save').click();

  await tiles(page).click();
  for (const text of [
    '1,234.50 USD',
    'Sun, Dec 6, 2026',
    'Kotori',
    'Due Dec 13, 2026',
    /On the day, 9:00/,
    'Two lines of notes',
  ]) {
    await expect(page.getByText(text).filter({ visible: true })).toBeVisible();
  }
  const saved = await storedJournal(page);
  expect(saved.people.all()).toMatchObject([{ name: '森 大地', reading: 'もり だいち' }]);

  await button(page, 'Edit').click();
  await field(page, 'Title').fill('Rattle');
  await button(page, 'Save').click();
  await expect(heading(page, 'Rattle')).toBeVisible();
  expect((await storedJournal(page)).timeline).toEqual([
    { ...saved.timeline[0], title: 'Rattle', updatedAt: expect.any(String) },
  ]);
});

test('errors stand at their fields, and the form scrolls to the first', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { journal: aJournal(), url: '/gift/new' });
  await field(page, 'Amount').fill('30000.5');
  await field(page, 'Notes').fill('n'.repeat(2001));
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'This can’t be empty.',
    'JPY has no decimals. Enter a whole number.',
    'Too long. Use 2000 characters or fewer.',
  ]);
  await expect(page.getByRole('alert').first()).toBeInViewport();

  await radio(page, 'Wedding').click();
  await field(page, 'Notes').fill('');
  await field(page, 'Amount').fill('1万2');
  await expect(page.getByRole('alert')).toHaveText(/could mean 12,000 or 10,002/);
});

test('a double tap on either way to save makes one gift', async ({ page }) => {
  await openApp(page, { url: '/gift/new' });
  await field(page, 'Title').fill('Tea');
  await field(page, 'Person').fill('Mei');
  await button(page, 'Save and add another').dblclick({ delay: 60 });
  await expect(field(page, 'Person')).toHaveValue('');
  await field(page, 'Person').fill('Ken');
  await button(page, 'Save').dblclick();
  await expect(heading(page, 'Add gift')).toHaveCount(0);
  const journal = await storedJournal(page);
  expect([journal.gifts.size, journal.people.size]).toEqual([2, 2]);
});

test('leaving with changes asks first, by going back too, and leaves nothing behind', async ({
  page,
}) => {
  await openApp(page);
  await button(page, 'Add gift').click();
  await button(page, 'Cancel').click();
  await button(page, 'Add gift').click();
  await chooseDrawings(page, 'tea');
  await field(page, 'Person').fill('Mei');
  await button(page, 'Add “Mei”').click();
  await addShop(page, 'Kotori');
  await expect.poll(async () => (await draftsIn(page))[0]?.entry.photos.length).toBe(1);

  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Person')).toHaveValue('Mei');
  await button(page, 'Cancel').click();
  await button(page, 'Discard').click();

  await expect(heading(page, 'No gifts yet')).toBeVisible();
  await expect.poll(() => storedFiles(page)).toEqual({});
  const journal = await storedJournal(page);
  expect([journal.people.size, journal.labels.size, await draftsIn(page)]).toEqual([0, 0, []]);
});

test('a failed write says why, and the form stays filled for another try', async ({ page }) => {
  await openApp(page, { url: '/gift/new' });
  await field(page, 'Title').fill('Tea');
  const freeSpace = await fillStorage(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('This device is out of storage.');
  await button(page, 'OK').click();
  await expect(field(page, 'Title')).toHaveValue('Tea');

  await freeSpace();
  await button(page, 'Save').click();
  await expect(tiles(page)).toHaveCount(1);
});

test('a half-filled editor survives the app being killed, with its photos', async ({
  page,
  context,
}) => {
  await openApp(page, { url: '/gift/new' });
  await chooseDrawings(page, 'cake');
  await field(page, 'Title').fill('Cake');
  await field(page, 'Person').fill('Grandma');
  await expect
    .poll(async () => (await draftsIn(page))[0]?.entry)
    .toMatchObject({ personName: 'Grandma', photos: [{}] });
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto('/');
  await expect(reopened.getByText('Unfinished gift: Cake, Grandma')).toBeVisible();
  await button(reopened, 'Continue').click();
  await expect(field(reopened, 'Person')).toHaveValue('Grandma');
  await button(reopened, 'Save').click();
  await expect(tiles(reopened).locator('img')).toBeVisible();
  await expect(reopened.getByText('Unfinished gift')).toHaveCount(0);
  await expect.poll(() => draftsIn(reopened)).toEqual([]);
});

test('namesakes have to be told apart, and the chosen one shows past gifts', async ({ page }) => {
  const labels = [aLabel({ name: 'Friend' }), aLabel({ name: 'Colleague' })];
  const people = labels.map(({ id }) => aPerson({ name: 'Sato Mei', labelIds: [id] }));
  const personId = people[1].id;
  const gifts = [
    aGift({ personId, title: 'Book', date: '2021-03-08', amount: '2200' }),
    aGift({ personId, title: 'Bouquet', date: '2026-10-24', amount: '4400' }),
    aGift({ personId, title: 'Envelope', direction: 'received', amount: '30000' }),
  ];
  await openApp(page, { journal: aJournal({ labels, people, gifts }), url: '/gift/new' });
  await field(page, 'Title').fill('Tea');
  await field(page, 'Person').fill('Sato Mei');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Several people have this name.');

  await button(page, 'Sato Mei Colleague 3 gifts').click();
  const past = page.getByRole('group', { name: 'Past gifts' });
  await expect(past).toContainText(/Last given: Bouquet\s*Oct 24, 2026/);
  await expect(past).toContainText(/Last received: Envelope\s*May 12, 2024/);
  await expect(past.getByRole('group', { name: 'Given 6,600 JPY' })).toBeVisible();
  await button(page, 'Save').click();
  await expect(tiles(page)).toHaveCount(4);
  expect((await storedJournal(page)).timeline[0]).toMatchObject({ title: 'Tea', personId });
});

test('markup and placeholders in a title stay text everywhere', async ({ page }) => {
  const title = '<b>{{count}}</b> $t(x) .*';
  await openApp(page, { journal: aJournal({ gifts: [aGift()] }), url: '/gift/new' });
  await chooseDrawings(page, 'toy');
  await field(page, 'Title').fill(title);
  await field(page, 'Person').fill(title);
  await button(page, `Add “${title}”`).click();
  await button(page, 'Save').click();
  await expect(tiles(page)).toHaveCount(2);
  for (const query of ['.*', title]) {
    await page.getByRole('searchbox').fill(query);
    await expect(tiles(page)).toHaveCount(1);
  }
  await tiles(page).click();
  await expect(heading(page, title)).toBeVisible();
  await button(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toContainText(
    `“${title}” and its 1 photo will be deleted.`,
  );
});

test('composing Japanese or Korean loses no character and submits nothing', async ({
  page,
  context,
}) => {
  await openApp(page, { journal: aJournal(), url: '/gift/new' });
  const ime = await context.newCDPSession(page);
  const compose = async (steps) => {
    for (const text of steps) {
      await ime.send('Input.imeSetComposition', {
        text,
        selectionStart: text.length,
        selectionEnd: text.length,
      });
    }
    await ime.send('Input.dispatchKeyEvent', {
      type: 'rawKeyDown',
      key: 'Enter',
      windowsVirtualKeyCode: 229,
    });
    await ime.send('Input.insertText', { text: steps.at(-1) });
  };
  for (const [name, syllables, text] of [
    ['Title', [['お', 'おい', 'おいわい', 'お祝い']], 'お祝い'],
    [
      'Person',
      [
        ['ㄱ', '기', '김'],
        ['ㅁ', '미', '민'],
      ],
      '김민',
    ],
    ['Amount', [['３', '３ま', '３まん', '３万']], '３万'],
    [
      'Notes',
      [
        ['ㅊ', '추', '축'],
        ['ㅎ', '하'],
      ],
      '축하',
    ],
  ]) {
    await field(page, name).focus();
    for (const steps of syllables) await compose(steps);
    await expect(field(page, name)).toHaveValue(text);
    await expect(field(page, name)).toBeFocused();
  }
  expect((await storedJournal(page)).gifts.size).toBe(0);
});

test('every occasion can be chosen, also those beyond the screen’s edge', async ({ page }) => {
  await openApp(page, { url: '/gift/new' });
  const occasions = page.getByRole('radiogroup', { name: 'Occasion' }).getByRole('radio');
  await expect(occasions).toHaveCount(10);
  await radio(page, 'Souvenir').click();
  await button(page, 'Save').click();
  await expect(tiles(page)).toHaveCount(1);
  expect((await storedJournal(page)).timeline[0].occasion).toBe('souvenir');
});
