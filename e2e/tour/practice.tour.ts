import { expect, TODAY } from '../support/app';
import { answer, doMorning, listWorries, sortWorries } from '../support/practice';
import { tour, WEEK } from '../support/tour';

const CONTROL = '/exercises/dichotomy-of-control';
const EVENING = `${TODAY}T21:00:00Z`;

const press =
  (...names) =>
  async ({ app }) => {
    for (const name of names) await app.button(name).click();
  };

const inTurn =
  (...steps) =>
  async (tools) => {
    for (const step of steps) await step(tools);
  };

async function breatheIn({ app, page }) {
  await expect(app.text('Settle in')).toBeVisible();
  await app.button('Start').click();
  await page.clock.fastForward(2000);
}

tour([
  { name: 'practice', path: '/practice', records: WEEK, shows: /min on \d days/ },
  { name: 'breathe', path: '/breathe', shows: 'Box breathing' },
  { name: 'breathe-ready', path: '/breathe/box', shows: 'Settle in' },
  { name: 'breathe-session', path: '/breathe/box', steps: breatheIn, shows: /Cycle \d of 4/ },
  {
    name: 'breathe-leaving',
    path: '/breathe/box',
    steps: inTurn(breatheIn, press('Close')),
    shows: 'End this session?',
  },
  {
    name: 'breathe-own-pattern',
    path: '/pattern',
    setup: { paid: true },
    steps: press('Save'),
    shows: 'Enter a name.',
  },
  { name: 'exercises', path: '/exercises', shows: 'The view from above' },
  { name: 'exercise-intro', path: CONTROL, shows: 'Why it helps' },
  { name: 'exercise-list', path: CONTROL, steps: listWorries, shows: 'The call I owe Sam' },
  { name: 'exercise-sort', path: CONTROL, steps: sortWorries, shows: '1 to sort' },
  {
    name: 'exercise-task',
    path: CONTROL,
    steps: inTurn(sortWorries, press('Make it a task: The talk on Thursday')),
    shows: 'Due today',
  },
  {
    name: 'exercise-text',
    path: CONTROL,
    steps: inTurn(sortWorries, press('In my control', 'Next')),
    shows: '3 of 3',
  },
  {
    name: 'exercise-finished',
    path: CONTROL,
    steps: inTurn(sortWorries, press('In my control', 'Next'), (tools) =>
      answer(tools, 'about the rest', 'Their opinion is their work. Mine is to prepare.', 'Finish'),
    ),
    shows: 'In your words',
  },
  { name: 'routine-quote', path: '/routine/morning', shows: 'A thought for today' },
  { name: 'routine-breath', path: '/routine/morning', steps: press('Next'), shows: 'Settle in' },
  {
    name: 'routine-done',
    path: '/routine/morning',
    steps: doMorning,
    shows: 'Evening review from',
  },
  {
    name: 'routine-recall',
    path: '/routine/morning',
    now: EVENING,
    steps: inTurn(doMorning, ({ page }) => page.getByTestId('routine-card').click()),
    shows: 'This morning you wrote',
  },
  { name: 'routine-card', path: '/today', now: EVENING, shows: 'Evening review' },
  {
    name: 'routine-mood',
    path: '/routine/evening',
    now: EVENING,
    steps: press('Next', 'Next', 'Next'),
    shows: 'How did the day feel?',
  },
  {
    name: 'routine-habits',
    path: '/routine/evening',
    now: EVENING,
    records: WEEK,
    steps: press('Next', 'Next', 'Next', 'Next'),
    shows: 'Habits still open',
  },
]);
