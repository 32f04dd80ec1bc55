import { newEntry } from '../src/rules/records/entry';
import { newTask } from '../src/rules/records/goal';
import { newHabit } from '../src/rules/records/habit';
import { unzipped } from '../test/otherApps';
import { expect, test, TODAY } from './support/app';
import { answer, doMorning, doubleTap, untilStored } from './support/practice';
import { downloadExport } from './support/transfer';

const card = (page) => page.getByTestId('routine-card');

async function comeBackAt(time, { app, page }) {
  await app.setInFront(false);
  await page.clock.setSystemTime(time);
  await app.setInFront(true);
}

test('a whole day: morning routine, a habit, a task, evening review, the next morning', async ({
  app,
  page,
}) => {
  const tools = { app, page };
  const box = (name) => page.getByRole('checkbox', { name });
  const made = new Date('2025-06-01T08:00:00Z');
  await app.open('/today', {
    now: `${TODAY}T07:00:00Z`,
    records: {
      habits: ['Walk', 'Stretch'].map((name) => newHabit({ id: name, name }, made)),
      tasks: [newTask({ id: 'task', title: 'Post the letter', dueDate: TODAY }, made)],
    },
  });
  const quote = await page.getByTestId('daily-quote').textContent();

  await card(page).click();
  await expect(app.text('A thought for today')).toBeVisible();
  await expect(app.text(quote)).toBeVisible();
  await app.button('Next').click();
  await expect(app.text('Settle in')).toBeVisible();
  await app.button('Start').click();
  await expect(app.button('Pause')).toBeVisible();
  await page.clock.fastForward(60_000);
  await answer(tools, 'What matters today?', 'Listening to Ada.');
  await answer(tools, 'What may go wrong', 'I may interrupt.', 'Finish');
  await expect(card(page)).toHaveText(/Done.*Morning routine/);

  await comeBackAt(`${TODAY}T12:00:00Z`, tools);
  await box('Walk').click();
  await box('Post the letter').click();

  await comeBackAt(`${TODAY}T21:00:00Z`, tools);
  await expect(card(page)).toContainText('Look back');
  await card(page).click();
  await expect(app.text('Listening to Ada.')).toBeVisible();
  await app.button('Next').click();
  await answer(tools, 'What went badly?', 'I interrupted once.');
  await answer(tools, 'What went well?', 'I noticed.');
  await answer(tools, 'differently', 'Count to two.');
  await page.getByRole('radio', { name: 'Good' }).click();
  await app.button('Next').click();
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await box('Stretch').click();
  await expect(box('Stretch')).toBeChecked();
  await app.button('Finish').click();
  await expect(card(page)).toContainText('Rest well');

  await comeBackAt('2025-06-16T07:00:00Z', tools);
  await expect(card(page)).toHaveText(/Your five minutes.*Morning routine/);
  await expect(page.getByTestId('daily-quote')).not.toHaveText(quote);
  await expect(box('Walk')).not.toBeChecked();
  const stored = await app.stored();
  expect(stored).toMatchObject({
    entries: [
      { exerciseId: 'morning', title: 'Morning routine', day: TODAY },
      { exerciseId: 'evening', title: 'Evening review', day: TODAY, mood: 4 },
    ],
    practice: stored.entries.map(({ id, exerciseId }) => ({ entryId: id, refId: exerciseId })),
    checks: Array(2).fill({ date: TODAY, done: true }),
    tasks: [{ done: true }],
  });
  expect(stored.practice[0].seconds).toBeGreaterThanOrEqual(60);
});

test('an unfinished morning resumes after a kill, is shown back, and is kept overnight', async ({
  app,
  page,
}) => {
  await app.open('/routine/morning');
  await app.button('Next').click();
  await app.button('Skip').click();
  await page.getByRole('textbox').fill('Half a thought');
  await untilStored(page, 'Half a thought');

  await app.restart();
  await expect(card(page)).toContainText('step 3 of 4');
  await card(page).click();
  await expect(page.getByRole('textbox')).toHaveValue('Half a thought');
  await app.button('Close').click();

  await comeBackAt(`${TODAY}T21:00:00Z`, { app, page });
  await app.text('Evening review').click();
  await expect(app.text('Half a thought')).toBeVisible();

  await page.clock.setSystemTime('2025-06-16T07:00:00Z');
  await app.restart();
  await expect(card(page)).toContainText('Your five minutes');
  await expect
    .poll(async () => (await app.stored()).entries)
    .toMatchObject([{ day: TODAY, body: 'What matters today?\nHalf a thought' }]);
});

test('a double tap moves one step, and finishes nothing', async ({ app, page }) => {
  await app.open('/routine/morning');
  await doubleTap(page, app.button('Next'));
  await expect(app.text('Settle in')).toBeVisible();
  await doubleTap(page, app.button('Skip'));
  await page.getByRole('textbox').fill('One thing');
  await doubleTap(page, app.button('Next'));
  await answer({ app, page }, 'What may go wrong', 'Haste', 'Finish');
  await expect
    .poll(async () => (await app.stored()).entries[0]?.body)
    .toMatch(/One thing[^]*Haste/);
});

test('a review that runs past midnight stays with its own day', async ({ app, page }) => {
  const tools = { app, page };
  await app.open('/routine/evening', { now: `${TODAY}T23:50:00Z` });
  await answer(tools, 'What went badly?', 'I stayed up.');
  await page.clock.fastForward('15:00');
  await answer(tools, 'What went well?', 'I still came.');
  for (const name of ['Next', 'Finish']) await app.button(name).click();
  await expect(card(page)).toHaveText(/Your five minutes.*Morning routine/);
  expect(await app.stored()).toMatchObject({
    entries: [{ day: TODAY }],
    practice: [{ day: TODAY }],
  });
});

test('a routine left open and unanswered overnight counts for the new day', async ({
  app,
  page,
}) => {
  await app.open('/routine/morning');
  await expect(app.text('A thought for today')).toBeVisible();
  await comeBackAt('2025-06-16T07:00:00Z', { app, page });
  await doMorning({ app, page });
  await expect(card(page)).toHaveText(/Done.*Morning routine/);
  expect((await app.stored()).entries).toMatchObject([{ day: '2025-06-16' }]);
});

test('a deleted morning is neither shown back nor exported by a review under way', async ({
  app,
  page,
}) => {
  const morning = newEntry({
    id: 'am',
    type: 'exercise',
    exerciseId: 'morning',
    day: TODAY,
    body: 'A secret',
  });
  await app.open('/routine/evening', { records: { entries: [morning] } });
  await expect(app.text('A secret')).toBeVisible();
  await app.button('Next').click();
  await answer({ app, page }, 'What went badly?', 'Half a thought', 'Previous step');
  await untilStored(page, '"at":0');

  await app.restart('/journal/am');
  await app.button('Delete entry').click();
  await app.button('Delete').click();
  await expect.poll(async () => (await app.stored()).entries[0].deletedAt).not.toBeNull();
  await app.restart('/routine/evening');
  await expect(app.text('Your journal has nothing from this morning.')).toBeVisible();

  await app.restart('/settings/data');
  const exported = Object.values(await unzipped(await downloadExport(page))).join();
  expect(exported).toContain('Half a thought');
  expect(exported).not.toContain('A secret');
});
