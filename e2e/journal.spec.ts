import { newEntry } from '../src/rules/records/entry';
import { expect, test } from './support/app';
import { FULL } from './support/tour';

const on = (day, fields) => newEntry({ id: day, ...fields }, new Date(`${day}T12:00:00`));

const records = {
  entries: [
    on('2025-06-14', { title: 'Café Müller', body: 'Cake.', mood: 5, tags: ['friends'] }),
    on('2025-06-02', { body: 'The cafe was shut.', mood: 2, tags: ['work'] }),
    on('2024-03-09', { type: 'exercise', title: 'The view from above', body: '生死を考える' }),
  ],
};

const cards = (page) => page.getByTestId('entry').filter({ visible: true });

const listed = (page) =>
  expect.poll(() =>
    cards(page)
      .getByRole('img')
      .evaluateAll((dates) => dates.map((date) => date.ariaLabel.replace(/^\D+/, ''))),
  );

test('acceptance check 2: the Journal is empty, with a New button', async ({ app, page }) => {
  await app.open();
  await app.openTab('Journal');
  await expect(app.text('No entries yet')).toBeVisible();
  await app.button('New').click();
  await app.text('Free diary').click();
  await expect(page.getByLabel('Entry text')).toBeFocused();
  await app.button('Close').click();
  await expect(app.text('No entries yet')).toBeVisible();
  expect((await app.stored()).entries).toEqual([]);
});

test('searching 死 finds 生死, and cafe finds Café', async ({ app, page }) => {
  await app.open('/journal', { records });
  await page.getByLabel('Search journal').fill('死');
  await listed(page).toEqual(['9 March 2024']);
  await expect(page.getByTestId('match')).toHaveText(['死']);
  await page.getByLabel('Search journal').fill('cafe');
  await listed(page).toEqual(['14 June 2025', '2 June 2025']);
  await page.getByLabel('Search journal').fill('zebra');
  await app.button('Show all entries').click();
  await listed(page).toEqual(['14 June 2025', '2 June 2025', '9 March 2024']);
});

test('filters combine with the search, and refuse impossible dates', async ({ app, page }) => {
  await app.open('/journal', { records });
  await page.getByLabel('Search journal').fill('cafe');
  await app.button('Filters').click();
  for (const name of ['Low', 'Free diary', 'work'])
    await page.getByRole('checkbox', { name }).click();
  await page.getByLabel('From', { exact: true }).fill('2025-02-30');
  await app.button('Show entries').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a real date as YYYY-MM-DD.');
  await page.getByLabel('From', { exact: true }).fill('2025-06-03');
  await app.button('Show entries').click();
  await expect(app.text('No entries found')).toBeVisible();
  await app.button('Remove filter: From 3 Jun 2025').click();
  await listed(page).toEqual(['2 June 2025']);
});

test('the calendar narrows to a month or a day, and writes for a past day', async ({
  app,
  page,
}) => {
  await app.open('/journal', { records });
  await app.button('Calendar').click();
  await listed(page).toEqual(['14 June 2025', '2 June 2025']);
  await app.button(/ 2 June 2025, 1 entry, Low/).click();
  await listed(page).toEqual(['2 June 2025']);
  await app.button('Previous month').click();
  await app.button(/20 May 2025/).click();
  await app.button('Write for this day').click();
  await app.text('Free diary').click();
  await page.getByLabel('Entry text').fill('Remembered later');
  await app.button('Close').click();
  await listed(page).toEqual(['20 May 2025']);
});

test('scrolling reaches the oldest entry, and reading one keeps the place', async ({
  app,
  page,
}) => {
  const entries = FULL.entries.slice(-100);
  entries[0] = { ...entries[0], title: 'The very first' };
  await app.open('/journal', { records: { entries } });
  await cards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(app.text('The very first')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await app.text('The very first').click();
  await expect(page.getByLabel('Entry text')).toHaveValue(entries[0].body);
  await app.button('Close').click();
  await expect(app.text('The very first')).toBeInViewport();
});

test('an emoji where a preview is cut is never split', async ({ app, page }) => {
  const body = `Home ${'👨‍👩‍👧‍👦'.repeat(40)}`;
  await app.open('/journal', { records: { entries: [on('2025-06-14', { body })] } });
  await expect(app.text('Home')).toHaveText(/^Home (👨‍👩‍👧‍👦)+…$/u);
});

test('a double tap on a mood in the chooser saves one entry', async ({ app, page }) => {
  await app.open('/journal');
  await app.button('New').click();
  await page.getByRole('radio', { name: 'Low' }).dblclick();
  await expect(app.text('Mood saved')).toBeVisible();
  expect((await app.stored()).entries).toMatchObject([{ mood: 2, body: '', day: '2025-06-15' }]);
});

test('ten prompts are free, and the others lead to the paywall, by link too', async ({
  app,
  page,
}) => {
  await app.open('/journal/prompts');
  await expect(page.getByTestId('prompt')).toHaveCount(10);
  await page.getByRole('radio', { name: 'Gratitude' }).click();
  await expect(page.getByRole('img', { name: 'Locked' })).toHaveCount(11);
  await app.text('Who made your day easier').click();
  await expect(page).toHaveURL(/paywall$/);
  await app.restart('/journal/new?promptId=gratitude-2');
  await expect(app.text('This prompt is locked')).toBeVisible();
  await app.restart('/journal/new?promptId=none');
  await expect(app.text("This prompt isn't here")).toBeVisible();
});

test('a subscriber can answer any prompt', async ({ app, page }) => {
  await app.open('/journal/new?promptId=gratitude-2', { setup: { paid: true } });
  await page.getByLabel('Entry text').fill('The bus driver');
  await expect(page.getByTestId('save-status')).toHaveText('Saved');
  expect((await app.stored()).entries).toMatchObject([{ type: 'prompt', promptId: 'gratitude-2' }]);
});

test('a deleted entry is only in Recently deleted, to restore or erase', async ({ app, page }) => {
  async function deleteIt() {
    await app.text('Café Müller').click();
    await app.button('Delete entry').click();
    await app.button('Delete').click();
    await listed(page).toEqual(['2 June 2025', '9 March 2024']);
    await expect(app.text('Moved to Recently deleted')).toBeVisible();
  }
  await app.open('/journal', { records });
  await deleteIt();
  await app.button('Recently deleted').click();
  await expect(app.text('30 days left')).toBeVisible();
  await app.button('Restore').click();
  await app.button('Back').click();
  await deleteIt();

  await app.restart('/journal/2025-06-14');
  await expect(app.text("This entry isn't here")).toBeVisible();
  await page.clock.setSystemTime(new Date('2035-01-01'));
  await app.restart('/journal/deleted');
  await expect(app.text('29 days left')).toBeVisible();
  await app.button('Erase').click();
  await app.button('Erase for good').click();
  await expect(app.text('Nothing here')).toBeVisible();
  await expect.poll(async () => (await app.stored()).entries).toHaveLength(2);
});
