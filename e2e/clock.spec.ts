import { sampleProfile } from '../dev/sample/sampleRecords';
import { DELETED, entryOn, practiceOn } from '../test/pastRecords';
import { settle } from './support/accessChecks';
import { expect, test } from './support/app';
import { tileCount } from './support/weekGrid';

const born = (birthDate, lifespanYears = 80) => ({
  profile: [sampleProfile({ birthDate, lifespanYears })],
});

test('born 1993-09-14, on 2026-08-12: 32 years and 1,717 cells', async ({ app, page }) => {
  await app.open('/clock', { records: born('1993-09-14'), now: '2026-08-12T09:00:00Z' });
  await expect(app.text('32 years lived')).toBeVisible();
  expect(await tileCount(page, 'lived')).toBe(1717);
});

test('born 2000-02-29 with 81 years, the clock ends on 2081-02-28', async ({ app }) => {
  await app.open('/clock', { records: born('2000-02-29', 81) });
  await expect(app.text('81 years, to 28 February 2081')).toBeVisible();
});

test('past the lifespan there are bonus days, and the grid grows', async ({ app, page }) => {
  await app.open('/today', { records: born('1985-06-03', 40) });
  await app.text('Bonus days: 12').click();
  await expect(app.text('100% of life used')).toBeVisible();
  await expect(app.text('Bonus days: 12')).toBeVisible();
  expect(await tileCount(page, 'lived')).toBe(2088);
});

test('leave at 23:58 and return at 00:02: one day fewer', async ({ app, page }) => {
  await app.open('/today', { now: '2025-06-15T23:58:00Z' });
  await expect(app.text('16,436 days left')).toBeVisible();
  await app.setInFront(false);
  await page.clock.setSystemTime('2025-06-16T00:02:00Z');
  await app.setInFront(true);
  await expect(app.text('16,435 days left')).toBeVisible();
});

test('the birth date and lifespan can be edited, and leaving asks first', async ({ app, page }) => {
  await app.open('/clock');
  await app.button('Edit clock').click();
  await page.getByRole('textbox', { name: 'Birth date' }).fill('1980-06-15');
  await page.getByRole('textbox', { name: 'Expected lifespan' }).fill('39');
  await app.button('Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 40 to 120.');
  await app.button('Close').click();
  await app.button('Keep editing').click();
  await page.getByRole('textbox', { name: 'Expected lifespan' }).fill('90');
  await app.button('Save').click();
  await expect(app.text('50% of life used')).toBeVisible();
  expect((await app.stored()).profile).toMatchObject([
    { birthDate: '1980-06-15', lifespanYears: 90 },
  ]);
});

test('the clock can be hidden from Today, and the widget chosen', async ({ app, page }) => {
  await app.open('/clock');
  await page.getByRole('switch', { name: 'Show on Today' }).click();
  await page.getByRole('radio', { name: 'Quote' }).click();
  await expect
    .poll(async () => (await app.stored()).profile)
    .toMatchObject([{ showClock: false, widgetMode: 'quote' }]);
  await app.button('Back').click();
  await expect(page.getByTestId('daily-quote')).toBeVisible();
  await expect(app.text('days left')).toHaveCount(0);
});

test("weeks with practice are tinted, and a year and then a week lead to that week's mementos", async ({
  app,
  page,
}) => {
  await app.open('/clock', {
    records: {
      entries: [entryOn('2021-12-31'), entryOn('2022-01-07'), entryOn('2023-05-05', DELETED)],
      practice: [practiceOn('2022-01-06'), practiceOn('2024-08-01')],
    },
  });
  await expect.poll(() => tileCount(page, 'practised')).toBe(3);
  await app.button('Revisit a week').click();
  await expect(app.button('Week of 20 Jun 2025')).toBeDisabled();
  await app.button('Age 35 · 2025').click();
  await app.button('Age 31, 2021, with practice').click();
  await app.button('Week of 31 Dec 2021, with practice').click();
  await expect(page.getByTestId('memento')).toHaveText([/6 Jan 2022.*64 s/, /31 Dec 2021/]);
  await app.button('Back').click();
  await app.button('Previous year').click();
  await app.button('Week of 1 Jan 2021').click();
  await expect(app.text('Nothing kept from this week')).toBeVisible();
});

test('a tap on the grid opens the year under the finger', async ({ app, page }) => {
  await app.open('/clock');
  const twenty = app.text('20', { exact: true });
  await expect(twenty).toBeVisible();
  await settle(page);
  const { x, y, height } = await twenty.boundingBox();
  await page.mouse.click(x + 150, y + height);
  await expect(page).toHaveURL(/\/clock\/age\/2[0-4]$/);
});

test('links to a year or a week outside the life lead nowhere', async ({ app }) => {
  await app.open('/clock/age/36');
  await expect(app.text("This year isn't here")).toBeVisible();
  for (const start of ['1980-01-01', 'soon']) {
    await app.restart(`/mementos/week/${start}`);
    await expect(app.text("This week isn't here")).toBeVisible();
  }
});
