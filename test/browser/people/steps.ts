import { expect } from '@/test/support/browser';
import { button, openApp, picker } from '@/test/support/browser/giftScreens';
import { aJournal } from '@/test/support/records';

export const openWith = (page, url, records = {}, files = {}) =>
  openApp(page, { url, journal: aJournal(records), files });

export const control = (scope, role, name) => scope.getByRole(role, { name, exact: true });

export const press = (scope, name) => button(scope, name).click();

export const openTab = (page, name) => control(page, 'tab', name).click();

export const shown = (page, text) => page.getByText(text).filter({ visible: true });

/** Opens a picker, or a row of Settings, and takes one of its options. */
export async function choose(page, name, option) {
  await picker(page, name).or(button(page, name)).click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toBeVisible();
  const search = sheet.getByRole('searchbox');
  // A long list draws its later options only once it is searched or scrolled.
  if (await search.isVisible()) await search.fill(option);
  else await sheet.getByRole('radio').last().scrollIntoViewIfNeeded();
  await sheet
    .getByRole('radio')
    .filter({ has: page.getByText(option, { exact: true }) })
    .click();
  await expect(sheet).toBeHidden();
}

/** Makes the browser refuse writes, as it does when full. Returns the way to undo that. */
export async function fillStorage(page) {
  const undo = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota has been exceeded', 'QuotaExceededError');
    };
    return () => {
      IDBObjectStore.prototype.put = put;
    };
  });
  return () => undo.evaluate((run) => run());
}
