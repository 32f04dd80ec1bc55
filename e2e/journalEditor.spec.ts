import { newEntry } from '../src/rules/records/entry';
import { expect, test } from './support/app';
import { setTextScale } from './support/tour';

const body = (page) => page.getByLabel('Entry text');
const status = (page) => expect(page.getByTestId('save-status'));
const storedBodies = (app) =>
  expect.poll(async () => (await app.stored()).entries.map((entry) => entry.body).sort());

test('a title, a mood, tags and an earlier date are kept', async ({ app, page }) => {
  await app.open('/journal/new');
  await page.getByLabel('Title').fill('A walk');
  await page.keyboard.press('Enter');
  await page.keyboard.type('By the river');
  await page.getByRole('radio', { name: 'Good' }).click();
  await app.button('Add tags').click();
  await page.getByLabel('New tag').fill('x'.repeat(41));
  await app.button('Done').click();
  await expect(page.getByRole('alert')).toHaveText('Use 40 characters or fewer for a tag.');
  await page.getByLabel('New tag').fill('#health, outdoors');
  await app.button('Done').click();
  await app.button(/change date/).click();
  await page.getByLabel('Date', { exact: true }).fill('2025-06-16');
  await app.button('Set date').click();
  await expect(page.getByRole('alert')).toHaveText('Choose today or an earlier day.');
  await page.getByLabel('Date', { exact: true }).fill('2019-02-03');
  await app.button('Set date').click();
  await status(page).toHaveText('Saved');
  expect((await app.stored()).entries).toMatchObject([
    {
      type: 'free',
      title: 'A walk',
      body: 'By the river',
      mood: 4,
      tags: ['health', 'outdoors'],
      day: '2019-02-03',
    },
  ]);
});

test('a reload in the middle of writing comes back to the same entry', async ({ app, page }) => {
  await app.open('/journal/new');
  await body(page).fill('Half a thought');
  await page.reload();
  await expect(body(page)).toHaveValue('Half a thought');
  await body(page).fill('A whole thought');
  await page.reload();
  await expect(body(page)).toHaveValue('A whole thought');
  await storedBodies(app).toEqual(['A whole thought']);
});

test('Enter adds a tag and leaves the field ready for the next', async ({ app, page }) => {
  await app.open('/journal/new');
  await app.button('Add tags').click();
  await page.getByLabel('New tag').click();
  for (const name of ['work', 'home']) {
    await page.keyboard.type(`${name}\n`);
    await expect(page.getByRole('checkbox', { name })).toBeChecked();
  }
  await app.button('Done').click();
  await app.button('Close').click();
  await app.openTab('Mementos');
  await expect(page.getByTestId('memento')).toContainText('#work #home');
});

test('reading an exercise from years ago changes nothing', async ({ app, page }) => {
  const entry = newEntry(
    { id: 'import/1 é', type: 'exercise', title: 'The last time', body: '<b>Plain</b>\n\n- text' },
    new Date('2016-04-01T12:00:00Z'),
  );
  await app.open(`/journal/${encodeURIComponent(entry.id)}`, { records: { entries: [entry] } });
  await expect(body(page)).toHaveValue(entry.body);
  await expect(page.getByLabel('Title')).toHaveValue(entry.title);
  await app.button('Close').click();
  await expect(body(page)).toBeHidden();
  expect((await app.stored()).entries).toEqual([entry]);
});

test('storage is full: the editor says it has not saved, and keeps the text', async ({
  app,
  page,
}) => {
  const setFull = (full) =>
    page.evaluate((state) => globalThis.hodieFakes.storage.state.setState(state), { full });
  await app.open('/journal/new', { setup: {} });
  await expect(body(page)).toBeVisible();
  await setFull(true);
  await body(page).fill('Worth keeping');
  await status(page).toHaveText('Not saved');
  await expect(body(page)).toHaveValue('Worth keeping');
  await setFull(false);
  await status(page).toHaveText('Saved');
  await storedBodies(app).toEqual(['Worth keeping']);
});

test('at 20,000 characters it says so, and a longer text continues in a new entry', async ({
  app,
  page,
}) => {
  const full = 'word '.repeat(4000);
  await app.open('/journal/new');
  await body(page).fill(full);
  await expect(app.text('This entry is full, at 20,000 characters.')).toBeVisible();
  await body(page).fill(`${full}and the rest`);
  await app.button('Continue in a new entry').click();
  await expect(body(page)).toHaveValue('and the rest');
  await page.keyboard.type(' of it');
  await storedBodies(app).toEqual(['and the rest of it', full]);
  await page.reload();
  await expect(body(page)).toHaveValue('and the rest of it');
});

test('at 200% text on a screen 320 wide, all five moods can be reached', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await setTextScale(page, 2);
  await app.open('/journal/new');
  for (const name of ['Heavy', 'Low', 'Steady', 'Good', 'Bright']) {
    const mood = page.getByRole('radio', { name });
    await mood.click();
    await expect(mood).toBeChecked();
    await expect(mood).toBeInViewport({ ratio: 0.99 });
  }
});

test("writing in two browser tabs loses neither's entry", async ({ app, page, context }) => {
  await app.open('/journal/new');
  const second = await context.newPage();
  await expect(body(page)).toBeVisible();
  await second.goto(page.url());
  for (const [tab, other, text] of [
    [page, second, 'From the first tab'],
    [second, page, 'From the second tab'],
  ]) {
    await body(tab).fill(text);
    await other.getByRole('button', { name: 'Use Hodie here' }).click();
  }
  await expect(body(page)).toHaveValue('From the first tab');
  await storedBodies(app).toEqual(['From the first tab', 'From the second tab']);
});
