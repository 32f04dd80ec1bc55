import { expect, test } from './support/app';

test("a failed purchase shows the store's message, and a second try buys the chosen plan", async ({
  app,
  page,
}) => {
  await app.open('/paywall', { setup: {} });
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await page.evaluate(() => globalThis.hodieFakes.billing.state.setState({ declines: true }));
  await app.button('Buy').click();
  await expect(page.getByRole('alert')).toContainText('Your payment method was declined.');
  await page.evaluate(() => globalThis.hodieFakes.billing.state.setState({ declines: false }));
  await app.button('Buy').click();
  await expect(app.text('Hodie Plus, paid until 15 Jul 2025')).toBeVisible();
});

test('Restore says when there is nothing to restore', async ({ app, page }) => {
  await app.open('/settings', { setup: {} });
  await app.button('Restore purchases').click();
  await expect(page.getByRole('alert')).toContainText('no active purchase to restore');
});

test('the production build has no store, and says so', async ({ app }) => {
  await app.open('/paywall');
  await expect(app.text("Purchases aren't available in this build.")).toBeVisible();
  await expect(app.button('Buy')).toBeDisabled();
});

test('the privacy statement can be read before buying', async ({ app, page }) => {
  await app.open('/paywall');
  await app.button('Privacy').click();
  await expect(page).toHaveURL(/\/settings\/privacy$/);
});
