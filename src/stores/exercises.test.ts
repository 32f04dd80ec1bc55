import { randomUUID } from 'node:crypto';
import { createMemoryStorage } from '../../dev/fakes/storage';
import { answered, CONTROL, exercisesOn } from '../../test/sittings';
import { openTestCore } from '../../test/testCore';
import { ROUTINES } from '../data/routines';
import { addDays } from '../rules/days';
import { routineFor } from '../rules/routines';
import { newSitting } from '../rules/sitting';
import { bodyOf } from '../rules/sittingEntry';

const open = (options) => openTestCore((core) => ({ exercises: exercisesOn(core) }), options);

// Storage in memory needs no timers, so everything has landed by the next one.
const settle = () => new Promise((resolve) => setTimeout(resolve));

async function watching(sitting) {
  const app = await open();
  await app.exercises.sittings.put(sitting);
  app.exercises.watch();
  const nextDayAt = (hour) => {
    app.calendar.setState({ today: addDays(sitting.day, 1), hour });
    return settle();
  };
  return { ...app, nextDayAt };
}

test('a kill after any write while finishing leaves one entry and one log', async () => {
  const { values } = await open();
  const memory = createMemoryStorage(values);
  const kills = [];
  const noting =
    (write) =>
    (...given) =>
      write(...given).then(() => void kills.push(new Map(values)));
  const storage = { ...memory, set: noting(memory.set), remove: noting(memory.remove) };
  const sitting = answered(CONTROL);
  await (await open({ values, services: { storage } })).exercises.finish(sitting);
  await settle();

  expect(kills.length).toBeGreaterThan(3);
  for (const left of kills) {
    const app = await open({ values: left });
    app.exercises.watch();
    await settle();
    expect(await app.stored()).toMatchObject({
      entries: [{ id: sitting.id, type: 'exercise', title: 'The dichotomy of control' }],
      practice: [{ kind: 'exercise', refId: CONTROL.id, entryId: sitting.id }],
    });
    expect(app.exercises.sittings.getState().all()).toEqual([]);
  }
});

test('completing a killed finish keeps what was edited in the journal since', async () => {
  const sitting = answered(CONTROL);
  const first = await open();
  await first.exercises.finish(sitting);
  await settle();
  await first.exercises.sittings.put({ ...sitting, finishedAt: sitting.updatedAt });
  await first.records.entries.update(sitting.id, { body: 'Second thoughts' });

  const app = await open({ values: first.values });
  app.exercises.watch();
  await settle();
  expect((await app.stored()).entries).toMatchObject([{ body: 'Second thoughts' }]);
});

test('with storage full, the answers stay where they are until the entry has landed', async () => {
  const sitting = answered(CONTROL);
  const app = await watching(sitting);
  app.services.storage.state.setState({ full: true });
  expect(await app.exercises.finish(sitting)).toBe('pending');
  await settle();
  const killed = await open({ values: new Map(app.values) });
  expect(bodyOf(killed.exercises.toResume(CONTROL.id))).toContain('Be patient.');

  app.services.storage.state.setState({ full: false });
  app.database.retryWrites();
  await settle();
  expect(await app.stored()).toMatchObject({
    entries: [{ id: sitting.id }],
    practice: [{ id: sitting.logId }],
  });
});

test('answers longer than an entry continue in further entries', async () => {
  const sitting = answered(CONTROL, 'A long thought. '.repeat(3000));
  const app = await open();
  await app.exercises.finish(sitting);
  const { entries, practice } = await app.stored();
  expect(entries.map(({ body }) => body).join('')).toBe(bodyOf(sitting));
  expect(entries[2].title).toBe('The dichotomy of control, part 3');
  expect(practice).toHaveLength(1);
});

test('a routine left overnight becomes an entry of its own day, without a log', async () => {
  const sitting = answered(ROUTINES.morning);
  const app = await watching(sitting);
  await app.nextDayAt(7);
  expect(await app.stored()).toMatchObject({
    entries: [{ day: sitting.day, body: 'What matters today?\nBe patient.' }],
    practice: [],
  });
  expect(app.exercises.toResume('morning')).toBeUndefined();
});

test.each([
  ['a routine without answers leaves nothing', newSitting(ROUTINES.morning, randomUUID), 0],
  ['an exercise waits', answered(CONTROL), 1],
])('overnight, %s', async (_, sitting, waiting) => {
  const app = await watching(sitting);
  await app.nextDayAt(7);
  expect((await app.stored()).entries).toEqual([]);
  expect(app.exercises.sittings.getState().all()).toHaveLength(waiting);
});

test('a review can be resumed just after midnight, and is never filed while on screen', async () => {
  const sitting = answered(ROUTINES.evening);
  const app = await watching(sitting);
  await app.nextDayAt(0);
  expect(routineFor(app.exercises.sittings.getState().all(), app.calendar.getState())).toBe(
    'evening',
  );

  const release = app.exercises.hold(sitting.id);
  await app.nextDayAt(7);
  expect((await app.stored()).entries).toEqual([]);
  release();
  await settle();
  expect((await app.stored()).entries).toMatchObject([{ day: sitting.day }]);
});

test.each([
  [0, 'morning'],
  [14, 'morning'],
  [15, 'evening'],
  [23, 'evening'],
])('at %i:00 Today offers the %s', (hour, routine) => {
  expect(routineFor([], { today: '2025-06-15', hour })).toBe(routine);
});
