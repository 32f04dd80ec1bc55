import fc from 'fast-check';
import { createMemoryStorage } from '../dev/fakes/storage';
import { sampleProfile } from '../dev/sample/sampleRecords';
import { newEntry } from '../src/rules/records/entry';
import { createEntryDraft } from '../src/stores/entryDraft';
import { createGoals } from '../src/stores/goals';
import { createHabits } from '../src/stores/habits';
import { createPractice } from '../src/stores/practice';
import { ONLY } from '../src/stores/storage/database';
import { createSubscription } from '../src/stores/subscription';
import { fromStoredValues, toStoredValues } from './storedData';
import { openTestCore } from './testCore';

const DAYS = ['2019-03-02', '2024-12-31', '2025-06-14'];

/** What a user would see of the stored records, as facts by name. */
const factsOf = ({ profile, entries, habits, checks, goals, tasks, practice }) =>
  Object.fromEntries([
    ...profile.map((each) => ['lifespan', each.lifespanYears]),
    ...entries.map((each) => [
      `entry ${each.id}`,
      each.deletedAt ? 'deleted' : `${each.day} ${each.body}`,
    ]),
    ...habits.map((each) => [`habit ${each.id}`, each.name]),
    ...checks.map((each) => [`check ${each.habitId} ${each.date}`, each.done]),
    ...goals.map((each) => [`goal ${each.id}`, each.title]),
    ...tasks.map((each) => [`task ${each.id}`, each.done]),
    ...practice.map((each) => [`practice ${each.id}`, each.seconds]),
  ]);

async function edit(app, id, fields, close) {
  const draft = createEntryDraft(app, (await app.records.entries.find(id)) ?? newEntry({ id }));
  const leave = draft.watch();
  draft.change(fields);
  draft.flush();
  if (close) leave();
}

/** Each gives the facts that it should make true, and how the app is asked for that. */
const ACTIONS = {
  write: ({ id, day, text, yes }) => [
    { [`entry ${id}`]: `${day} ${text}` },
    (app) => edit(app, id, { day, body: text, deletedAt: null }, yes),
  ],
  bin: ({ id, text }) => [
    { [`entry ${id}`]: 'deleted' },
    (app) => edit(app, id, { body: text, deletedAt: new Date().toISOString() }, true),
  ],
  erase: ({ id }) => [{ [`entry ${id}`]: undefined }, (app) => app.records.entries.remove([id])],
  nameHabit: ({ id, text }) => [
    { [`habit ${id}`]: text },
    (app) => app.habits.save(id, { name: text, days: [1, 3], icon: 'leaf', reminderTime: null }),
  ],
  tick: ({ id, day, yes }, has) =>
    has(`habit ${id}`) && [
      { [`check ${id} ${day}`]: yes },
      (app) => app.habits.mark(id, day, yes ? 'done' : 'open'),
    ],
  deleteHabit: ({ id }) => [
    Object.fromEntries(
      [`habit ${id}`, ...DAYS.map((day) => `check ${id} ${day}`)].map((name) => [name, undefined]),
    ),
    (app) => app.habits.remove(id),
  ],
  nameGoal: ({ id, text }) => [
    { [`goal ${id}`]: text },
    (app) => app.goals.save(id, { title: text }),
  ],
  deleteGoal: ({ id }) => [{ [`goal ${id}`]: undefined }, (app) => app.goals.remove(id, 'toInbox')],
  task: ({ id, yes }, has) =>
    has(`task ${id}`)
      ? [{ [`task ${id}`]: yes }, (app) => app.goals.setTaskDone(id, yes)]
      : [{ [`task ${id}`]: false }, (app) => app.goals.saveTask(id, { title: id, goalId: id })],
  breathe: ({ text }) => [
    { [`practice ${text}`]: 64 },
    (app) =>
      app.practice.log({ id: text, kind: 'breath', refId: 'box', title: 'Box', seconds: 64 }),
  ],
  setLifespan: ({ yes }) => [
    { lifespan: yes ? 90 : 70 },
    (app) => app.records.profile.update(ONLY, { lifespanYears: yes ? 90 : 70 }),
  ],
};

/** The app on a disk that fills up, or dies with the app, after a given number of writes. */
async function start(values) {
  const memory = createMemoryStorage(values);
  const disk = { fault: 'none', writesLeft: 0 };
  const faulty =
    (call) =>
    (...args) => {
      if (disk.fault === 'none' || disk.writesLeft-- > 0) return memory[call](...args);
      return disk.fault === 'full' ? Promise.reject(new Error('full')) : new Promise(() => {});
    };
  const storage = { ...memory, set: faulty('set'), remove: faulty('remove') };
  const app = await openTestCore(
    (core) => {
      const subscription = createSubscription(core);
      return {
        habits: createHabits(core, subscription),
        goals: createGoals(core),
        practice: createPractice(core, subscription),
      };
    },
    { values, services: { storage } },
  );
  return { ...app, disk };
}

const runToRest = () => new Promise(jest.requireActual('node:timers').setImmediate);

async function live(steps) {
  const values = new Map(await toStoredValues({ profile: [sampleProfile()] }));
  // For each fact: its value when the app last showed all as saved, then each value asked for since.
  let possible = { lifespan: [80] };
  const latest = () =>
    Object.fromEntries(Object.entries(possible).map(([name, all]) => [name, all.at(-1)]));
  const settleOn = (facts) =>
    (possible = Object.fromEntries(Object.entries(facts).map(([name, value]) => [name, [value]])));
  let app = await start(values);

  for (const [number, { action, fault, writesLeft, ...choices }] of steps.entries()) {
    const planned = ACTIONS[action](
      { ...choices, text: `v${number}` },
      (name) => latest()[name] !== undefined,
    );
    if (!planned) continue;
    const [facts, act] = planned;
    for (const [name, value] of Object.entries(facts)) (possible[name] ??= [undefined]).push(value);

    Object.assign(app.disk, { fault, writesLeft });
    const errors = [];
    app.database.retryWrites();
    Promise.all([act(app), app.database.loadHistory()]).catch((error) => errors.push(error));
    await runToRest();
    expect(errors).toEqual([]);

    const stored = factsOf(await fromStoredValues(values));
    if (fault === 'dies') {
      for (const name of Object.keys({ ...possible, ...stored }))
        expect(possible[name] ?? []).toContain(stored[name]);
      settleOn(stored);
      app = await start(values);
    } else if (!app.database.writeStatus.getState().failure) {
      expect(stored).toEqual(latest());
      settleOn(stored);
    } else {
      expect(fault).toBe('full');
    }
  }
}

const step = fc.record({
  action: fc.constantFrom('write', 'write', 'tick', 'task', ...Object.keys(ACTIONS)),
  id: fc.constantFrom('a', 'b', 'c'),
  day: fc.constantFrom(...DAYS),
  yes: fc.boolean(),
  fault: fc.constantFrom('none', 'none', 'full', 'dies'),
  writesLeft: fc.nat(4),
});

beforeEach(() =>
  jest.useFakeTimers({ now: new Date(2025, 5, 15, 9), doNotFake: ['setImmediate', 'nextTick'] }),
);
afterEach(() => jest.useRealTimers());

test('over thousands of actions on storage that fills up or dies, nothing shown as saved is lost or doubled', () =>
  fc.assert(fc.asyncProperty(fc.array(step, { minLength: 50, maxLength: 50 }), live), {
    seed: 615,
    numRuns: 100,
  }));
