import { defineConfig } from '@playwright/test';

import { browserLaunchOptions } from './scripts/lib/browser';
import { PREVIEW_PORT } from './scripts/lib/webBuild';

const baseURL = `http://127.0.0.1:${PREVIEW_PORT}`;

export default defineConfig({
  testDir: 'test/browser',
  tsconfig: 'tsconfig.json',
  fullyParallel: true,
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: browserLaunchOptions(),
  },
  webServer: { command: 'node --import tsx scripts/preview.ts', url: baseURL },
});
