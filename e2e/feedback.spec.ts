import { readBrowserStorage } from './support/browserStorage';
import { conversation, expect, FAILED_REQUESTS, test } from './support/server';

test.use({ expectedConsole: FAILED_REQUESTS });

const storedStatuses = async (page) =>
  JSON.parse(new Map(await readBrowserStorage(page)).get('hodie/feedback/all/0') ?? '[]').map(
    ({ status }) => status,
  );

test('feedback written offline is queued, and sent exactly once', async ({
  app,
  page,
  context,
}) => {
  const calls = app.callsTo('/feedback');
  await app.open('/feedback', { signedIn: true });
  await app.button('Send').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a few words.');
  await page.getByRole('textbox', { name: 'Your feedback' }).fill('The clock helps.');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await context.setOffline(true);
  await app.button('Send').click();
  await expect(app.text('as soon as the server can take it')).toBeVisible();

  await context.setOffline(false);
  await expect(app.text('Your feedback has been sent.')).toBeVisible();
  await expect.poll(() => storedStatuses(page)).toEqual(['sent']);
  await app.restart('/chat');
  await app.say('Hello');
  await expect(app.text('scripted reply')).toBeVisible();
  expect(calls.map((call) => call.postDataJSON())).toEqual([
    { id: expect.any(String), text: 'The clock helps.', rating: 4 },
  ]);
});

test('feedback written signed out outlasts a restart, and goes with its log after sign-in', async ({
  app,
  page,
}) => {
  const calls = app.callsTo('/feedback');
  await app.open('/feedback');
  await page.getByRole('textbox', { name: 'Your feedback' }).fill('It closed by itself.');
  await page.getByRole('switch', { name: 'Attach the activity log' }).click();
  await app.button('Back').click();
  await app.button('Keep editing').click();
  await app.button('Send').click();
  await expect.poll(() => storedStatuses(page)).toEqual(['queued']);

  await app.restart('/settings/delete');
  await expect(app.text('1 note of feedback will be deleted unsent.')).toBeVisible();

  await app.restart('/feedback');
  await app.button('Sign in').click();
  expect(calls).toEqual([]);
  await app.signIn();
  await expect.poll(() => storedStatuses(page)).toEqual(['sent']);
  expect(calls.map((call) => call.postDataJSON())).toMatchObject([
    { rating: null, log: [{ name: 'app_opened' }] },
  ]);
});

test('a report sends the excerpt that the user saw, and no more of the chat', async ({
  app,
  page,
}) => {
  const calls = app.callsTo('/feedback');
  const chat = conversation(['A private worry', 'An unkind answer']);
  await app.open('/chat', { signedIn: true, records: { chat } });
  await app.button('Save or report this reply').click();
  await app.button('Report this reply').click();
  await expect(page.getByRole('textbox', { name: 'Your report' })).toHaveValue(/An unkind answer/);
  await app.button('Send').click();
  await expect(app.text('Your feedback has been sent.')).toBeVisible();
  expect(calls[0].postDataJSON().text).toBe('I am reporting this reply:\n"An unkind answer"');
  await app.button('Done').click();
  await expect(app.text('A private worry')).toBeVisible();
});
