import { expect } from '@playwright/test';

export const control = (scope, role, name) => scope.getByRole(role, { name, exact: true });

const ofRole = (role) => (scope, name) => control(scope, role, name);

export const button = ofRole('button');
export const field = ofRole('textbox');
export const radio = ofRole('radio');
export const toggle = ofRole('switch');
export const picker = ofRole('combobox');
export const heading = ofRole('heading');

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
