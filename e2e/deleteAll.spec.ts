import { sampleProfile } from '../dev/sample/sampleRecords';
import { readBrowserStorage } from './support/browserStorage';
import { expect, FAILED_REQUESTS, test } from './support/server';
import { WEEK } from './support/tour';

test.use({ expectedConsole: FAILED_REQUESTS });

const onboarding = (page) => page.getByRole('textbox', { name: 'Birth date' });

const keysLeft = async (page) => [
  ...(await readBrowserStorage(page)).map(([key]) => key),
  ...(await page.evaluate(() => Object.keys(localStorage))),
];

async function confirm({ app, page }, { word = 'DELETE', button = 'Delete everything' } = {}) {
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill(word);
  await app.button(button).click();
}

/** Makes storage sit on every write of an entry until `finishWrites` is called in the page. */
const holdEntryWrites = (page) =>
  page.evaluate(() => {
    const { storage } = globalThis.hodieFakes;
    const { set } = storage;
    const released = new Promise((resolve) => (globalThis.finishWrites = resolve));
    storage.set = async (key, value) => {
      if (key.startsWith('hodie/entries/')) {
        globalThis.writeHeld = true;
        await released;
      }
      return set(key, value);
    };
  });

const heldByThePhone = (page) =>
  page.evaluate(() => {
    const { reminders, widgets } = globalThis.hodieFakes;
    return {
      reminders: reminders.state.getState().pending.length > 0,
      widget: widgets.state.getState().snapshot !== null,
    };
  });

const isStillThere = (page, url) =>
  page.evaluate(
    (file) =>
      fetch(file).then(
        () => true,
        () => false,
      ),
    url,
  );

test('acceptance check 11: DELETE leaves no account, key, reminder or file, even with an autosave in flight', async ({
  app,
  page,
  server,
}) => {
  await app.open('/settings/data', {
    signedIn: true,
    setup: { permission: 'granted' },
    records: { ...WEEK, profile: [sampleProfile({ reminderTime: '07:30' })] },
  });
  await expect.poll(() => heldByThePhone(page)).toEqual({ reminders: true, widget: true });
  const download = page.waitForEvent('download');
  await app.button('Export CSV').click();
  const exported = (await download).url();
  expect(await isStillThere(page, exported)).toBe(true);
  await app.button('Back').click();

  await holdEntryWrites(page);
  await app.button('Journal').click();
  await page.getByLabel('Entry text').fill('A last thought');
  await page.waitForFunction(() => globalThis.writeHeld);
  await app.button('Close').click();
  await app.button('Settings').click();
  await app.button('Delete all data').click();

  const answer = page.waitForResponse(`${server.url}/account`);
  await confirm({ app, page });
  expect((await answer).status()).toBe(204);
  // The token goes as the wipe begins, so the write lands in the middle of it.
  await page.waitForFunction(() => localStorage.length === 0);
  await page.evaluate(() => globalThis.finishWrites());

  await expect(onboarding(page)).toBeVisible();
  await page.clock.fastForward(60_000);
  expect(await keysLeft(page)).toEqual([]);
  expect(await isStillThere(page, exported)).toBe(false);
  expect(await heldByThePhone(page)).toEqual({ reminders: false, widget: false });
  await expect(server.api.signOut(app.user.token)).rejects.toMatchObject({ code: 'unauthorized' });
});

test('only the word DELETE confirms, and without an account the server hears nothing', async ({
  app,
  page,
}) => {
  const calls = app.callsTo('/account');
  await app.open('/settings/delete', { records: WEEK });
  await confirm({ app, page }, { word: 'delete it' });
  await expect(page.getByRole('alert')).toHaveText('Type DELETE, in capitals.');
  expect((await app.stored()).entries).toHaveLength(WEEK.entries.length);
  await confirm({ app, page });
  await expect(onboarding(page)).toBeVisible();
  expect([...calls, ...(await keysLeft(page))]).toEqual([]);
});

test('with the server away it wipes anyway, says so, and finishes after a restart', async ({
  app,
  page,
  server,
}) => {
  await app.open('/settings/delete', { signedIn: true, records: WEEK });
  await app.setServerAway(true);
  await confirm({ app, page });
  await expect(app.text('your account is not deleted yet')).toBeVisible();
  await app.button('I understand').click();
  await expect(onboarding(page)).toBeVisible();
  expect(await keysLeft(page)).toEqual(['hodie/deletionToken']);

  await app.restart('/blank');
  await app.setServerAway(false);
  const answer = page.waitForResponse(`${server.url}/account`);
  await app.restart();
  expect((await answer).status()).toBe(204);
  await expect.poll(() => keysLeft(page)).toEqual([]);
});

test.describe('when the server answers 401', () => {
  test.beforeEach(async ({ app, page, server }) => {
    await app.open('/settings/delete', { signedIn: true, records: WEEK });
    await server.api.signOut(app.user.token);
    await confirm({ app, page });
    await expect(page.getByRole('alert')).toContainText('Nothing is deleted yet.');
    await expect(page.getByRole('textbox')).toBeEmpty();
    expect((await app.stored()).entries).toHaveLength(WEEK.entries.length);
  });

  test('the user can sign in first', async ({ app, page, server }) => {
    await app.button('Sign in first').click();
    await app.signIn();
    const answer = page.waitForResponse(`${server.url}/account`);
    await confirm({ app, page });
    expect((await answer).status()).toBe(204);
    await expect(onboarding(page)).toBeVisible();
  });

  test('or wipe only the device', async ({ app, page }) => {
    await confirm({ app, page }, { button: 'Delete from this device only' });
    await expect(onboarding(page)).toBeVisible();
    expect(await keysLeft(page)).toEqual([]);
  });
});
