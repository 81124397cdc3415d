import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { palettes } from '@/theme/colors';

import { browserLaunchOptions } from './lib/browser';

interface Icon {
  size: number;
  /** The bow's share of the picture's width. */
  bow: number;
  ground?: string;
  ink?: string;
  rounded?: boolean;
}

const ground = palettes.light.primary;

const ICONS: Record<string, Icon> = {
  'assets/icon.png': { size: 1024, bow: 0.72, ground },
  // Android may crop an adaptive icon to a circle of 61%. Themed icons use this picture too.
  'assets/adaptive-icon.png': { size: 1024, bow: 0.46 },
  'assets/notification-icon.png': { size: 96, bow: 0.92 },
  'assets/splash-light.png': { size: 1024, bow: 0.8, ink: palettes.light.primary },
  'assets/splash-dark.png': { size: 1024, bow: 0.8, ink: palettes.dark.primary },
  'assets/favicon.png': { size: 96, bow: 0.82, ground, rounded: true },
  'public/icons/apple-touch.png': { size: 180, bow: 0.72, ground },
  'public/icons/192.png': { size: 192, bow: 0.72, ground, rounded: true },
  'public/icons/512.png': { size: 512, bow: 0.72, ground, rounded: true },
  'public/icons/maskable.png': { size: 512, bow: 0.6, ground },
};

const pageFor = ({ bow, ground = 'transparent', ink = 'white', rounded }: Icon) => `
  <style>
    body { margin: 0 }
    div { height: 100vh; display: grid; place-items: center; background: ${ground} }
    div { border-radius: ${rounded ? 22 : 0}% }
    svg { width: ${bow * 100}%; fill: ${ink} }
  </style>
  <div>${readFileSync('assets/bow.svg', 'utf8')}</div>`;

async function renderIcons() {
  const browser = await chromium.launch(browserLaunchOptions());
  const page = await browser.newPage();
  for (const [path, icon] of Object.entries(ICONS)) {
    await page.setViewportSize({ width: icon.size, height: icon.size });
    await page.setContent(pageFor(icon));
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
