import { chromium } from '@playwright/test';
import { launchOptions } from '../scripts/chromium';
import { driveApp, expect, test as base } from './support/app';

const test = base.extend({
  /** Starts a browser of the test's own, each time on the same profile. */
  async launch({ sites }, provide, testInfo) {
    const contexts = [];
    await provide(async (options) => {
      const context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), {
        ...launchOptions,
        ...options,
      });
      contexts.push(context);
      const devtools = await context.browser().newBrowserCDPSession();
      const page = await context.newPage();

      // Every process of this browser, so that none is left to finish a write.
      async function kill() {
        const { processInfo } = await devtools.send('SystemInfo.getProcessInfo');
        const closed = context.waitForEvent('close');
        process.kill(-processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL');
        await closed;
      }
      return { page, app: driveApp(page, sites), kill };
    });
    for (const context of contexts) await context.close();
  },
});

const saved = (page) => expect(page.getByTestId('save-status')).toHaveText('Saved');

/** From here the app's timers run only when the test says so, however slow the machine is. */
async function stopTheClock(page) {
  await expect(page.getByLabel('Entry text')).toBeVisible();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 30_000);
}

test('acceptance check 5: a prompt entry survives a kill within 3 s of writing', async ({
  launch,
}) => {
  const { app, page, kill } = await launch();
  await app.open('/journal');
  await app.button('New').click();
  await app.text('One question to think about').click();
  await page.getByTestId('prompt').filter({ hasText: 'Which hour of today' }).click();
  await stopTheClock(page);
  await page.getByLabel('Entry text').pressSequentially('The hour before dawn');
  await page.clock.runFor(500);
  await saved(page);
  const { origin } = new URL(page.url());
  await kill();

  const again = await launch();
  await again.page.goto(`${origin}/journal`);
  await again.app.text('Which hour of today').click();
  await expect(again.page.getByLabel('Entry text')).toHaveValue('The hour before dawn');
});

test('type, leave the app at once, kill it: the text is there, also past the limit', async ({
  launch,
}) => {
  const text = `${'word '.repeat(4000)}and a last line`;
  const { app, page, kill } = await launch();
  await app.open('/journal/new');
  await stopTheClock(page);
  await page.getByLabel('Entry text').fill(text);
  await app.setInFront(false);
  await saved(page);
  const { origin } = new URL(page.url());
  await kill();

  const again = await launch();
  await again.page.goto(`${origin}/journal`);
  await expect(again.app.text('and a last line')).toBeVisible();
  const bodies = (await again.app.stored()).entries.map(({ body }) => body);
  expect(bodies.sort().reverse().join('')).toBe(text);
});

test('written on 10 March at 08:00 in Tokyo, it is under 10 March in Los Angeles', async ({
  launch,
}) => {
  const { app, page, kill } = await launch({ timezoneId: 'Asia/Tokyo' });
  await app.open('/journal/new', { now: '2025-03-10T08:00:00+09:00' });
  await page.getByLabel('Entry text').fill('Before the flight');
  await saved(page);
  const { origin } = new URL(page.url());
  await kill();

  const landed = await launch({ timezoneId: 'America/Los_Angeles' });
  await landed.page.clock.install({ time: new Date('2025-03-09T20:00:00-07:00') });
  await landed.page.goto(`${origin}/journal`);
  await landed.app.button(/10 March 2025.*Before the flight/).click();
  await landed.page.getByLabel('Entry text').fill('After the flight');
  await saved(landed.page);
  expect((await landed.app.stored()).entries).toMatchObject([{ day: '2025-03-10' }]);
});
