import {
  button,
  expect,
  expectAccessible,
  heading,
  openApp,
  storedJournal,
  test,
  tiles,
} from '@/test/support/browser';
import { aGift, aJournal } from '@/test/support/records';

test('acceptance check 1: every tab of a fresh install is empty, and none asks for a sign-in', async ({
  page,
}) => {
  await openApp(page);
  for (const [name, words] of [
    ['People', 'Add someone who matters.'],
    ['Calendar', 'Nothing coming up'],
    ['Charts', 'Nothing to chart yet'],
    ['Settings', 'Never'],
    ['Gifts', 'No gifts yet'],
  ]) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByText(words, { exact: true })).toBeVisible();
    await expect(page.getByText(/sign.?(in|up)|log.?in/i)).toHaveCount(0);
  }
});

for (const [locale, words, currency] of [
  ['ja-JP', 'まだ贈り物がありません', 'JPY'],
  ['zh-CN', '还没有礼物', 'CNY'],
  ['de-DE', 'No gifts yet', 'EUR'],
]) {
  test.describe(`on a device set to ${locale}`, () => {
    test.use({ locale });
    test(`the app starts in its language and in ${currency}`, async ({ page }) => {
      await openApp(page);
      await expect(heading(page, words)).toBeVisible();
      expect((await storedJournal(page)).settings.currency).toBe(currency);
    });
  });
}

test('the appearance switch outlasts a restart', async ({ page }) => {
  await openApp(page);
  await button(page, 'Switch to dark').click();
  await expect(button(page, 'Switch to light')).toBeVisible();
  await page.reload();
  await expect(heading(page, 'No gifts yet')).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('a second tab waits until the first has let go of the journal', async ({ page, context }) => {
  await openApp(page, { journal: aJournal({ gifts: [aGift()] }) });
  await expect(tiles(page)).toHaveCount(1);
  const second = await context.newPage();
  await second.goto('/');
  await expect(heading(second, 'Open in another tab')).toBeVisible();
  await expectAccessible(second);
  await page.close();
  await expect(tiles(second)).toHaveCount(1);
});

test('an unexpected error gets a screen that offers to try again', async ({ page, complaints }) => {
  await openApp(page, { journal: aJournal({ gifts: [aGift()] }) });
  await expect(tiles(page)).toHaveCount(1);
  const mend = await page.evaluateHandle(() => {
    const { DateTimeFormat } = Intl;
    Object.assign(Intl, { DateTimeFormat: undefined });
    return () => Object.assign(Intl, { DateTimeFormat });
  });
  await tiles(page).click();
  await expect(heading(page, 'Something went wrong')).toBeVisible();
  await mend.evaluate((restore) => void restore());
  await expectAccessible(page);
  await button(page, 'Try again').click();
  await expect(page.getByText('Tea set').filter({ visible: true })).toBeVisible();
  expect(complaints.splice(0).join()).toContain('DateTimeFormat');
});
