import { DELETED, entryOn } from '../test/pastRecords';
import { expect, test } from './support/app';
import { FRESH } from './support/onboarding';

test('double taps skip no step of onboarding, and miss the tab beneath Begin', async ({
  app,
  page,
}) => {
  await app.open('/', { records: FRESH });
  await page.getByLabel('Birth date').fill('1990-06-15');
  for (const step of [2, 3, 4]) {
    await app.button('Continue').dblclick();
    await expect(page.getByRole('img', { name: `Step ${step} of 4` })).toBeVisible();
  }
  await app.button('Begin').dblclick();
  await app.button('Save quote').dblclick();
  await expect(app.button('Remove saved quote')).toBeVisible();
});

test('a double tap on Restore leaves the entry that moves up into its place', async ({
  app,
  page,
}) => {
  const entries = ['2025-06-01', '2025-06-02'].map((day) => entryOn(day, DELETED));
  await app.open('/journal/deleted', { records: { entries } });
  await app.button('Restore').first().dblclick();
  await expect(app.text('Restored to')).toBeVisible();
  await expect(page.getByTestId('deleted-entry')).toHaveCount(1);
});

test('a stepper takes every tap', async ({ app }) => {
  await app.open('/journal');
  await app.button('Calendar').click();
  await app.button('Previous month').dblclick();
  await expect(app.text('Nothing in April 2025')).toBeVisible();
});
