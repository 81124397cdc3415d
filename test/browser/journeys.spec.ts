import {
  button,
  choose,
  expect,
  field,
  heading,
  openApp,
  openTab,
  radio,
  storedJournal,
  test,
  tileNames,
  toggle,
} from '@/test/support/browser';

import {
  chooseFile,
  downloadBackup,
  openWith,
  replaceAll,
} from '@/test/support/browser/backupSteps';

test.describe('in Japan', () => {
  test.use({ locale: 'ja-JP', permissions: ['camera', 'notifications'] });

  test('baby gifts are photographed, thanked for and answered', async ({ page }) => {
    test.slow();
    await openApp(page);
    await button(page, '贈り物を追加').click();
    await radio(page, 'もらった').click();
    await radio(page, '出産').click();
    await toggle(page, 'お礼が必要').click();
    for (const name of ['佐藤 芽衣', '森 大地']) {
      await button(page, '写真を撮る').click();
      await button(page, 'シャッター').click();
      await button(page, '完了').click();
      await field(page, '相手').fill(name);
      await field(page, '金額').fill('１万円');
      await button(page, '続けて追加').click();
      await expect(field(page, '相手')).toHaveValue('');
    }
    await button(page, '閉じる').click();

    await page.getByRole('button', { name: /^出産祝い、もらった、佐藤 芽衣/ }).click();
    await button(page, 'お礼済みにする').click();
    await button(page, 'お返しを予定する').click();
    await radio(page, '5,000').click();
    await button(page, '保存').click();
    await button(page, '戻る').click();

    await openTab(page, 'カレンダー');
    await page.getByRole('button', { name: /^お礼済みにする/ }).click();
    await page.getByRole('button', { name: /^完了にする/ }).click();
    await expect(heading(page, '予定はありません')).toBeVisible();
    const { timeline } = await storedJournal(page);
    const thanked = { amount: '10000', thankYouState: 'sent', photoIds: [expect.any(String)] };
    expect(timeline).toMatchObject([
      { title: 'お返し', status: 'done', amount: '5000', returnForId: timeline[2].id },
      thanked,
      thanked,
    ]);
  });
});

test.describe('in America', () => {
  test.use({ permissions: ['notifications'] });

  test('a family’s birthdays and Christmas move to a new phone', async ({ page, browser }) => {
    test.slow();
    await openApp(page, { url: '/people' });
    for (const [name, month, day] of [
      ['Mom', 'November', '28'],
      ['Leo', 'December', '6'],
    ]) {
      await button(page, 'Add person').click();
      await field(page, 'Name').fill(name);
      await radio(page, 'Month and day').click();
      await choose(page, 'Month', month);
      await choose(page, 'Day', day);
      await page.getByRole('combobox', { name: 'Day', exact: true }).click();
      await expect(page.getByRole('dialog').getByRole('radio', { checked: true })).toBeInViewport();
      await button(page, 'Close').click();
      await toggle(page, 'Birthday reminder').click();
      await button(page, 'Save').click();
    }

    await openTab(page, 'Gifts');
    await button(page, 'Add gift').click();
    await radio(page, 'Holiday').click();
    await field(page, 'Date').fill('2026-12-25');
    for (const [name, title] of [
      ['Mom', 'Wool scarf'],
      ['Leo', 'Train set'],
    ]) {
      await button(page, name).click();
      await field(page, 'Title').fill(title);
      await field(page, 'Amount').fill('$49.99');
      await button(page, 'Save and add another').click();
    }
    await expect(button(page, 'Saved: 2 gifts · 99.98 USD')).toBeVisible();
    await button(page, 'Close').click();
    await openTab(page, 'Settings');
    await button(page, 'Export backup').click();
    const { file } = await downloadBackup(page);

    const newPhone = await (await browser.newContext()).newPage();
    await openApp(newPhone, { url: '/settings' });
    await button(newPhone, 'Import backup').click();
    await chooseFile(newPhone, file);
    await openWith(newPhone);
    await replaceAll(newPhone);
    await openTab(newPhone, 'Gifts');
    await expect
      .poll(() => tileNames(newPhone))
      .toEqual([
        'Train set, Given, Leo, Dec 25, 2026, 49.99 USD, Planned',
        'Wool scarf, Given, Mom, Dec 25, 2026, 49.99 USD, Planned',
      ]);
    await openTab(newPhone, 'Calendar');
    await expect(newPhone.getByRole('button', { name: /^Mom.*Birthday/ })).toBeVisible();
    await newPhone.context().close();
  });
});
