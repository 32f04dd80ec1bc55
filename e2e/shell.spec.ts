import { expect, test } from './support/app';
import { readBrowserStorage } from './support/browserStorage';

test('each tab has its link, and Back from a link leads to Today', async ({ app, page }) => {
  await app.open('/settings');
  await app.button('Back').click();
  await expect(page).toHaveURL(/\/today$/);
  for (const [tab, path] of [
    ['Journal', 'journal'],
    ['Practice', 'practice'],
    ['Plan', 'habits'],
    ['Mementos', 'mementos'],
  ]) {
    await app.openTab(tab);
    await expect(page).toHaveURL(new RegExp(`/${path}$`));
  }
  await app.restart('/goals');
  await expect(page.getByRole('tab', { name: 'Plan' })).toHaveAttribute('aria-selected', 'true');
});

test('the keyboard reaches only the tab that is shown', async ({ app, page }) => {
  await app.open();
  await app.openTab('Practice');
  for (let presses = 0; presses < 20; presses++) {
    await page.keyboard.press('Tab');
    expect(await page.evaluate(() => document.activeElement.ariaLabel)).not.toBe('Save quote');
  }
});

test('a palette and the sound switch are kept, and work by keyboard', async ({ app, page }) => {
  await app.open('/settings');
  await page.getByRole('radio', { name: 'Aegean' }).press('Enter');
  await page.getByRole('switch', { name: 'Sounds' }).press('Space');
  await expect
    .poll(async () => (await app.stored()).profile[0])
    .toMatchObject({ theme: 'aegean', soundsOn: false });
  await app.restart('/settings');
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(231, 238, 240)');
  await expect(page.getByRole('switch', { name: 'Sounds' })).not.toBeChecked();
});

test('when reading storage fails at start-up: an error with Retry, no onboarding, nothing overwritten', async ({
  app,
  page,
}) => {
  await app.open('/today', { setup: { readsFail: true } });
  await expect(app.text("Hodie couldn't read your data")).toBeVisible();
  expect((await readBrowserStorage(page)).map(([key]) => key)).toEqual([
    'hodie/format',
    'hodie/profile/all/0',
  ]);
  await page.evaluate(() => globalThis.hodieFakes.storage.state.setState({ readsFail: false }));
  await app.button('Retry').click();
  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
});

test('data from a newer version is refused, untouched', async ({ app, page }) => {
  const values = [
    ['hodie/entries/2025-06/0', 'a later layout'],
    ['hodie/format', '2'],
  ];
  await app.open('/today', { records: { profile: [] }, values });
  await expect(app.text('Update Hodie to continue')).toBeVisible();
  expect(await readBrowserStorage(page)).toEqual(values);
});

test('a failed write is shown, and lands once there is room', async ({ app, page }) => {
  await app.open('/settings', { setup: {} });
  await page.evaluate(() => globalThis.hodieFakes.storage.state.setState({ full: true }));
  await page.getByRole('radio', { name: 'Olive' }).click();
  await expect(app.text('not saved yet')).toBeVisible();
  await page.evaluate(() => globalThis.hodieFakes.storage.state.setState({ full: false }));
  await expect(app.text('not saved yet')).toBeHidden();
  expect((await app.stored()).profile[0].theme).toBe('olive');
});

test('a second tab says that Hodie is open elsewhere, and can take over', async ({
  app,
  page,
  context,
}) => {
  await app.open('/settings');
  await page.getByRole('radio', { name: 'Olive' }).click();
  const second = await context.newPage();
  await second.goto(page.url());
  await second.getByRole('button', { name: 'Use Hodie here' }).click();
  await expect(second.getByRole('radio', { name: 'Olive' })).toBeChecked();
  await expect(app.text('Hodie is open elsewhere')).toBeVisible();
});

test("the browser's Back leaves no sheet over another tab", async ({ app, page }) => {
  await app.open();
  await app.openTab('Journal');
  await app.button('Filters').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
});
