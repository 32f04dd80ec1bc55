import { randomUUID } from 'node:crypto';
import { spawnTemporaryStack } from '../../dev/server/spawn';
import { createApi } from '../../src/services/api';
import { test as appTest, expect, TODAY } from './app';

export { expect };

/** The browser's own note of a request that was refused or never arrived. */
export const FAILED_REQUESTS = /Failed to load resource/;

/** A device-only record, for the `values` of `app.open`. */
export const storedSingle = (name, fields = {}) => [
  `hodie/${name}/all/0`,
  JSON.stringify([{ ...fields, updatedAt: `${TODAY}T08:00:00.000Z` }]),
];

/** A conversation in which the user speaks first. */
export const conversation = (texts, { from = `${TODAY}T08:30:00Z`, minutesApart = 1 } = {}) =>
  texts.map((text, place) => {
    const createdAt = new Date(Date.parse(from) + place * minutesApart * 60_000).toISOString();
    const role = place % 2 ? 'assistant' : 'user';
    return { id: randomUUID(), role, text, status: 'sent', createdAt, updatedAt: createdAt };
  });

function driveServer(url) {
  const api = createApi(url);
  let users = 0;
  const codeFor = async (email) =>
    (await (await fetch(`${url}/dev/code?${new URLSearchParams({ email })}`)).json()).code;
  return {
    url,
    api,
    codeFor,
    newEmail: () => `reader${++users}@example.org`,
    async tokenFor(email) {
      await api.requestCode({ email });
      return (await api.verify({ email, code: await codeFor(email) })).token;
    },
  };
}

/** The dev build against the real server, which each worker starts on a database of its own. */
export const test = appTest.extend({
  server: [
    async ({ sites }, provide) => {
      const stack = await spawnTemporaryStack({ WEB_ORIGINS: await sites.urlOf('dev') });
      await provide(driveServer(stack.url));
      await stack.stop();
    },
    { scope: 'worker' },
  ],

  async app({ app, page, sites, server }, provide) {
    const user = { email: server.newEmail(), token: undefined };
    const messageBox = page.getByRole('textbox', { name: 'Message' });
    await provide({
      ...app,
      user,
      messageBox,

      /** `signedIn` starts with a real session, and with consent to chat unless that is false. */
      async open(path, { signedIn, consented = signedIn, setup, values = [], ...options } = {}) {
        if (signedIn) {
          user.token = await server.tokenFor(user.email);
          await page.goto(`${await sites.urlOf('dev')}/blank`);
          await page.evaluate(
            (token) => localStorage.setItem('hodie/sessionToken', token),
            user.token,
          );
        }
        await app.open(path, {
          ...options,
          setup: { serverUrl: server.url, ...setup },
          values: [
            ...(signedIn ? [storedSingle('account', { email: user.email })] : []),
            ...(consented ? [storedSingle('chatConsent')] : []),
            ...values,
          ],
        });
      },

      async requestCode() {
        await page.getByRole('textbox', { name: 'Email' }).fill(user.email);
        await app.button('Send code').click();
        await expect(app.text('Check your email')).toBeVisible();
      },

      /** From the sign-in screen, with the code that the SMTP sink received. */
      async signIn() {
        await this.requestCode();
        await page.getByRole('textbox', { name: 'Code' }).fill(await server.codeFor(user.email));
        await expect(app.text('Check your email')).toBeHidden();
      },

      async say(text) {
        await messageBox.fill(text);
        await app.button('Send').click();
      },

      /** The calls that the app makes to a path from now on. */
      callsTo(path) {
        const calls = [];
        page.on('request', (call) => call.url() === server.url + path && calls.push(call));
        return calls;
      },

      /** Leaves the next call to a path unanswered, and gives a function that waits for it. */
      async holdNext(path) {
        let arrive;
        const held = new Promise((resolve) => (arrive = resolve));
        await page.route(server.url + path, arrive, { times: 1 });
        return () => held;
      },

      /** The device stays online meanwhile. */
      setServerAway: (away) =>
        away
          ? page.route(`${server.url}/**`, (route) => route.abort())
          : page.unroute(`${server.url}/**`),
    });
  },
});
