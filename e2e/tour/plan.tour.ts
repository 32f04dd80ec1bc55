import { everyDay, goal, habit, marked } from '../../test/planRecords';
import { FULL, tour } from '../support/tour';

const [walk] = FULL.habits;
const [marathon] = FULL.goals;
const RESTED = ['2025-06-05', '2025-06-06'];

const records = {
  habits: [
    { ...walk, reminderTime: '07:30' },
    ...FULL.habits.slice(2, 4),
    habit('Write down three things that were within my control', '2025-06-12'),
    habit('Swim', '2025-05-20', { archived: true, updatedAt: '2025-06-09T08:00:00.000Z' }),
  ],
  checks: [
    ...FULL.checks.filter(({ habitId, date }) => habitId !== walk.id || !RESTED.includes(date)),
    ...marked('swim', everyDay('2025-05-22', '2025-06-07')),
    ...marked(walk.id, RESTED, 'rest'),
  ],
  goals: [...FULL.goals, goal('Sail', { status: 'dropped' })],
  tasks: FULL.tasks,
};

const reach =
  (words) =>
  ({ app }) =>
    app
      .text(words)
      .last()
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));

const tap =
  (words) =>
  ({ app }) =>
    app.text(words, { exact: true }).click();

const habitPath = `/habits/${walk.id}`;
const goalPath = `/goals/${marathon.id}`;

tour([
  { name: 'habits-empty', path: '/habits', shows: 'Start a habit' },
  { name: 'habit-new-invalid', path: '/habits/new', steps: tap('Save'), shows: 'Enter a name.' },
  {
    name: 'habit-limit',
    path: '/habits/new',
    records: { habits: FULL.habits },
    shows: 'free plan',
  },
  { name: 'goals-empty', path: '/goals', shows: 'Set a goal' },
  { name: 'goal-new', path: '/goals/new', shows: 'Why it matters' },
  { name: 'tasks-done-empty', path: '/tasks/done', shows: 'Nothing here yet' },
  ...[
    { name: 'today-plan', path: '/today', steps: reach('Tasks due'), shows: 'Was due' },
    { name: 'habits', path: '/habits', shows: 'Mon, Wed, Fri' },
    { name: 'habit', path: habitPath, shows: 'Longest' },
    { name: 'habit-foot', path: habitPath, steps: reach('Delete habit'), shows: 'Completion' },
    { name: 'habit-delete', path: habitPath, steps: tap('Delete habit'), shows: 'be undone' },
    { name: 'habit-archived', path: '/habits/swim', shows: 'Unarchive' },
    { name: 'habit-edit', path: `${habitPath}/edit`, shows: 'applies from today' },
    { name: 'goals', path: '/goals', shows: '1 of 2 tasks done' },
    { name: 'goal', path: `/goals/${FULL.goals[1].id}`, shows: '50%' },
    { name: 'goal-delete', path: goalPath, steps: tap('Delete goal'), shows: 'its 2 tasks' },
    { name: 'goal-achieved', path: `/goals/${FULL.goals[2].id}`, shows: 'No tasks yet' },
    { name: 'goals-past', path: '/goals/past', shows: 'Dropped' },
    { name: 'task-edit', path: `/tasks/${FULL.tasks.at(-5).id}`, shows: 'Tomorrow' },
    { name: 'tasks-done', path: '/tasks/done', shows: 'Show 20 more' },
  ].map((stop) => ({ ...stop, records })),
]);
