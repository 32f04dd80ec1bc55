import { test as base, expect } from '@playwright/test';
import { sampleProfile } from '../../dev/sample/sampleRecords';
import { fromStoredValues, toStoredValues } from '../../test/storedData';
import { readBrowserStorage, seedBrowserStorage } from './browserStorage';
import { serveBuild } from './site';

export { expect };

/** A Sunday. Every test starts at 09:00 UTC on it unless it says otherwise. */
export const TODAY = '2025-06-15';

export function driveApp(page, sites) {
  let siteUrl;
  return {
    /**
     * Stores `records` (with a profile, unless `profile: []`) and raw `values`, sets the clock
     * running from `now`, and opens a path. `setup` starts the dev build's stand-ins: see dev/setup.ts.
     */
    async open(
      path = '/today',
      {
        records = {},
        values = [],
        now = `${TODAY}T09:00:00Z`,
        setup,
        build = setup ? 'dev' : 'production',
      } = {},
    ) {
      siteUrl = await sites.urlOf(build);
      const stored = await toStoredValues({ profile: [sampleProfile()], ...records });
      await seedBrowserStorage(page, siteUrl, [...stored, ...values]);
      if (now) await page.clock.install({ time: new Date(now) });
      if (setup)
        await page.context().addInitScript((given) => (globalThis.hodieSetup = given), setup);
      await page.goto(siteUrl + path);
    },

    /** Starts the app again at a path, on what it has stored. */
    restart: (path = '/today') => page.goto(siteUrl + path),

    /** The records that are in storage now, as lists. */
    stored: async () => fromStoredValues(await readBrowserStorage(page)),

    button: (name) => page.getByRole('button', { name, exact: true }),

    /** Visible text. Screens beneath the current one stay in the page, hidden. */
    text: (words, options) => page.getByText(words, options).filter({ visible: true }),

    openTab: (name) => page.getByRole('tab', { name }).click(),

    /** Sends the app to the background, or brings it back. */
    setInFront: (inFront) =>
      page.evaluate(
        (state) => {
          Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
          document.dispatchEvent(new Event('visibilitychange'));
        },
        inFront ? 'visible' : 'hidden',
      ),
  };
}

export const test = base.extend({
  /** Console output that a test provokes on purpose. Any other warning or error fails it. */
  expectedConsole: [null, { option: true }],

  sites: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const served = {};
      await provide({ urlOf: async (build) => (await (served[build] ??= serveBuild(build))).url });
      for (const site of await Promise.all(Object.values(served))) site.close();
    },
    { scope: 'worker' },
  ],

  async app({ page, sites, expectedConsole }, provide) {
    const complaints = [];
    page.on('pageerror', (error) => complaints.push(error.stack));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) complaints.push(message.text());
    });
    await provide(driveApp(page, sites));
    expect(complaints.filter((text) => !expectedConsole?.test(text))).toEqual([]);
  },
});
