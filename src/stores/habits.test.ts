import { everyDay, habit, marked } from '../../test/planRecords';
import { openTestCore } from '../../test/testCore';
import { Refusal } from '../rules/errors';
import { currentStreak } from '../rules/streak';
import { createHabits } from './habits';
import { createSubscription } from './subscription';

const FIELDS = { name: 'Swim', days: [1], reminderTime: null, icon: 'water-outline' };
const FIVE = [...'ABCDE'].map((name) => habit(name, '2025-06-01'));

const open = (records) =>
  openTestCore(
    (core) => {
      const subscription = createSubscription(core);
      return { subscription, habits: createHabits(core, subscription) };
    },
    { records },
  );

const walkOf = (app) => app.records.habits.getState().get('walk');
const streakOn = (app, today) =>
  currentStreak({ habit: walkOf(app), today, checks: app.records.checks.getState() });

beforeEach(() => jest.useFakeTimers({ now: new Date(2025, 5, 15, 9) }));
afterEach(() => jest.useRealTimers());

test('a sixth habit is refused, added or unarchived, until there is room or a paid plan', async () => {
  const app = await open({ habits: FIVE });
  await expect(app.habits.save('swim', FIELDS)).rejects.toThrow(Refusal);
  expect((await app.stored()).habits).toHaveLength(5);

  await app.habits.archive('a');
  expect(await app.habits.save('swim', FIELDS)).toBe('saved');
  await expect(app.habits.unarchive('a')).rejects.toThrow(Refusal);

  await app.subscription.purchase('plus-yearly');
  await app.habits.unarchive('a');
  expect((await app.stored()).habits.filter(({ archived }) => !archived)).toHaveLength(6);
});

test('habits beyond the limit can still be edited and ticked', async () => {
  const app = await open({ habits: [...FIVE, habit('Walk', '2025-06-01')] });
  await app.habits.save('walk', FIELDS);
  await app.habits.mark('walk', '2025-06-14', 'done');
  expect(walkOf(app).name).toBe('Swim');
  expect(streakOn(app, '2025-06-15')).toBe(1);
});

test.each([
  ['done', '2025-06-15', 6],
  ['still open', '2025-06-14', 5],
])('a streak survives the archive when that day was %s', async (_, lastDone, streak) => {
  const app = await open({
    habits: [habit('Walk', '2025-06-10')],
    checks: marked('walk', everyDay('2025-06-10', lastDone)),
  });
  await app.habits.archive('walk');
  jest.setSystemTime(new Date(2025, 6, 20, 9));
  await app.habits.unarchive('walk');
  expect(streakOn(app, '2025-07-20')).toBe(streak);
  expect(streakOn(app, '2025-07-21')).toBe(0);
});

test('ticking earlier days moves the start back, and unticking them returns it', async () => {
  const app = await open({ habits: [habit('Walk', '2025-06-10')] });
  await Promise.all(
    ['2024-12-30', '2025-06-05'].map((day) => app.habits.mark('walk', day, 'done')),
  );
  expect(walkOf(app).startDay).toBe('2024-12-30');
  await app.habits.mark('walk', '2024-12-30', 'open');
  expect(walkOf(app).startDay).toBe('2025-06-05');
  await app.habits.mark('walk', '2025-06-05', 'open');
  expect(walkOf(app).startDay).toBe('2025-06-10');
});

test("deleting takes a habit's checks from years that were not loaded, and no other's", async () => {
  const days = ['2019-03-01', '2025-06-14'];
  const app = await open({
    habits: [habit('Walk', days[0]), habit('Read', days[0])],
    checks: [...marked('walk', days), ...marked('read', days)],
  });
  await app.habits.remove('walk');
  await expect(app.habits.mark('walk', '2025-06-15', 'done')).rejects.toThrow(Refusal);
  expect(await app.stored()).toMatchObject({
    habits: [{ id: 'read' }],
    checks: [{ habitId: 'read' }, { habitId: 'read' }],
  });
});
