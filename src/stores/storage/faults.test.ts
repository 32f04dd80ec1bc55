import fc from 'fast-check';
import { createMemoryStorage } from '../../../dev/fakes/storage';
import { fromStoredValues } from '../../../test/storedData';
import { newEntry } from '../../rules/records/entry';
import { createRecords } from '../records';
import { openDatabase } from './database';

const IDS = ['a', 'b', 'c', 'd'];
const DAYS = ['2019-03-02', '2025-05-20', '2025-06-15'];
const GONE = 'gone';
// Stored as six characters each, so that two such entries fill a chunk.
const BULK = '\u0001'.repeat(19_900);

const id = fc.constantFrom(...IDS);
const step = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      act: fc.constantFrom('put', 'saveDraft'),
      id,
      day: fc.constantFrom(...DAYS),
      bulky: fc.boolean(),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({ act: fc.constantFrom('foldDraft', 'foldDraft', 'remove'), id }),
  },
  {
    weight: 10,
    arbitrary: fc.record({
      act: fc.constantFrom('land', 'land', 'land', 'fail'),
      which: fc.nat(5),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      act: fc.constantFrom('die', 'retry', 'loadHistory'),
      which: fc.nat(63),
    }),
  },
);

const turn = () => new Promise(jest.requireActual('node:timers').setImmediate);
const versionOf = (record) => (record ? record.body.split(' ')[0] : GONE);

/** The app on a disk whose writes wait until the test lets each land or fail, in any order. */
async function start(values) {
  const memory = createMemoryStorage(values);
  const inFlight = [];
  const held =
    (call) =>
    (...args) =>
      new Promise((resolve, reject) => {
        const apply = () => memory[call](...args);
        inFlight.push({
          apply,
          land: () => resolve(apply()),
          fail: () => reject(new Error('full')),
        });
      });
  const database = await openDatabase({ ...memory, set: held('set'), remove: held('remove') });
  const { entries } = createRecords(database);
  await database.loadForStart('2025-06-15');
  return { database, entries, inFlight };
}

async function live(steps) {
  const values = new Map([['hodie/format', '1']]);
  // For each entry, what a restart may find: the last version shown as saved, and any later one.
  const allowed = Object.fromEntries(IDS.map((each) => [each, [{ version: GONE }]]));
  let app = await start(values);

  function expectFrom(key, version, outcome) {
    const state = { version };
    allowed[key].push(state);
    outcome.then(
      (result) => result === 'saved' && allowed[key].splice(0, allowed[key].indexOf(state)),
    );
  }

  async function checkStorage() {
    const { entries } = await fromStoredValues(values);
    for (const key of IDS) {
      const version = versionOf(entries.find((each) => each.id === key));
      expect(allowed[key].map((state) => state.version)).toContain(version);
      allowed[key] = [{ version }];
    }
  }

  for (const [number, { act, id: key, day, bulky, which }] of steps.entries()) {
    // As in the app, a record is opened before it is changed.
    if (key) expect(versionOf(await app.entries.find(key))).toBe(allowed[key].at(-1).version);

    if (act === 'put' || act === 'saveDraft') {
      const record = newEntry({ id: key, day, body: `v${number} ${bulky ? BULK : ''}` });
      expectFrom(key, `v${number}`, app.entries[act](record));
    }
    if (act === 'remove') expectFrom(key, GONE, app.entries.remove([key]));
    if (act === 'foldDraft') void app.entries.foldDraft(key);
    if (act === 'land' || act === 'fail')
      app.inFlight.splice(which % app.inFlight.length, 1)[0]?.[act]();
    if (act === 'retry') app.database.retryWrites();
    if (act === 'loadHistory') void app.database.loadHistory();
    if (act === 'die') {
      app.inFlight.forEach((write, at) => (which >> at) & 1 && write.apply());
      await checkStorage();
      jest.setSystemTime(Date.now() + (which % 3) - 1);
      app = await start(values);
    }
    await turn();
  }

  void app.database.loadHistory();
  for (const key of IDS) void app.entries.foldDraft(key);
  app.database.retryWrites();
  do {
    app.inFlight.shift()?.land();
    await turn();
  } while (app.inFlight.length > 0);
  for (const key of IDS) allowed[key] = allowed[key].slice(-1);
  await checkStorage();

  values.delete('hodie/format');
  const storedIds = [...values.values()].flatMap((text) => JSON.parse(text).map((each) => each.id));
  expect(storedIds).toEqual([...new Set(storedIds)]);
}

beforeEach(() =>
  jest.useFakeTimers({ now: new Date(2025, 5, 15), doNotFake: ['setImmediate', 'nextTick'] }),
);
afterEach(() => jest.useRealTimers());

test('with writes failing or the app dying at any point, nothing saved is lost or doubled', () =>
  fc.assert(fc.asyncProperty(fc.array(step, { minLength: 1, maxLength: 60, size: 'max' }), live), {
    seed: 20250615,
    numRuns: 400,
  }));
