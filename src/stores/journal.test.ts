import { openTestCore } from '../../test/testCore';
import { newEntry } from '../rules/records/entry';
import { createJournal } from './journal';

const noon = (daysOn) => new Date(2025, 5, 15 + daysOn, 12);
const deleted = newEntry({ id: 'gone', body: 'Gone', deletedAt: noon(0).toISOString() }, noon(-99));
const kept = newEntry({ id: 'kept', body: 'Kept' }, noon(-99));

async function start(values) {
  const app = await openTestCore((core) => ({ journal: createJournal(core) }), {
    records: { entries: [deleted, kept] },
    values,
  });
  app.calendar.watch();
  app.journal.watch();
  await app.database.loadHistory();
  await jest.advanceTimersByTimeAsync(0);
  return {
    ...app,
    daysLeft: () => app.journal.daysLeft(app.records.entries.getState().get('gone')),
    async visitOn(...days) {
      for (const day of days) {
        app.leaveApp();
        jest.setSystemTime(noon(day));
        app.returnToApp();
        await jest.advanceTimersByTimeAsync(0);
      }
    },
  };
}

beforeEach(() => jest.useFakeTimers({ now: noon(0) }));
afterEach(() => jest.useRealTimers());

test('a deleted entry is erased on the 30th further day of use, without a trace', async () => {
  const app = await start();
  await app.visitOn(...Array.from({ length: 29 }, (_, visit) => 3 * (visit + 1)));
  expect((await start(new Map(app.values))).daysLeft()).toBe(1);
  await app.visitOn(100);
  expect((await app.stored()).entries).toEqual([kept]);
  expect(JSON.stringify([...app.values])).not.toMatch(/gone/i);
});

test('a clock set years ahead, however often, counts as one day', async () => {
  const app = await start();
  await app.visitOn(...Array.from({ length: 70 }, (_, visit) => (visit % 2) * 4000));
  expect(app.daysLeft()).toBe(29);
});

test('days that pass with the app in the background do not count', async () => {
  const app = await start();
  app.leaveApp();
  jest.setSystemTime(noon(1));
  await jest.advanceTimersByTimeAsync(60_000);
  expect(app.calendar.getState().today).toBe('2025-06-16');
  expect(app.daysLeft()).toBe(30);
});

test('an entry that is restored and deleted again gets its full time again', async () => {
  const app = await start();
  await app.visitOn(1, 2, 3);
  expect(app.daysLeft()).toBe(27);
  await app.records.entries.update('gone', { deletedAt: null });
  await app.records.entries.update('gone', { deletedAt: noon(3).toISOString() });
  await app.visitOn(3);
  expect(app.daysLeft()).toBe(30);
});
