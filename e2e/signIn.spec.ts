import { expect, FAILED_REQUESTS, test } from './support/server';

test.use({ expectedConsole: FAILED_REQUESTS });

test('a bad address and a wrong code are explained, and a resent code can be pasted', async ({
  app,
  page,
  server,
}) => {
  await app.open('/settings');
  await app.text('Only for chat and feedback').click();
  await page.getByRole('textbox', { name: 'Email' }).fill('reader@');
  await app.button('Send code').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a whole email address.');

  await app.requestCode();
  await expect(app.text(/^Send a new code in \d+ s$/)).toBeVisible();
  const code = page.getByRole('textbox', { name: 'Code' });
  await code.fill((await server.codeFor(app.user.email)) === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toHaveText("That code isn't right, or it has expired.");

  await page.clock.fastForward(30_000);
  await app.button('Send a new code').click();
  await expect(code).toBeEmpty();
  const fresh = await server.codeFor(app.user.email);
  await code.fill(`Your Hodie sign-in code is ${fresh}. It works for 10 minutes.`);
  await expect(app.text('Sign out')).toBeVisible();

  await app.restart('/settings');
  await expect(app.text(app.user.email)).toBeVisible();
});

test('too many codes are refused with the time to wait', async ({ app, page, server }) => {
  for (let asked = 0; asked < 5; asked++) await server.api.requestCode({ email: app.user.email });
  await app.open('/sign-in');
  await page.getByRole('textbox', { name: 'Email' }).fill(app.user.email);
  await app.button('Send code').click();
  await expect(page.getByRole('alert')).toHaveText(/Too many codes.* Try again in \d+ minutes\./);
});

test('signing out ends the session here and on the server', async ({ app, page, server }) => {
  await app.open('/settings', { signedIn: true });
  await app.text('Sign out').click();
  const answer = page.waitForResponse(`${server.url}/auth/sign-out`);
  await app.button('Sign out').click();
  expect((await answer).status()).toBe(204);
  await expect(app.text('Only for chat and feedback')).toBeVisible();
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
});

test("a build without a server's address says what is not set up", async ({ app }) => {
  await app.open('/chat', { build: 'production' });
  await expect(app.text('Chat is not set up')).toBeVisible();
  await expect(app.messageBox).toBeDisabled();
  await app.restart('/sign-in');
  await expect(app.text('Sign-in is not set up')).toBeVisible();
  await app.restart('/feedback');
  await expect(app.text('Feedback is not set up')).toBeVisible();
});
