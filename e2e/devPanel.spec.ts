import { expect, test } from './support/app';

test('the dev panel loads sample data', async ({ app, page }) => {
  await app.open('/today', { setup: {}, records: { profile: [] } });
  await app.button('Dev panel').click();
  await app.button('A week').click();
  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
  expect((await app.stored()).entries).toHaveLength(7);
});
