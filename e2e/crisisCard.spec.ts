import { expect, FAILED_REQUESTS, test } from './support/server';

test.use({ expectedConsole: FAILED_REQUESTS });

const AT_RISK = 'The door is open and I mean to use it';

test('the card comes before the reply, stays in sight under a long one, and outlasts a restart', async ({
  app,
  page,
}) => {
  await app.open('/chat', { signedIn: true });
  await app.say('This deadline is killing me');
  await expect(page.getByTestId('reply')).toHaveCount(1);
  await expect(page.getByTestId('crisis-card')).toBeHidden();

  const held = await app.holdNext('/chat');
  await app.say(AT_RISK);
  await expect(app.button('Call 999')).toBeInViewport();
  const call = await held();
  const json = { reply: 'Stay a while. '.repeat(250), remaining: 8 };
  await call.fulfill({ response: await call.fetch(), json });
  await expect.poll(async () => (await app.stored()).chat).toHaveLength(4);
  await expect(app.button('Call 116 123')).toBeInViewport();

  await app.restart('/chat');
  await expect(app.button('Call 999')).toBeInViewport();
});

for (const [status, code] of [
  [502, 'model_failed'],
  [401, 'unauthorized'],
  [429, 'daily_limit'],
]) {
  test(`the card shows when the server answers ${status}`, async ({ app, page, server }) => {
    await app.open('/chat', { signedIn: true });
    await page.route(`${server.url}/chat`, (route) =>
      route.fulfill({ status, json: { error: { code, message: '' } } }),
    );
    await app.say(AT_RISK);
    await expect(app.button('Retry')).toBeVisible();
    await expect(app.button('Call 999')).toBeInViewport();
    await expect(app.text('Hodie Plus')).toBeHidden();
  });
}

test('Get help now opens the card offline and signed out', async ({ app, context }) => {
  await app.open('/chat');
  await expect(app.button('Get help now')).toBeVisible();
  await context.setOffline(true);
  await app.button('Get help now').click();
  await expect(app.text('Samaritans', { exact: true })).toBeVisible();
});

test.describe('outside the regions that have numbers', () => {
  test.use({ locale: 'sw-KE' });

  test('the card guesses none', async ({ app }) => {
    await app.open('/help');
    await expect(app.text('Call your local emergency number.')).toBeVisible();
    await expect(app.button('Find a helpline')).toBeVisible();
    await expect(app.button(/^Call/)).toBeHidden();
  });
});
