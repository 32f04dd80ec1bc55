import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { palettes } from '../src/theme/palettes';
import { launchOptions } from './chromium';

const SCREENS = [
  'today-light',
  'clock-dark',
  'journal-light',
  'breathe-session-dark',
  'library-light',
  'scene-dark',
];

const picture = (name: string) =>
  `<img src="data:image/png;base64,${readFileSync(`build/screenshots/${name}.png`, 'base64')}" width="300" style="border-radius:24px">`;

/** Sets some of the tour's screenshots side by side, for the README. */
async function drawStrip() {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  await page.setContent(`
    <main style="display:inline-flex;gap:20px;padding:28px;background:${palettes.light.colors.hairline}">
      ${SCREENS.map(picture).join('')}
    </main>`);
  await page.locator('main').screenshot({ path: 'docs/screens.jpg', quality: 88 });
  await browser.close();
}

void drawStrip();
