import { untilStored } from './support/practice';
import { conversation, expect, FAILED_REQUESTS, test } from './support/server';

test.use({ expectedConsole: FAILED_REQUESTS });

// The server judges a plan's end by its own clock.
const REAL_CLOCK = { now: null };

const numbered = (count) => Array.from({ length: count }, (_, place) => `Line ${place + 1}.`);
const storedStatuses = async (app) => (await app.stored()).chat.map(({ status }) => status);

test('sign in with the emailed code, chat to the limit, buy the plan and go on', async ({
  app,
  page,
}) => {
  await app.open('/chat', REAL_CLOCK);
  await expect(app.messageBox).toBeDisabled();
  await app.button('Agree and sign in').click();
  await app.signIn();

  for (let sent = 1; sent <= 10; sent++) {
    await app.say(`Worry ${sent}`);
    await expect(app.text(`An AI, not therapy · ${10 - sent} left today`)).toBeVisible();
  }
  await app.say('One more');
  await expect(app.text('It was over the daily limit.')).toBeVisible();
  await expect(app.text('daily limit of 10 free messages')).toBeInViewport();

  await app.button('See Hodie Plus').click();
  await app.button('Buy').click();
  await app.button('Continue').click();
  await app.button('Retry').click();
  await expect.poll(() => storedStatuses(app)).toEqual(Array(22).fill('sent'));
  await expect(app.text('left today')).toBeHidden();

  await page.evaluate(() => globalThis.hodieFakes.billing.expire());
  await app.say('And another');
  await expect(app.text('It was over the daily limit.')).toBeVisible();
});

test('a plan bought before signing in lifts the limit', async ({ app, page, server }) => {
  await app.open('/chat', { ...REAL_CLOCK, setup: { paid: true } });
  await app.button('Agree and sign in').click();
  await app.signIn();
  const answer = page.waitForResponse(`${server.url}/chat`);
  await app.say('Hello');
  expect((await (await answer).json()).remaining).toBeNull();
});

test('a long thread opens at its end, pages back, and only its last 20 messages are sent', async ({
  app,
}) => {
  const chat = conversation(numbered(50), { from: '2025-05-01T08:00:00Z', minutesApart: 1200 });
  await app.open('/chat', { signedIn: true, records: { chat } });
  await expect(app.text('Line 50.')).toBeInViewport();
  await expect(app.text('Line 30.')).toBeHidden();
  await app.button('Show earlier messages').click();
  await expect(app.text('Line 30.')).toBeVisible();
  await expect(app.text('Line 31.')).toBeInViewport();

  const calls = app.callsTo('/chat');
  await app.say('<b>Plain</b> **text**');
  await expect(app.text('scripted reply')).toBeInViewport();
  await expect(app.text('<b>Plain</b> **text**')).toBeVisible();
  expect(calls[0].postDataJSON().messages.map(({ text }) => text)).toEqual([
    ...numbered(50).slice(-19),
    '<b>Plain</b> **text**',
  ]);
});

test('after 30 s a message fails, and Retry neither repeats it nor costs a second one', async ({
  app,
  page,
}) => {
  await app.open('/chat', { signedIn: true });
  const held = await app.holdNext('/chat');
  await app.say('Are you there');
  // The server answers and counts it, but the answer never arrives.
  await (await held()).fetch();
  await expect(app.text('Waiting for a reply')).toBeVisible();
  await page.clock.fastForward(30_000);
  await expect(app.text('The answer took too long.')).toBeVisible();

  await app.button('Retry').click();
  await expect(page.getByTestId('reply')).toHaveCount(1);
  await expect(page.getByTestId('own-message')).toHaveCount(1);
  await expect(app.text('9 left today')).toBeVisible();
});

test('a message left pending by a kill shows as failed, and can be retried', async ({ app }) => {
  await app.open('/chat', { signedIn: true });
  const held = await app.holdNext('/chat');
  await app.say('Are you there');
  await held();
  await app.restart('/chat');
  await expect(app.text('Not answered')).toBeVisible();
  await app.button('Retry').click();
  await expect.poll(() => storedStatuses(app)).toEqual(['sent', 'sent']);
});

test('a typed message outlives a kill, and is gone once it is sent', async ({ app, page }) => {
  await app.open('/chat', { signedIn: true });
  await app.messageBox.fill('Half a thought');
  await untilStored(page, 'Half a thought');
  await app.restart('/chat');
  await expect(app.messageBox).toHaveValue('Half a thought');

  await app.button('Send').click();
  await expect.poll(() => storedStatuses(app)).toEqual(['sent', 'sent']);
  await app.restart('/chat');
  await expect(app.text('Half a thought')).toBeVisible();
  await expect(app.messageBox).toHaveValue('');
});

test('a reply in flight when the conversation is cleared is dropped', async ({ app }) => {
  await app.open('/chat', { signedIn: true, records: { chat: conversation(numbered(2)) } });
  const held = await app.holdNext('/chat');
  await app.say('Forget this');
  const call = await held();
  const response = await call.fetch();
  await app.button('Clear conversation').click();
  await app.button('Clear').click();
  await call.fulfill({ response });
  await expect(app.text('What is on your mind?')).toBeVisible();

  const calls = app.callsTo('/chat');
  await app.say('A fresh start');
  await expect.poll(() => storedStatuses(app)).toEqual(['sent', 'sent']);
  await expect(app.text('scripted reply')).toHaveCount(1);
  expect(calls[0].postDataJSON().messages).toEqual([{ role: 'user', text: 'A fresh start' }]);
});

test('a 401 asks for sign-in again, and keeps the thread and the unsent message', async ({
  app,
  server,
}) => {
  await app.open('/chat', { signedIn: true, records: { chat: conversation(numbered(2)) } });
  await server.api.signOut(app.user.token);
  await app.say('Still here');
  await expect(app.text('Please sign in again.')).toBeVisible();
  await app.button('Sign in').click();
  await app.signIn();
  await expect(app.text('Line 1.')).toBeVisible();
  await app.button('Retry').click();
  await expect.poll(() => storedStatuses(app)).toEqual(Array(4).fill('sent'));
});

test('while the server is away the input is disabled, and it recovers by itself', async ({
  app,
  page,
}) => {
  await app.setServerAway(true);
  await app.open('/chat', { signedIn: true });
  await expect(app.text('Chat needs a connection.')).toBeVisible();
  await expect(app.messageBox).toBeDisabled();
  await app.setServerAway(false);
  await page.clock.fastForward(5000);
  await expect(app.messageBox).toBeEditable();
});

test('a message that is too long is neither cut nor sent, and outlasts leaving the screen', async ({
  app,
  page,
}) => {
  await app.open('/chat', { signedIn: true });
  await app.messageBox.fill('a'.repeat(4001));
  await expect(page.getByRole('alert')).toContainText('Use 4,000 characters or fewer');
  await expect(app.button('Send')).toBeDisabled();
  await app.button('Back').click();
  await app.button('Chat').click();
  await expect(app.messageBox).toHaveValue('a'.repeat(4001));
});

test('a reply saved twice is one free entry in the journal', async ({ app }) => {
  await app.open('/chat', { consented: true, records: { chat: conversation(numbered(2)) } });
  for (let saves = 0; saves < 2; saves++) {
    await app.button('Save or report this reply').click();
    await app.button('Save to journal').click();
  }
  await expect
    .poll(async () => (await app.stored()).entries)
    .toMatchObject([{ type: 'free', body: 'Line 2.' }]);
});

test('after an hour of chat a line suggests a break', async ({ app }) => {
  const chat = conversation(numbered(4), { from: '2025-06-15T07:55:00Z', minutesApart: 18 });
  await app.open('/chat', { signedIn: true, records: { chat } });
  await expect(app.text('Line 4.')).toBeVisible();
  await expect(app.text('a good time for a break')).toBeHidden();
  await app.say('There is more');
  await expect(app.text('a good time for a break')).toBeInViewport();
});

test('after sending by keyboard, the next message can be typed at once', async ({ app, page }) => {
  await app.open('/chat', { signedIn: true });
  await app.messageBox.fill('Hello');
  for (const key of ['Tab', 'Enter']) await page.keyboard.press(key);
  await expect(app.text('scripted reply')).toBeVisible();
  await expect(app.messageBox).toBeFocused();
});
