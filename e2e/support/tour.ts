import { sampleProfile, sampleRecords } from '../../dev/sample/sampleRecords';
import { axeFindings, layoutFindings, settle } from './accessChecks';
import { expect, test as appTest, TODAY } from './app';

/** Enough history to fill every screen, "On this day" included. */
export const FULL = sampleRecords({ days: 800, today: TODAY });

export const WEEK = sampleRecords({ days: 7, today: TODAY });

export async function setTextScale(page, scale) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.enable');
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}

/**
 * Visits each state of each screen, once for every way of viewing in playwright.config.ts, to check
 * its access or to take its picture. A stop is `{ name, path, shows, steps?, ...options of app.open }`,
 * where `shows` is text that proves it has arrived. Pass a `test` whose `app` does more if needed.
 */
export function tour(stops, test = appTest) {
  for (const { name, path, shows, steps, records = {}, ...options } of stops) {
    test(name, async ({ app, page }, { project }) => {
      const { theme = 'system', textScale, picture } = project.metadata;
      if (textScale) await setTextScale(page, textScale);
      const profile = (records.profile ?? [sampleProfile()]).map((given) => ({ ...given, theme }));
      await app.open(path, { ...options, records: { ...records, profile } });
      await steps?.({ app, page });
      await expect(app.text(shows).first()).toBeVisible();
      await settle(page);

      if (picture) {
        await page.screenshot({
          path: `build/screenshots/${name}-${picture}.png`,
          style: '[data-testid=dev-handle] { display: none }',
        });
      } else {
        expect([...(await axeFindings(page)), ...(await layoutFindings(page))]).toEqual([]);
      }
    });
  }
}
