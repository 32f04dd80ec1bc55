import { exportOf } from '../test/exportOf';
import { answered } from '../test/sittings';
import { expect, test, TODAY } from './support/app';
import { answer, doubleTap, listWorries, sortWorries, untilStored } from './support/practice';
import { chooseFile } from './support/transfer';

const CONTROL = '/exercises/dichotomy-of-control';

test('worries are sorted, one becomes a task, and all end as one entry and one log', async ({
  app,
  page,
}) => {
  await app.open('/practice');
  await app.text('Exercises').click();
  await app.text('The dichotomy of control').click();
  await sortWorries({ app, page });
  await app.button('Not in my control').click();
  await app.button('Move to In my control: The call I owe Sam').click();
  await app.button('Make it a task: The call I owe Sam').click();
  await answer({ app, page }, 'Task', 'Ring Sam', 'Add task');
  await app.button('Next').click();
  await answer({ app, page }, 'about the rest', 'That is their work.', 'Finish');
  await expect(app.text('In your words')).toBeVisible();

  const { entries, practice, tasks } = await app.stored();
  expect(entries).toMatchObject([
    { type: 'exercise', exerciseId: 'dichotomy-of-control', title: 'The dichotomy of control' },
  ]);
  expect(entries[0].body.split('\n')).toEqual([
    'What is worrying you?',
    '',
    'In my control',
    '• The talk on Thursday',
    '• The call I owe Sam (task: Ring Sam)',
    '',
    'Not in my control',
    '• Whether they will like it',
    '',
    'What will you tell yourself about the rest?',
    'That is their work.',
  ]);
  expect(practice).toMatchObject([{ kind: 'exercise', entryId: entries[0].id }]);
  expect(tasks).toMatchObject([{ title: 'Ring Sam', dueDate: TODAY, goalId: null }]);
});

test('answers survive a kill halfway, down to a half-typed item', async ({ app, page }) => {
  await app.open(CONTROL);
  await listWorries({ app, page });
  await page.getByRole('textbox').fill('The rent, which');
  await untilStored(page, 'The rent, which');
  await app.restart('/exercises');
  await app.text('In progress').click();
  await expect(app.text('The call I owe Sam')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveValue('The rent, which');
  await app.button('Next').click();
  await expect(app.text('4 to sort')).toBeVisible();

  await app.button('Discard answers').click();
  await app.button('Discard').click();
  await expect(app.text('The view from above')).toBeVisible();
  await expect(app.text('In progress')).toBeHidden();
  expect((await app.stored()).entries).toEqual([]);
});

test('an exercise needs one answer before it can be finished', async ({ app, page }) => {
  await app.open(CONTROL);
  for (const name of ['Begin', 'Next', 'Next', 'Finish']) await app.button(name).click();
  await expect(app.text('Answer at least one question to finish.')).toBeVisible();
  await answer({ app, page }, 'about the rest', 'Let it be.', 'Finish');
  await expect(app.text('In your words')).toBeVisible();
});

test('an exercise leads to its passage, and a paid one to the paywall', async ({ app, page }) => {
  await app.open(CONTROL);
  await app.text('Read the passage').click();
  await expect(app.text('some are in our control and some are not')).toBeVisible();
  await app.restart('/exercises');
  await expect(page.getByRole('img', { name: 'Locked' })).toHaveCount(9);
  await app.restart('/exercises/four-virtues');
  await expect(app.button('See Hodie Plus')).toBeVisible();
});

test('a double tap sorts one worry', async ({ app, page }) => {
  await app.open(CONTROL);
  await listWorries({ app, page });
  await app.button('Next').click();
  await doubleTap(page, app.button('In my control'));
  await expect(app.text('2 to sort')).toBeVisible();
});

test('restored answers can be finished, even without the pack that their exercise came in', async ({
  app,
  page,
}) => {
  const guide = {
    id: 'from-a-pack',
    title: 'A letter',
    steps: [{ kind: 'text', prompt: 'To whom?' }],
  };
  await app.open('/settings/data');
  await chooseFile(page, exportOf({ sittings: [answered(guide, 'To my younger self')] }));
  await app.button('Import').click();
  await expect(app.text('Imported 1 unfinished exercise.')).toBeVisible();

  await app.restart('/exercises');
  await page.getByRole('button', { name: /^A letter/ }).click();
  await app.button('Finish').click();
  await expect(app.text('In your words')).toBeVisible();
  expect((await app.stored()).entries).toMatchObject([{ body: 'To whom?\nTo my younger self' }]);
});
