import { goal, task } from '../../test/planRecords';
import { openTestCore } from '../../test/testCore';
import { inZone } from '../../test/zones';
import { createGoals } from './goals';

const records = {
  goals: [goal('Sail')],
  tasks: [
    task('Knots', { goalId: 'sail', doneAt: '2019-03-01T09:00:00.000Z' }),
    task('Charts', { goalId: 'sail' }),
    task('Milk'),
  ],
};

const open = () => openTestCore((core) => ({ goals: createGoals(core) }), { records });

beforeEach(() => jest.useFakeTimers({ now: new Date('2025-03-09T23:00:00Z') }));
afterEach(() => jest.useRealTimers());

test('achieving stamps the moment and the local day, and reopening clears both', async () => {
  const app = await open();
  await inZone('Asia/Tokyo', () => app.goals.setStatus('sail', 'achieved'));
  expect((await app.stored()).goals).toMatchObject([
    { status: 'achieved', achievedAt: '2025-03-09T23:00:00.000Z', achievedDay: '2025-03-10' },
  ]);
  await app.goals.setStatus('sail', 'active');
  expect((await app.stored()).goals).toMatchObject([
    { status: 'active', achievedAt: null, achievedDay: null },
  ]);
});

test.each([
  ['toInbox', { knots: null, charts: null, milk: null }],
  ['deleted', { milk: null }],
])("a deleted goal's tasks are %s, in years that were not loaded too", async (fate, goalIds) => {
  const app = await open();
  await app.goals.remove('sail', fate);
  const { goals, tasks } = await app.stored();
  expect(goals).toEqual([]);
  expect(Object.fromEntries(tasks.map(({ id, goalId }) => [id, goalId]))).toEqual(goalIds);
});

test('a task ticked and unticked at once ends open, and is stored once', async () => {
  const app = await open();
  await Promise.all([true, false].map((done) => app.goals.setTaskDone('milk', done)));
  expect((await app.stored()).tasks.filter(({ id }) => id === 'milk')).toMatchObject([
    { done: false, doneAt: null },
  ]);
  expect([...app.values.values()].filter((text) => text.includes('Milk'))).toHaveLength(1);
});
