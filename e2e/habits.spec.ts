import { everyDay, habit, marked } from '../test/planRecords';
import { expect, test, TODAY } from './support/app';

const FIVE = [...'ABCDE'].map((name) => habit(name, '2025-06-01'));

const walked = (days, fields) => ({
  habits: [habit('Walk', days[0], fields)],
  checks: marked('walk', days),
});

const TWO_DAYS = walked(['2025-06-13', '2025-06-14']);

const row = (page) => page.getByRole('checkbox', { name: 'Walk' });
const figure = (page, name) => page.getByRole('group', { name, exact: true });
const day = (page, date) => page.getByRole('button', { name: ` ${date} 2025` });

test('acceptance check 2: an empty Today asks for the first habit', async ({ app, page }) => {
  await app.open();
  await app.text('Add your first habit').click();
  await page.getByLabel('Name').fill('Walk');
  await app.button('Save').click();
  await expect(row(page)).not.toBeChecked();
  await expect(app.text('Add your first habit')).toBeHidden();
});

test('acceptance check 3: a streak of 2 becomes 3 when today is checked', async ({ app, page }) => {
  await app.open('/today', { records: TWO_DAYS });
  await expect(row(page)).toContainText('2-day streak');
  await row(page).click();
  await expect(row(page)).toContainText('3-day streak');
  await expect.poll(async () => (await app.stored()).checks).toHaveLength(3);

  await app.restart('/habits');
  await expect(row(page)).toBeChecked();
  await row(page).click();
  await app.openTab('Today');
  await expect(row(page)).toContainText('2-day streak');
});

test('acceptance check 4: a sixth habit opens the paywall, and none is made', async ({
  app,
  page,
}) => {
  await app.open('/habits', { records: { habits: FIVE } });
  await app.button('Add habit').click();
  await expect(page).toHaveURL(/\/paywall$/);

  await app.restart('/habits/new');
  await expect(app.button('See Hodie Plus')).toBeVisible();
  await expect(page.getByLabel('Name')).toBeHidden();
  expect((await app.stored()).habits).toHaveLength(5);
});

test('leaving at 23:58 and returning at 00:02 finds habits unchecked and streaks whole', async ({
  app,
  page,
}) => {
  await app.open('/today', {
    records: walked(everyDay('2025-06-13', TODAY)),
    now: `${TODAY}T23:58:00Z`,
  });
  await expect(row(page)).toBeChecked();
  await app.setInFront(false);
  await page.clock.setSystemTime('2025-06-16T00:02:00Z');
  await app.setInFront(true);
  await expect(row(page)).not.toBeChecked();
  await expect(row(page)).toContainText('3-day streak');
});

test.describe('in Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('the heat strip includes 26 March on the night after the clocks change', async ({
    app,
    page,
  }) => {
    await app.open('/habits', {
      records: walked(['2023-03-24', '2023-03-26']),
      now: '2023-03-27T00:30:00+02:00',
    });
    const columns = async (state) =>
      [...(await page.getByTestId(`heat-${state}`).getAttribute('d')).matchAll(/M([\d.]+)/g)].map(
        ([, x]) => Math.floor(x / 10),
      );
    expect(await columns('done')).toEqual([26, 28]);
    expect(await columns('missed')).toEqual([27]);
    expect(await columns('open')).toEqual([29]);
  });
});

test('six Mon/Wed/Fri checks keep their streak after a change to daily', async ({ app, page }) => {
  const days = ['02', '04', '06', '09', '11', '13'].map((date) => `2025-06-${date}`);
  await app.open('/habits/walk', {
    records: walked(days, { days: [1, 3, 5] }),
    now: '2025-06-13T20:00:00Z',
  });
  await app.button('Edit habit').click();
  for (const name of ['Tuesday', 'Thursday', 'Saturday', 'Sunday'])
    await page.getByRole('checkbox', { name }).click();
  await app.button('Save').click();
  await expect(app.text('Every day')).toBeVisible();
  await expect(figure(page, 'Day streak: 6')).toBeVisible();
  await expect(figure(page, 'Last 30 days: 100%')).toBeVisible();
});

test('a rest day between two done days makes a streak of 2', async ({ app, page }) => {
  await app.open('/habits/walk', { records: walked(['2025-06-13', TODAY]) });
  await expect(figure(page, 'Day streak: 1')).toBeVisible();
  await expect(figure(page, 'Last 30 days: 67%')).toBeVisible();
  await page.getByRole('radio', { name: 'Rest' }).click();
  await day(page, '14 June').click();
  await expect(day(page, '14 June')).toHaveAccessibleName(/rest day/);
  await expect(figure(page, 'Day streak: 2')).toBeVisible();
  await expect(figure(page, 'Last 30 days: 100%')).toBeVisible();
});

test('a day before the start can be ticked, and a future one cannot', async ({ app, page }) => {
  await app.open('/habits/walk', { records: TWO_DAYS });
  await day(page, '12 June').click();
  await expect(figure(page, 'Longest: 3')).toBeVisible();
  await day(page, '10 June').click();
  await expect(page.getByRole('img', { name: 'by week. 9 Jun: 80%' })).toBeVisible();
  await page.getByRole('radio', { name: 'Months' }).click();
  await expect(page.getByRole('img', { name: 'by month. Jun: 80%' })).toBeVisible();
  await expect(day(page, '16 June')).toBeDisabled();
});

test('a streak of several years shows no other number while they load', async ({ app, page }) => {
  await page.addInitScript(() => {
    globalThis.shown = new Set();
    new MutationObserver(() => {
      const words = document.querySelector('[data-testid=habit-check]')?.textContent;
      if (words) globalThis.shown.add(words.split('Walk')[1]);
    }).observe(document, { subtree: true, childList: true, characterData: true });
  });
  await app.open('/today', { records: walked(everyDay('2022-06-15', '2025-06-14')) });
  await expect(row(page)).toContainText('1,096-day streak');
  expect(
    await page.evaluate(() => [...globalThis.shown].filter((words) => words !== 'Counting…')),
  ).toEqual(['1,096-day streak']);
});

test('a habit keeps its days, reminder and icon, and a double tap saves it once', async ({
  app,
  page,
}) => {
  await app.open('/habits/new', {
    records: { habits: FIVE },
    setup: { paid: true, permission: 'granted' },
  });
  await page.getByLabel('Name').fill('  Walk ');
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await page.getByRole('switch', { name: 'Reminder' }).click();
  await page.getByLabel('Reminder time').fill('18:15');
  await page.getByRole('radio', { name: 'Bicycle' }).click();
  await app.button('Save').dblclick();
  await expect(page.getByLabel('Name')).toBeHidden();
  expect((await app.stored()).habits.slice(5)).toMatchObject([
    { name: 'Walk', days: [1, 2, 3, 4, 5, 6], reminderTime: '18:15', icon: 'bicycle-outline' },
  ]);

  await app.restart();
  await expect(page.getByTestId('habit-check')).toHaveCount(5);
  await expect(row(page)).toBeHidden();
});

test('bad input gets a message, and nothing typed is lost', async ({ app, page }) => {
  const name = page.getByLabel('Name');
  await app.open('/habits/walk/edit', { records: walked([TODAY], { days: [0] }) });
  await name.fill('   ');
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await app.button('Save').click();
  await expect(page.getByRole('alert')).toHaveText(['Enter a name.', 'Choose at least one day.']);
  await name.fill('x'.repeat(61));
  await expect(app.text('Use 60 characters or fewer.')).toBeVisible();

  await app.button('Close').click();
  await app.button('Keep editing').click();
  await expect(name).toHaveValue('x'.repeat(61));
  expect((await app.stored()).habits).toMatchObject([{ name: 'Walk', days: [0] }]);
});

for (const [locale, first] of [
  ['en-GB', 'Monday'],
  ['en-US', 'Sunday'],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test(`the week begins on ${first}`, async ({ app, page }) => {
      await app.open('/habits/new');
      await expect(page.getByRole('checkbox').first()).toHaveAccessibleName(first);
    });
  });
}

test('an unknown icon falls back to the leaf', async ({ app, page }) => {
  await app.open('/habits', { records: walked([TODAY], { icon: 'constructor' }) });
  await page.getByRole('button', { name: 'Walk' }).click();
  await app.button('Edit habit').click();
  await expect(page.getByRole('radio', { name: 'Leaf' })).toBeChecked();
});

test('unarchiving needs room, which archiving another habit makes', async ({ app, page }) => {
  await app.open('/habits/walk', {
    records: { habits: [...FIVE, habit('Walk', TODAY, { archived: true })] },
  });
  await app.button('Unarchive').click();
  await expect(page).toHaveURL(/\/paywall$/);

  await app.restart('/habits/a');
  await app.text('Archive habit').click();
  await expect(page.getByTestId('habit-check')).toHaveCount(4);
  await app.button('All habits').click();
  await app.button('Walk').click();
  await app.button('Unarchive').click();
  await app.button('Back').click();
  await expect(row(page)).toBeVisible();
});

test('deleting asks first and takes the checks, and its links then say so', async ({ app }) => {
  await app.open('/habits/walk', { records: walked(['2021-01-01', TODAY]) });
  await app.button('Delete habit').click();
  await app.button('Delete').click();
  await expect(app.text('Add your first habit')).toBeVisible();
  expect(await app.stored()).toMatchObject({ habits: [], checks: [] });

  for (const path of ['/habits/walk', '/habits/walk/edit']) {
    await app.restart(path);
    await expect(app.text("This habit isn't here")).toBeVisible();
  }
});

test('a link to an unknown section of the plan opens Habits', async ({ app, page }) => {
  await app.open('/habits?section=none');
  await expect(page.getByRole('radio', { name: 'Habits' })).toBeChecked();
});
