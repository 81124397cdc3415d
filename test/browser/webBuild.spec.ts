import { readdirSync, statSync } from 'node:fs';

import { serveFolder } from '@/scripts/lib/serveFolder';
import { WEB_FOLDER } from '@/scripts/lib/webBuild';
import { expect, seedJournal, test as appTest } from '@/test/support/browser';
import { aJournal } from '@/test/support/records';
import { palettes } from '@/theme/colors';

// A server of the test's own, so that it can really go away.
const test = appTest.extend({
  site: async ({ browserName: _ }, provide) => {
    const { server, url } = await serveFolder(WEB_FOLDER);
    const stop = () => server.close().closeAllConnections();
    await provide({ url, stop });
    stop();
  },
  baseURL: ({ site }, provide) => provide(site.url),
});

test.describe('with no network after the first visit', () => {
  test.use({ serviceWorkers: 'allow' });

  test.beforeEach(async ({ page, context, site }) => {
    await seedJournal(page, aJournal());
    await page.goto('/');
    await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
    await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
    await context.setOffline(true);
    site.stop();
  });

  test('a link into the app opens, and survives a reload', async ({ page }) => {
    await page.goto('/people');
    await page.reload();

    await expect(page.getByRole('heading', { name: 'People' })).toBeVisible();
  });

  test('every script, font and picture is there, also those never used yet', async ({ page }) => {
    const sizes = readdirSync(WEB_FOLDER, { recursive: true })
      .filter((file) => /\.(js|css|ttf|png|ico)$/.test(file) && file !== 'sw.js')
      .map((file) => [`/${file.replaceAll('\\', '/')}`, statSync(`${WEB_FOLDER}/${file}`).size]);

    const fetched = await page.evaluate(
      (files) =>
        Promise.all(files.map(async ([url]) => [url, (await (await fetch(url)).blob()).size])),
      sizes,
    );

    expect(sizes.some(([url]) => url.endsWith('.ttf'))).toBe(true);
    expect(fetched).toEqual(sizes);
  });
});

test('the browser finds nothing that keeps it off a home screen', async ({ page, context }) => {
  await page.goto('/');
  const devTools = await context.newCDPSession(page);

  const { data, errors } = await devTools.send('Page.getAppManifest');
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');

  expect(errors).toEqual([]);
  expect(JSON.parse(data)).toMatchObject({ name: 'Ribbonbook', display: 'standalone' });
  // A test's window is a private one, from which nothing can be installed.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

for (const [colorScheme, palette] of Object.entries(palettes)) {
  test(`the page is ${colorScheme} before the app has loaded`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await page.route('**/*.js', (route) => route.fulfill({ contentType: 'text/javascript' }));
    await page.goto('/');

    const channels = Buffer.from(palette.page.slice(1), 'hex').join(', ');
    await expect(page.locator('body')).toHaveCSS('background-color', `rgb(${channels})`);
  });
}
