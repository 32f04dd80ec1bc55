import { everyDay, goal, task } from '../test/planRecords';
import { expect, test, TODAY } from './support/app';

const SAILING = {
  goals: [goal('Sail')],
  tasks: [
    task('Knots', { goalId: 'sail', doneAt: '2019-03-01T09:00:00.000Z' }),
    ...['Charts', 'Tides', 'Weather'].map((title) => task(title, { goalId: 'sail' })),
  ],
};

const box = (page, name) => page.getByRole('checkbox', { name, exact: true });
const listed = (page) => () =>
  page.getByRole('checkbox').evaluateAll((boxes) => boxes.map((each) => each.ariaLabel));

test('acceptance check 6: a second task done out of four shows 50%', async ({ app, page }) => {
  const bar = page.getByRole('progressbar', { name: 'Progress' });
  await app.open('/goals/sail', { records: SAILING });
  await expect(bar).toHaveAttribute('aria-valuenow', '25');
  await box(page, 'Tides').click();
  await expect(bar).toHaveAttribute('aria-valuenow', '50');
  await expect(app.text('50%')).toBeVisible();

  await app.button('Back').click();
  await app.openTab('Plan');
  await page.getByRole('radio', { name: 'Goals & Tasks' }).click();
  await expect(page).toHaveURL(/\/goals$/);
  await expect(page.getByTestId('goal-card')).toContainText('2 of 4 tasks done50%');
});

test('a goal is made, given a task, achieved, reopened and dropped', async ({ app, page }) => {
  const stored = async () => (await app.stored()).goals;
  await app.open('/goals');
  await app.button('Add goal').click();
  await page.getByLabel('Title').fill('Sail');
  await page.getByLabel('Why it matters').fill('To see the coast');
  await page.getByLabel('Target date').fill('2025-7-15');
  await app.button('Save').click();
  await expect(page.getByTestId('goal-card')).toHaveText(
    'SailBy 15 Jul · 30 days leftNo tasks yet',
  );

  await page.getByTestId('goal-card').click();
  await expect(app.text('To see the coast')).toBeVisible();
  await app.button('Add task').click();
  await page.getByLabel('Title').fill('Knots');
  await box(page, 'Tomorrow').click();
  await app.button('Save').click();
  await expect(app.text('0 of 1 task done')).toBeVisible();
  await expect(app.text('Due tomorrow')).toBeVisible();

  await app.text('Mark as achieved').click();
  await expect.poll(stored).toMatchObject([{ status: 'achieved', achievedDay: TODAY }]);
  await app.button('Reopen goal').click();
  await app.text('Drop goal').click();
  await expect.poll(stored).toMatchObject([{ status: 'dropped', achievedAt: null }]);
  await app.button('Back').click();
  await expect(page.getByTestId('goal-card')).toHaveCount(0);
  await app.button('Past goals').click();
  await expect(app.button('Sail Dropped')).toBeVisible();
});

for (const [answer, inbox, kept] of [
  ['Move tasks to Inbox', ['Charts', 'Tides', 'Weather'], 4],
  ['Delete tasks too', [], 0],
]) {
  test(`deleting a goal asks about its tasks: ${answer}`, async ({ app, page }) => {
    await app.open('/goals', { records: SAILING });
    await page.getByTestId('goal-card').click();
    await app.button('Delete goal').click();
    await app.button(answer).click();
    await expect(app.button('Set a goal')).toBeVisible();
    await expect.poll(listed(page)).toEqual(inbox);
    expect((await app.stored()).tasks).toHaveLength(kept);
  });
}

test('Today lists open tasks due today, then overdue ones, and a tick can be undone', async ({
  app,
  page,
}) => {
  const tasks = [
    task('Late', { dueDate: '2025-06-14' }),
    task('Later', { dueDate: '2025-06-16' }),
    task('Now', { dueDate: TODAY }),
    task('Over', { dueDate: TODAY, doneAt: `${TODAY}T07:00:00.000Z` }),
    task('Some day'),
  ];
  await app.open('/today', { records: { tasks } });
  await expect.poll(listed(page)).toEqual(['Now', 'Late']);
  for (const checked of [true, false, true]) {
    await box(page, 'Now').click();
    await expect(box(page, 'Now')).toBeChecked({ checked });
  }
  await page.clock.fastForward('24:00:00');
  await expect.poll(listed(page)).toEqual(['Later', 'Late']);

  await box(page, 'Late').click();
  await app.button('All tasks').click();
  await expect.poll(listed(page)).toEqual(['Later', 'Some day']);
  await app.openTab('Today');
  await expect.poll(listed(page)).toEqual(['Later']);
});

test('the Inbox holds a task whose goal is gone, and keeps done ones apart', async ({
  app,
  page,
}) => {
  const done = everyDay('2024-12-01', '2025-01-31').map((day) =>
    task(day, { doneAt: `${day}T09:00:00.000Z` }),
  );
  await app.open('/goals', { records: { tasks: [...done, task('Stray', { goalId: 'gone' })] } });
  await expect.poll(listed(page)).toEqual(['Stray']);

  await app.button('Done tasks').click();
  await expect(page.getByRole('checkbox').first()).toHaveAccessibleName('2025-01-31');
  await app.button('Show 20 more').click();
  await box(page, '2024-12-31').click();
  await expect(box(page, '2024-12-31')).not.toBeChecked();
  await app.button('Back').click();
  await expect.poll(listed(page)).toEqual(['2024-12-31', 'Stray']);
});

test('a task is edited, moved to a goal and deleted', async ({ app, page }) => {
  await app.open('/goals', { records: { goals: SAILING.goals, tasks: [task('Rope')] } });
  await app.button('Rope').click();
  await page.getByLabel('Title').fill('Buy rope');
  await page.getByRole('radio', { name: 'Sail' }).click();
  await app.button('Save').click();
  await expect(app.text('Nothing is waiting')).toBeVisible();

  await page.getByTestId('goal-card').click();
  await app.button('Buy rope').click();
  await page.getByLabel('Title').fill('Never mind');
  await app.button('Delete task').click();
  await app.button('Delete').click();
  await expect(app.text('No tasks yet')).toBeVisible();
  await expect.poll(async () => (await app.stored()).tasks).toEqual([]);
});

for (const [kind, limit, dateLabel] of [
  ['goals', 100, 'Target date'],
  ['tasks', 200, 'Due date'],
]) {
  test(`${kind}: bad input gets a message, and a double tap saves one`, async ({ app, page }) => {
    await app.open(`/${kind}/new`);
    await page.getByLabel(dateLabel).fill('2025-02-30');
    await app.button('Save').click();
    await expect(page.getByRole('alert')).toHaveText([
      'Enter a title.',
      'Enter a real date as YYYY-MM-DD.',
    ]);
    await page.getByLabel(dateLabel).fill('');
    await page.getByLabel('Title').fill('x'.repeat(limit + 1));
    await expect(page.getByRole('alert')).toHaveText(`Use ${limit} characters or fewer.`);
    await page.getByLabel('Title').press('Backspace');
    await app.button('Save').dblclick();
    await expect(page.getByLabel(dateLabel)).toBeHidden();
    expect((await app.stored())[kind]).toMatchObject([{ title: 'x'.repeat(limit) }]);
  });
}

test('a link opens a task done years ago, and says when a record is gone', async ({
  app,
  page,
}) => {
  await app.open('/tasks/knots', { records: SAILING });
  await expect(page.getByLabel('Title')).toHaveValue('Knots');
  for (const [path, what] of [
    ['/tasks/gone', 'task'],
    ['/goals/gone', 'goal'],
    ['/goals/gone/edit', 'goal'],
  ]) {
    await app.restart(path);
    await expect(app.text(`This ${what} isn't here`)).toBeVisible();
  }
  await app.restart('/tasks/new?goalId=gone');
  await expect(page.getByRole('radio', { name: 'Inbox' })).toBeChecked();
});
