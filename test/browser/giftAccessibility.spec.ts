import { photoFilesOf } from '@/dev/sample/photoFiles';
import { sampleJournal } from '@/dev/sample/sampleJournal';
import {
  button,
  expect,
  expectAccessible,
  field,
  heading,
  openApp,
  picker,
  radio,
  test,
  tiles,
  toggle,
} from '@/test/support/browser';
import { aGift, aJournal } from '@/test/support/records';

for (const colorScheme of ['light', 'dark']) {
  test.describe(`in ${colorScheme}`, () => {
    test.use({ colorScheme });

    test('axe finds nothing on the grid or a gift', async ({ page }) => {
      test.slow();
      const { journal, drawings } = sampleJournal('en', '2026-11-14');
      await openApp(page, { journal, files: photoFilesOf(drawings) });
      await expect(tiles(page).first()).toBeVisible();
      await expectAccessible(page);
      await picker(page, 'Year').click();
      await expectAccessible(page);
      await page.keyboard.press('Escape');
      await page.getByRole('button', { name: 'Thank-you pending' }).first().click();
      await expect(button(page, 'Edit')).toBeVisible();
      await expectAccessible(page);
      await button(page, 'Mark thank-you sent').click();
      await expect(button(page, 'Undo')).toBeVisible();
      await expectAccessible(page);
      await button(page, 'Delete').click();
      await expectAccessible(page);
    });

    test('axe finds nothing in the editor or its dialogs', async ({ page }) => {
      test.slow();
      await openApp(page);
      await expect(heading(page, 'No gifts yet')).toBeVisible();
      await expectAccessible(page);
      await button(page, 'Add gift').click();
      await radio(page, 'Received').click();
      await radio(page, 'Planned').click();
      await toggle(page, 'Thank-you needed').click();
      await toggle(page, 'Reminder').click();
      await field(page, 'Person').pressSequentially('Mei\n20\n');
      await expect(page.getByRole('alert')).toBeVisible();
      await expectAccessible(page);

      await radio(page, 'Wedding').click();
      await button(page, 'Save and add another').click();
      await button(page, 'Saved: 1 gift · 20.00 USD').click();
      await expectAccessible(page);
      await page.keyboard.press('Escape');
      await field(page, 'Person').fill('Mei');
      await expectAccessible(page);
      await field(page, 'Amount').pressSequentially('20\n');
      await expect(heading(page, 'Already entered?')).toBeVisible();
      await expectAccessible(page);
      await page.keyboard.press('Escape');
      await picker(page, 'Shop').click();
      await page.getByRole('searchbox').fill('Kotori');
      await expectAccessible(page);
    });
  });
}

test('a keyboard alone gets around, and dialogs hold and return the focus', async ({ page }) => {
  await openApp(page, { journal: aJournal({ gifts: [aGift()] }) });
  const tabTo = async (control) => {
    await expect(async () => {
      await page.keyboard.press('Tab');
      expect(await control.evaluate((element) => element === document.activeElement)).toBe(true);
    }).toPass({ intervals: [0] });
  };
  await tabTo(button(page, 'Add gift'));
  await page.keyboard.press('Enter');
  await expect(heading(page, 'Add gift')).toBeVisible();
  await tabTo(radio(page, 'Received'));
  await page.keyboard.press('Space');
  await expect(radio(page, 'Received')).toBeChecked();

  await tabTo(button(page, 'Cancel'));
  await page.keyboard.press('Enter');
  for (const name of ['Keep editing', 'Discard', 'Keep editing']) {
    await expect(button(page, name)).toBeFocused();
    await page.keyboard.press('Tab');
  }
  await page.keyboard.press('Escape');
  await expect(button(page, 'Cancel')).toBeFocused();

  await page.keyboard.press('Enter');
  await tabTo(button(page, 'Discard'));
  await page.keyboard.press('Enter');
  await expect(button(page, 'Add gift')).toBeFocused();
});
