import { createInstance } from 'i18next';

import { photoFilesOf } from '@/dev/sample/photoFiles';
import { sampleJournal } from '@/dev/sample/sampleJournal';
import { TEST_PASSWORD } from '@/dev/testPasswords';
import currencyNames from '@/locales/currencyNames';
import translations from '@/locales/translations';
import {
  choose,
  control,
  expect,
  field,
  heading,
  openApp,
  openTab,
  test,
} from '@/test/support/browser';
import { aJournal, anId } from '@/test/support/records';

/** Names, and not English words. CFA and CFP stand in the Korean names of three currencies. */
const LATIN_NAMES = new Set([
  ...['Ribbonbook', 'ribbonbook', 'English', 'CFA', 'CFP'],
  ...Object.keys(currencyNames.ko),
]);
const TABS = ['gifts', 'people', 'calendar', 'charts', 'settings'];

const korean = createInstance();
void korean.init({ resources: translations, lng: 'ko', initAsync: false });
const t = korean.getFixedT('ko');

const { journal: sample, drawings } = sampleJournal('ko', '2026-11-14');
const photographed = sample.timeline.find((gift) => gift.photoIds.length > 1);
const born = sample.people.all().find((person) => person.birthYear);

async function openSample(page, url, language = 'ko') {
  const settings = { ...sample.settings, language, lastBackupAt: undefined };
  await openApp(page, { url, journal: { ...sample, settings }, files: photoFilesOf(drawings) });
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
}

/** Reads the whole page, with the screens out of sight and all that a screen reader is told. */
async function expectNoEnglish(page) {
  const text = await page.evaluate(() => {
    const spoken = /^(aria-(label|valuetext|description|roledescription)|alt|placeholder|title)$/;
    const elements = document.querySelectorAll('title, body *:not(script, style, noscript)');
    return [...elements]
      .flatMap(({ attributes, childNodes }) => [
        ...[...attributes].filter(({ name }) => spoken.test(name)),
        ...[...childNodes].filter((node) => node instanceof Text),
      ])
      .map((node) => node.textContent)
      .join('\n');
  });
  const hasEnglish = (line) => line.match(/[a-z]+/gi)?.some((word) => !LATIN_NAMES.has(word));
  expect(text).toMatch(/[가-힣]/);
  expect(text.split('\n').filter(hasEnglish)).toEqual([]);
}

/** Each step presses a control, given as its role and the key of its name, and reads the page. */
async function walk(page, ...steps) {
  await expectNoEnglish(page);
  for (const step of steps) {
    const [role, key] = step.split(' ');
    // A dialog comes last in the page.
    await control(page, role, t(key)).last().click();
    await expectNoEnglish(page);
  }
}

const lookInto = (...openers) => openers.flatMap((opener) => [opener, 'button common.close']);

const everyTab = TABS.map((tab) => `tab common.tabs.${tab}`);

test.describe('acceptance check 11: in Korean, no English is left', () => {
  test('on the open tabs, as soon as the language is set', async ({ page }) => {
    await openSample(page, '/', 'system');
    for (const tab of ['People', 'Calendar', 'Charts', 'Settings']) await openTab(page, tab);
    await expect(expectNoEnglish(page)).rejects.toThrow('Settings');
    await choose(page, 'Language', '한국어');

    await expect(heading(page, '설정')).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'ko');
    await walk(page, ...everyTab);
  });

  test('in the empty states, or behind a dead link', async ({ page }) => {
    await openApp(page, { journal: aJournal({ settings: { language: 'ko' } }) });
    await expect(heading(page, t('gifts.empty.title'))).toBeVisible();
    await walk(page, ...everyTab, 'button labels.title');
    for (const url of [`/gift/${anId()}`, `/person/${anId()}`, '/nowhere']) {
      await page.goto(url);
      await expect(page.getByRole('heading', { level: 2 })).toBeVisible();
      await expectNoEnglish(page);
    }
  });

  test('in the grid, a gift or its photos', async ({ page }) => {
    await openSample(page, `/gift/${photographed.id}`);
    await walk(page, 'button common.delete', 'button common.cancel');
    const firstPhoto = t('photos.position', { number: 1, total: photographed.photoIds.length });
    await page.getByRole('button', { name: firstPhoto }).click();
    await walk(page, 'button common.close', 'button common.edit');
    await page.getByRole('button', { name: firstPhoto }).click();
    await walk(page, 'button common.close', 'button common.cancel', 'button common.back');
    await walk(page, ...lookInto('combobox gifts.year'), 'radio gifts.status.planned');
    await page.getByRole('searchbox').fill('없는 말');
    await walk(page, 'button gifts.noMatch.reset');
  });

  test('in the gift editor', async ({ page, context }) => {
    await context.grantPermissions(['camera']);
    await openSample(page, `/gift/new?personId=${born.id}`);
    await field(page, t('editor.amount.label')).fill('많이');
    await walk(page, 'button common.save', 'radio gifts.direction.received');
    await walk(page, 'switch editor.thankYouNeeded', 'radio gifts.status.planned');
    await walk(page, 'switch editor.reminder.label', 'button photos.take');
    await expect(control(page, 'button', t('photos.camera.shutter'))).toBeEnabled();
    await walk(page, 'button photos.camera.done');
    const pickers = ['currency', 'shop.label', 'reminder.daysBefore'];
    await walk(page, ...lookInto(...pickers.map((key) => `combobox editor.${key}`)));

    await field(page, t('editor.title')).fill('축의금');
    await field(page, t('editor.amount.label')).fill('5만');
    await walk(page, 'button editor.addAnother');
    await page.getByRole('button', { name: t('editor.batch.saved', { summary: '' }) }).click();
    await walk(page, 'button common.close');
    await field(page, t('editor.person.label')).fill('김');
    await walk(page, 'button common.close', 'button common.discard');
  });

  test('in a person, their editor or the list', async ({ page }) => {
    await openSample(page, `/person/${born.id}`);
    await walk(page, 'button common.delete', 'button common.cancel', 'button common.edit');
    const parts = ['Year', 'Month', 'Day'].map((part) => `people.birthday.part.birth${part}`);
    await walk(page, ...lookInto(...parts.map((key) => `combobox ${key}`)));
    await field(page, t('people.name')).clear();
    await walk(page, 'button common.save', 'button common.cancel', 'button common.discard');
    await walk(page, 'button common.back', 'tab common.tabs.people');
    await page.getByRole('searchbox').fill('없는 이름');
    await walk(page, 'button people.noMatch.reset');
  });

  test('in Calendar, Charts, Settings or Labels', async ({ page }) => {
    await openSample(page, '/calendar');
    await walk(page, 'button calendar.nextMonth', 'button calendar.today');
    await page.getByText(t('calendar.upcoming'), { exact: true }).click();
    await walk(page, 'tab common.tabs.charts', ...lookInto('combobox gifts.year'));
    const rows = ['currency', 'language', 'appearance'].map((key) => `button settings.${key}`);
    await walk(page, 'tab common.tabs.settings', ...lookInto(...rows), 'button labels.title');
    await walk(page, 'button labels.add.shop', 'button labels.confirmAdd', 'button common.close');
    await control(page, 'button', t('labels.delete', { name: '가족' })).click();
    await walk(page, 'button common.delete');
  });

  test('in an export or an import', async ({ page }, testInfo) => {
    await openSample(page, '/settings');
    await walk(page, 'button backup.export.title', 'button backup.export.start');
    const password = (key) => page.getByLabel(t(`backup.password.${key}`), { exact: true });
    await password('label').fill(TEST_PASSWORD);
    await password('repeat').fill(TEST_PASSWORD);
    const download = page.waitForEvent('download', { timeout: 60_000 });
    await walk(page, 'switch backup.export.understand', 'button backup.export.start');
    const file = testInfo.outputPath((await download).suggestedFilename());
    await (await download).saveAs(file);
    await walk(page, 'button backup.ready.yes');

    await walk(page, 'button backup.import.title');
    const chooser = page.waitForEvent('filechooser');
    await walk(page, 'button backup.import.choose');
    await (await chooser).setFiles(file);
    await password('label').fill(TEST_PASSWORD);
    await walk(page, 'button backup.import.open', 'button backup.summary.replace');
    await walk(page, 'button backup.summary.confirm');
    await expect(page.getByText(t('backup.import.done')).first()).toBeVisible();
    await expectNoEnglish(page);
  });
});
