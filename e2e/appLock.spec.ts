import { expect, test } from './support/app';
import { storedSingle } from './support/server';

const LOCK_ON = [storedSingle('appLock', { on: true })];

const phone = (page, changes = {}) =>
  page.evaluate((given) => {
    const { state } = globalThis.hodieFakes.deviceLock;
    state.setState(given);
    return state.getState();
  }, changes);

test('turning the lock on or off takes the owner, and it hides the preview while on', async ({
  app,
  page,
}) => {
  await app.open('/settings', { setup: {} });
  const lock = page.getByRole('switch', { name: 'App lock' });
  await lock.click();
  await expect(lock).toBeChecked();
  expect(await phone(page, { refuses: true })).toMatchObject({ prompts: 1, previewHidden: true });

  await lock.click();
  expect(await phone(page, { refuses: false })).toMatchObject({ prompts: 2, previewHidden: true });
  await lock.click();
  await expect(lock).not.toBeChecked();
  expect(await phone(page)).toMatchObject({ previewHidden: false });
});

test('leaving locks the app, hides its screens and sheets, and loses nothing', async ({
  app,
  page,
}) => {
  await app.open('/feedback', { setup: {}, values: LOCK_ON });
  const field = page.getByRole('textbox', { name: 'Your feedback' });
  await field.fill('Half a thought');
  await app.button('Back').click();
  await phone(page, { refuses: true });
  await app.setInFront(false);
  await expect(app.text('Hodie is locked')).toBeVisible();
  await app.setInFront(true);
  await expect(app.text('Discard your changes?')).toBeHidden();
  expect(await page.locator('body').ariaSnapshot()).not.toMatch(/thought|feedback/i);

  expect(await phone(page, { refuses: false })).toMatchObject({ prompts: 2 });
  await app.button('Unlock').click();
  await app.button('Keep editing').click();
  await expect(field).toHaveValue('Half a thought');
});

test('a link opens behind the lock', async ({ app, page }) => {
  await app.open('/settings/activity', { setup: { deviceLock: 'refuses' }, values: LOCK_ON });
  await expect(app.text('Hodie is locked')).toBeVisible();
  await expect(page.getByText('App opened')).toBeAttached();
  await expect(app.text('App opened')).toBeHidden();
  await phone(page, { refuses: false });
  await app.button('Unlock').click();
  await expect(app.text('App opened')).toBeVisible();
});

test('a phone that no longer has a passcode is let in, and cannot turn the lock back on', async ({
  app,
  page,
}) => {
  await app.open('/settings', { setup: { deviceLock: 'absent' }, values: LOCK_ON });
  const lock = page.getByRole('switch', { name: 'Needs a passcode on this phone' });
  await lock.click();
  await expect(lock).not.toBeChecked();
  await expect(async () => {
    await lock.click();
    await expect(app.text('Set a passcode on this phone first.')).toBeVisible({ timeout: 2000 });
  }).toPass();
  await expect(lock).not.toBeChecked();
});

test('a browser has no lock, and says so', async ({ app, page }) => {
  await app.open('/settings');
  await expect(
    page.getByRole('switch', { name: /App lock.*Not available in a browser/ }),
  ).toBeDisabled();
});
