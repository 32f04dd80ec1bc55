import { expect, test } from './support/app';
import { readBrowserStorage } from './support/browserStorage';
import { FRESH, onboardToStep } from './support/onboarding';
import { tileCount } from './support/weekGrid';

test('acceptance check 1: a fresh install, born 1990-06-15 with 80 years, shows 35 years, 43.8% and 1,826 weeks', async ({
  app,
  page,
}) => {
  await app.open('/', { records: FRESH });
  await onboardToStep({ app, page }, 4);
  expect(await tileCount(page, 'lived')).toBe(1826);
  expect(await readBrowserStorage(page)).toEqual([]);
  await app.button('Begin').click();
  await expect(page).toHaveURL(/\/today$/);
  await app.text('16,436 days left').click();
  await expect(page).toHaveURL(/\/clock$/);
  for (const figure of ['12,784 days lived', '35 years lived', '16,436 days left', '43.8% of life'])
    await expect(app.text(figure)).toBeVisible();
  expect(await tileCount(page, 'lived')).toBe(1826);
  await expect
    .poll(async () => (await app.stored()).profile)
    .toMatchObject([{ birthDate: '1990-06-15', lifespanYears: 80, reminderTime: null }]);
});

test('acceptance check 12: a birth date 125 years ago is refused', async ({ app, page }) => {
  await app.open('/', { records: FRESH });
  await page.getByLabel('Birth date').fill('1900-06-15');
  await app.button('Continue').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a date within the last 120 years.');
});

test('bad input gets its message, and nothing typed is lost, even on stepping back', async ({
  app,
  page,
}) => {
  const [birth, lifespan] = [page.getByLabel('Birth date'), page.getByLabel('Expected lifespan')];
  async function expectRefusal(field, typed, message) {
    await field.fill(typed);
    await field.press('Enter');
    await expect(page.getByRole('alert')).toHaveText(message);
    await expect(field).toHaveValue(typed);
    await expect(field).toBeFocused();
  }
  await app.open('/clock', { records: FRESH });
  await expectRefusal(birth, '', 'Enter your birth date.');
  await expectRefusal(birth, '1990-02-30', 'Enter a real date as YYYY-MM-DD.');
  await expectRefusal(birth, '2030-01-01', 'Enter a date in the past.');
  await onboardToStep({ app, page }, 2, '1990/6/15');
  await expectRefusal(lifespan, '121', 'Enter a whole number from 40 to 120.');
  await app.button('Back').click();
  await expect(birth).toHaveValue('1990/6/15');
  await app.button('Continue').click();
  await expect(lifespan).toHaveValue('121');
});

test('a chosen lifespan and reminder time are kept', async ({ app, page }) => {
  await app.open('/', { records: FRESH, setup: {} });
  await onboardToStep({ app, page }, 2);
  await page.getByLabel('Expected lifespan').fill('90');
  await app.button('Continue').click();
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await page.getByLabel('Reminder time').fill('');
  await app.button('Continue').click();
  await expect(page.getByRole('alert')).toHaveText('Choose a time.');
  await page.getByLabel('Reminder time').fill('07:15');
  await app.button('Continue').click();
  await app.button('Begin').click();
  await expect
    .poll(async () => (await app.stored()).profile)
    .toMatchObject([{ lifespanYears: 90, reminderTime: '07:15' }]);
});

test('onboarding asks for notifications, and goes on when they are denied', async ({
  app,
  page,
}) => {
  await app.open('/', { records: FRESH, setup: {} });
  await onboardToStep({ app, page }, 3);
  await page.evaluate(() => globalThis.hodieFakes.reminders.state.setState({ answer: 'denied' }));
  await app.button('Continue').click();
  await app.button('Begin').click();
  await expect(page).toHaveURL(/\/today$/);
  expect(
    await page.evaluate(() => globalThis.hodieFakes.reminders.state.getState().permission),
  ).toBe('denied');
  await app.button('Settings').click();
  await expect(app.text('Notifications are off for Hodie')).toBeVisible();
});

test('the first step leads to restoring an export, and back', async ({ app, page }) => {
  await app.open('/', { records: FRESH });
  await app.button('Restore from an export').click();
  await expect(page).toHaveURL(/\/restore$/);
  await app.button('Back').click();
  await expect(app.text('Welcome to Hodie')).toBeVisible();
});
