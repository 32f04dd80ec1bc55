import { chromium } from '@playwright/test';
import { mark } from '../src/theme/mark';
import { palettes } from '../src/theme/palettes';
import { launchOptions } from './chromium';

const { light, dark } = palettes;
const WHITE = { tiles: '#FFFFFF', today: '#FFFFFF' };
const ON_ACCENT = { tiles: light.colors.page, today: dark.colors.amber };

interface Picture {
  size: number;
  /** How much of the picture's width the mark takes. */
  share: number;
  tiles: string;
  today: string;
  ground?: string;
}

const PICTURES: Record<string, Picture> = {
  icon: { size: 1024, share: 0.6, ...ON_ACCENT, ground: light.colors.accent },
  favicon: { size: 96, share: 0.76, ...ON_ACCENT, ground: light.colors.accent },
  // Android crops an adaptive icon to a circle of 61% of its width.
  adaptive: { size: 1024, share: 0.42, ...ON_ACCENT },
  monochrome: { size: 1024, share: 0.42, ...WHITE },
  notification: { size: 96, share: 0.84, ...WHITE },
  splash: { size: 512, share: 0.6, tiles: light.colors.accent, today: light.colors.amber },
  'splash-dark': { size: 512, share: 0.6, tiles: dark.colors.accent, today: dark.colors.amber },
};

const html = ({ size, share, tiles, today, ground = 'none' }: Picture) => `
  <body style="margin:0;height:100vh;display:grid;place-items:center;background:${ground}">
    <svg width="${size * share}" viewBox="0 0 ${mark.extent} ${mark.extent}">
      <path d="${mark.lived}" fill="${tiles}"/>
      <path d="${mark.today}" fill="${today}"/>
      <path d="${mark.ahead}" fill="${tiles}" opacity="${mark.aheadOpacity}"/>
    </svg>
  </body>`;

async function drawIcons() {
  const browser = await chromium.launch(launchOptions);
  for (const [name, picture] of Object.entries(PICTURES)) {
    const page = await browser.newPage({ viewport: { width: picture.size, height: picture.size } });
    await page.setContent(html(picture));
    await page.screenshot({ path: `assets/icons/${name}.png`, omitBackground: !picture.ground });
  }
  await browser.close();
}

void drawIcons();
