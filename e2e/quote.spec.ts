import quotes from '../src/data/quotes.json';
import { expect, test } from './support/app';

// 15 June is day 166.
const { text, author, source } = quotes[166];

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test("the day's quote can be saved, removed and copied", async ({ app, page }) => {
  await app.open();
  await expect(page.getByTestId('daily-quote')).toHaveText(text);
  await app.button('Save quote').click();
  await expect
    .poll(async () => (await app.stored()).savedQuotes)
    .toMatchObject([{ text, author, source }]);
  await app.button('Remove saved quote').click();
  await expect.poll(async () => (await app.stored()).savedQuotes).toEqual([]);
  await app.button('Copy quote').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(`“${text}”\n— ${author}, ${source}`);
});

test('sharing hands the quote to the share sheet', async ({ app, page }) => {
  await page.addInitScript(() => (navigator.share = async (data) => (globalThis.shared = data)));
  await app.open();
  await app.button('Share quote').click();
  await expect.poll(() => page.evaluate(() => globalThis.shared?.text)).toContain(text);
});

test('the quote changes at local midnight while the app is open', async ({ app, page }) => {
  await app.open('/today', { now: '2025-06-15T23:58:00Z' });
  await expect(page.getByTestId('daily-quote')).toHaveText(text);
  await page.clock.fastForward('02:00');
  await expect(page.getByTestId('daily-quote')).toHaveText(quotes[167].text);
});

test('leave at 23:58 and return at 00:02: a new quote', async ({ app, page }) => {
  await app.open('/today', { now: '2025-06-15T23:58:00Z' });
  await expect(page.getByTestId('daily-quote')).toHaveText(text);
  await app.setInFront(false);
  await page.clock.setSystemTime('2025-06-16T00:02:00Z');
  await app.setInFront(true);
  await expect(page.getByTestId('daily-quote')).toHaveText(quotes[167].text);
});
