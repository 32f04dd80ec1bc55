import { addDays } from '../src/rules/days';
import { DELETED, entryOn, goalAchievedOn, practiceOn, quoteOn } from '../test/pastRecords';
import { expect, test } from './support/app';

const records = {
  entries: [
    entryOn('2025-06-14', { title: 'A quiet day', mood: 4 }),
    entryOn('2025-06-13', { type: 'exercise', title: 'The view from above' }),
    entryOn('2024-06-15', DELETED),
  ],
  practice: [
    practiceOn('2025-06-14'),
    practiceOn('2025-06-13', { kind: 'exercise', entryId: 'entry-2025-06-13' }),
    practiceOn('2023-11-02', { kind: 'moment', title: 'Rain', seconds: 600 }),
  ],
  savedQuotes: [quoteOn('2024-12-31')],
  goals: [goalAchievedOn('2025-05-01')],
};

const ROWS = {
  Journal: /14 Jun 2025.*Good.*A quiet day/,
  Breathing: /14 Jun 2025.*Box breathing.*64 s/,
  Exercises: /13 Jun 2025.*The view from above/,
  Goals: /1 May 2025.*Run ten kilometres/,
  Quotes: /31 Dec 2024.*in our control.*Epictetus/,
  Scenes: /2 Nov 2023.*Rain.*10 min/,
};

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('one timeline holds every kind once, without deleted entries, and filters by type', async ({
  app,
  page,
}) => {
  await app.open('/mementos', { records });
  await expect(page.getByTestId('memento')).toHaveText(Object.values(ROWS));
  await expect(app.text('On this day')).toHaveCount(0);
  for (const [name, row] of Object.entries(ROWS)) {
    await page.getByRole('radio', { name }).click();
    await expect(page.getByTestId('memento')).toHaveText([row]);
  }
});

test('each row opens its record', async ({ app, page }) => {
  await app.open('/mementos', { records });
  for (const [hasText, path] of [
    [ROWS.Journal, 'journal/entry-2025-06-14'],
    [ROWS.Goals, 'goals/goal-2025-05-01'],
    [ROWS.Quotes, 'mementos/quote/quote-2024-12-31'],
    [ROWS.Scenes, 'mementos/practice/practice-2023-11-02'],
  ]) {
    await page.getByTestId('memento').filter({ hasText }).click();
    await expect(page).toHaveURL(new RegExp(`/${path}$`));
    await page.goBack();
  }
});

test('a saved quote can be copied, and opens its passage', async ({ app, page }) => {
  await app.open('/mementos/quote/quote-2024-12-31', { records });
  await app.button('Copy').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('“Some things are in our control.”\n— Epictetus, Handbook 1');
  await app.button('Read the passage').click();
  await expect(page).toHaveURL(/\/handbook\//);
});

for (const [what, hasText, list, left] of [
  ['quote', ROWS.Quotes, 'savedQuotes', 0],
  ['session', ROWS.Breathing, 'practice', 2],
]) {
  test(`a ${what} is removed after asking, and its link then leads nowhere`, async ({
    app,
    page,
  }) => {
    await app.open('/mementos', { records });
    await page.getByTestId('memento').filter({ hasText }).click();
    await app.button(`Remove ${what}`).click();
    const link = new URL(page.url()).pathname;
    await app.button('Remove').click();
    await expect(page.getByTestId('memento')).toHaveText(
      Object.values(ROWS).filter((row) => row !== hasText),
    );
    expect((await app.stored())[list]).toHaveLength(left);
    await app.restart(link);
    await expect(app.text(`This ${what} isn't here`)).toBeVisible();
  });
}

test('an empty filter leads to where one is made, and a quote saved on Today shows at once', async ({
  app,
  page,
}) => {
  await app.open('/mementos');
  await expect(app.text('Your days will gather here')).toBeVisible();
  await app.openTab('Today');
  await app.button('Save quote').click();
  await app.openTab('Mementos');
  await expect(page.getByTestId('memento')).toHaveText([/Quote · 15 Jun 2025/]);
  await page.getByRole('radio', { name: 'Breathing' }).click();
  await app.button('Breathe').click();
  await expect(page).toHaveURL(/\/breathe$/);
  await app.button('Back').click();
  await page.getByRole('radio', { name: 'Goals' }).click();
  await app.button('See your goals').click();
  await expect(page).toHaveURL(/\/goals$/);
});

test('"On this day" brings back 29 February on the 28th, and turns at midnight', async ({
  app,
  page,
}) => {
  const entries = ['2025-02-28', '2024-02-29', '2021-02-28', '2020-03-01'].map((day) =>
    entryOn(day),
  );
  await app.open('/mementos', { records: { entries }, now: '2025-02-28T23:00:00Z' });
  await expect(page.getByRole('button', { name: /1 year ago.*2024-02-29/ })).toBeVisible();
  await app.button('See all').click();
  await expect(app.text(/^Written on/)).toHaveText([/2024-02-29/, /2021-02-28/]);
  await app.button('Back').click();
  await page.clock.fastForward('01:00:00');
  await expect(page.getByRole('button', { name: /5 years ago.*2020-03-01/ })).toBeVisible();
});

test('scrolling reaches the oldest memento, years back', async ({ app, page }) => {
  const entries = Array.from({ length: 60 }, (_, place) =>
    entryOn(addDays('2019-01-01', place * 30)),
  );
  await app.open('/mementos', { records: { entries } });
  await page.getByTestId('memento').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await app.text('Written on 2019-01-01').count()).toBe(1);
  }).toPass({ intervals: [100] });
});

test("a long unbroken name leaves a session's length inside its card", async ({ app, page }) => {
  await app.open('/mementos', {
    records: { practice: [practiceOn('2025-06-15', { title: 'W'.repeat(40) })] },
  });
  const rightEdge = (element) => element.getBoundingClientRect().right;
  expect(await app.text('64 s').evaluate(rightEdge)).toBeLessThan(
    await page.getByTestId('memento').evaluate(rightEdge),
  );
});
