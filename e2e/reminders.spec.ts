import { sampleProfile } from '../dev/sample/sampleRecords';
import { habit } from '../test/planRecords';
import { expect, test, TODAY } from './support/app';

const RECORDS = {
  profile: [sampleProfile({ reminderTime: '07:30' })],
  habits: [habit('Walk', '2025-06-01', { reminderTime: '15:00' })],
};

const daily = (page) => page.getByRole('switch', { name: 'Daily reminder' });
const calls = (page) => page.evaluate(() => globalThis.hodieFakes.reminders.calls);
const snapshot = (page) =>
  page.evaluate(() => globalThis.hodieFakes.widgets.state.getState().snapshot);
const pending = (page) =>
  page.evaluate(() =>
    globalThis.hodieFakes.reminders.state
      .getState()
      .pending.map((each) => `${each.days} ${each.time}`),
  );

test('switching the daily reminder on asks for permission, and schedules its time', async ({
  app,
  page,
}) => {
  await app.open('/settings', { setup: {} });
  await daily(page).click();
  await page.getByLabel('Reminder time').fill('06:45');
  await expect.poll(() => pending(page)).toEqual(['daily 06:45']);

  await page.getByLabel('Reminder time').fill('');
  await expect(page.getByRole('alert')).toHaveText('Choose a time.');
  expect((await app.stored()).profile).toMatchObject([{ reminderTime: '06:45' }]);

  await daily(page).click();
  await expect.poll(() => pending(page)).toEqual([]);
});

test('denied notifications disable the switches until the system settings allow them', async ({
  app,
  page,
}) => {
  await app.open('/habits/walk/edit', { records: RECORDS, setup: { permission: 'denied' } });
  await expect(page.getByRole('switch', { name: 'Reminder' })).toBeDisabled();
  await app.restart('/settings');
  await expect(app.text('Notifications are off')).toBeVisible();
  await expect(daily(page)).toBeDisabled();
  await app.button('Open system settings').click();
  expect(await calls(page)).toEqual([['openSettings']]);

  await app.setInFront(false);
  await page.evaluate(() =>
    globalThis.hodieFakes.reminders.state.setState({ permission: 'granted' }),
  );
  await app.setInFront(true);
  await expect(daily(page)).toBeChecked();
  await expect(app.text('Notifications are off')).toBeHidden();
  await expect
    .poll(() => pending(page))
    .toEqual(expect.arrayContaining(['daily 07:30', `${TODAY} 15:00`]));
});

test('a browser says that reminders and widgets need the phone app', async ({ app, page }) => {
  await app.open('/settings', { records: RECORDS });
  await expect(daily(page)).toBeDisabled();
  await expect(app.text('Reminders need the phone app')).toBeVisible();
  await expect(app.button('Open system settings')).toBeHidden();
  await app.restart('/clock');
  await expect(app.text('Widgets need the phone app')).toBeVisible();
});

test('"Done" ticks the habit on Today and in the widget', async ({ app, page }) => {
  await app.open('/today', { records: RECORDS, setup: { permission: 'granted' } });
  await app.button('Dev panel').click();
  await app.button('Press Done on the next').click();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('checkbox', { name: 'Walk' })).toBeChecked();
  await expect
    .poll(async () => (await snapshot(page)).days[0].habits)
    .toEqual([{ name: 'Walk', done: true }]);
});

test('the Clock screen previews the chosen widget', async ({ app, page }) => {
  await app.open('/clock', { records: RECORDS });
  const preview = page.getByRole('img', { name: 'Medium widget' });
  await expect(preview).toHaveAccessibleName(/16,436 days left/);
  await app.text('Habits', { exact: true }).click();
  await expect(preview).toHaveAccessibleName(/Walk: open/);
});

test('deleting all data leaves no reminder and no snapshot', async ({ app, page }) => {
  await app.open('/settings/delete', { records: RECORDS, setup: { permission: 'granted' } });
  await page.getByRole('textbox').fill('DELETE');
  await expect.poll(() => pending(page)).toContain('daily 07:30');
  await app.button('Delete everything').click();
  await expect(app.text('Welcome to Hodie')).toBeVisible();
  await page.clock.fastForward(60_000);
  expect([await pending(page), await snapshot(page)]).toEqual([[], null]);
});
