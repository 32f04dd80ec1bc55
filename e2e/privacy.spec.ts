import { expect, FAILED_REQUESTS, test } from './support/server';
import { WEEK } from './support/tour';

async function writeEntry({ app, page }, body) {
  await app.button('Journal').click();
  await page.getByLabel('Entry text').fill(body);
  await app.button('Close').click();
  await expect
    .poll(async () => (await app.stored()).entries.map((entry) => entry.body))
    .toContain(body);
}

test.describe('in airplane mode', () => {
  test.use({ expectedConsole: FAILED_REQUESTS });

  test('acceptance check 7: Chat is disabled with the offline message, and an entry saves', async ({
    app,
    page,
    context,
  }) => {
    // A phone has all of the app's code with it.
    await page.route('**/_expo/**', async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
    await app.open('/today', { signedIn: true });
    await expect(app.button('Chat')).toBeVisible();
    await context.setOffline(true);
    await app.button('Chat').click();
    await expect(app.text('Chat needs a connection.')).toBeVisible();
    await expect(app.messageBox).toBeDisabled();
    await app.button('Back').click();
    await writeEntry({ app, page }, 'Above the clouds');

    await app.button('Chat').click();
    await context.setOffline(false);
    await expect(app.messageBox).toBeEditable();
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  });
});

test("a day of use without sign-in makes no request beyond the app's own files", async ({
  app,
  page,
  context,
  sites,
}) => {
  const site = await sites.urlOf('dev');
  const elsewhere = [];
  context.on('request', (request) => {
    const { origin, protocol } = new URL(request.url());
    if (request.method() !== 'GET' || (origin !== site && protocol !== 'data:'))
      elsewhere.push(request.url());
  });
  async function lookAt(...names) {
    for (const name of names) {
      await app.button(name).click();
      await app.button(/^(Back|Close)$/).click();
    }
  }

  await app.open('/today', { records: WEEK, consented: true, setup: { permission: 'granted' } });
  await page.getByRole('checkbox').first().click();
  await writeEntry({ app, page }, 'Only for me');
  await lookAt('Breathe', 'Exercise', 'Chat');
  for (const tab of ['Journal', 'Practice', 'Plan', 'Mementos', 'Today']) await app.openTab(tab);
  await app.button('Settings').click();
  await lookAt(/^Subscription/, /^Sign in/, 'Export and import', 'Privacy', 'Send feedback');
  await app.setInFront(false);
  await page.clock.fastForward('24:00:00');
  await app.setInFront(true);

  await app.restart('/settings/activity');
  await expect(app.text('Entry saved')).toBeVisible();
  await expect(app.text('Only for me')).toBeHidden();
  expect(elsewhere).toEqual([]);

  // The build does have a server, and this test would have seen a call to it.
  await app.restart('/sign-in');
  await app.requestCode();
  expect(elsewhere).toEqual([expect.stringContaining('/auth/request-code')]);
});

test('the privacy statement can be read before onboarding', async ({ app, page }) => {
  await app.open('/settings/privacy', { records: { profile: [] } });
  await expect(app.text('Android backs up at most 25 MB')).toBeVisible();
  await app.button('Back').click();
  await expect(page.getByRole('textbox', { name: 'Birth date' })).toBeVisible();
});
