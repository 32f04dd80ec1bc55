import { createMemoryStorage } from '../../../dev/fakes/storage';
import { openTestCore } from '../../../test/testCore';
import { newEntry } from '../../rules/records/entry';
import { CHUNK_LIMIT } from './chunks';
import { NewerFormatError, openDatabase } from './database';

const open = (options) => openTestCore((core) => ({ entries: core.records.entries }), options);
const entry = (id, day, body = id) => newEntry({ id, day, body });
const entryKeys = (values) => [...values.keys()].filter((key) => key.includes('/entries/')).sort();
const storedBodies = async (app) => (await app.stored()).entries.map(({ body }) => body).sort();

beforeEach(() => jest.useFakeTimers({ now: new Date(2025, 5, 15, 9) }));
afterEach(() => jest.useRealTimers());

test('a month is split into chunks within the limit, and reads back whole', async () => {
  const app = await open();
  const long = Array.from({ length: 30 }, (_, n) =>
    entry(`e${n}`, '2025-06-01', 'x'.repeat(20_000)),
  );
  await app.entries.put(...long);
  expect(entryKeys(app.values)).toEqual([0, 1, 2].map((part) => `hodie/entries/2025-06/${part}`));
  expect(Math.max(...[...app.values.values()].map(({ length }) => length))).toBeLessThanOrEqual(
    CHUNK_LIMIT,
  );
  expect((await app.stored()).entries).toEqual(long);
});

test('start-up reads only this month, and a write to an older one first reads its chunk', async () => {
  const app = await open({
    records: { entries: [entry('old', '2019-03-02'), entry('new', '2025-06-02')] },
  });
  expect(
    app.entries
      .getState()
      .all()
      .map(({ id }) => id),
  ).toEqual(['new']);
  await app.entries.put(entry('backdated', '2019-03-09'));
  expect(await storedBodies(app)).toEqual(['backdated', 'new', 'old']);
});

test('a draft leaves its chunk alone, and is folded in at the next start', async () => {
  const first = await open({ records: { entries: [entry('a', '2019-03-02', 'before')] } });
  const chunk = first.values.get('hodie/entries/2019-03/0');
  await first.entries.saveDraft({
    ...(await first.entries.find('a')),
    day: '2020-01-01',
    body: 'after',
  });
  expect(first.values.get('hodie/entries/2019-03/0')).toBe(chunk);

  const second = await open({ values: first.values });
  expect(second.entries.getState().get('a').body).toBe('after');
  await second.database.loadHistory();
  expect(entryKeys(second.values)).toEqual(['hodie/entries/2020-01/0']);
});

test('updatedAt passes its previous value when the clock is set back', async () => {
  const app = await open();
  await app.entries.put(entry('a', '2025-06-01'));
  const before = app.entries.getState().get('a').updatedAt;
  jest.setSystemTime(new Date(2001, 0, 1));
  await app.entries.update('a', { body: 'later' });
  expect(app.entries.getState().get('a').updatedAt > before).toBe(true);
});

test('a failed write is pending, is shown, and is retried', async () => {
  const app = await open();
  app.services.storage.state.setState({ full: true });
  expect(await app.entries.put(entry('a', '2025-06-01'))).toBe('pending');
  expect(app.database.writeStatus.getState().failure).not.toBeNull();

  app.services.storage.state.setState({ full: false });
  await jest.advanceTimersByTimeAsync(3000);
  expect(await storedBodies(app)).toEqual(['a']);
  expect(app.database.writeStatus.getState().failure).toBeNull();
});

test('a failed read is never taken for an empty chunk', async () => {
  const app = await open({ records: { entries: [entry('old', '2019-03-02')] } });
  app.services.storage.state.setState({ readsFail: true });
  await expect(app.entries.put(entry('b', '2019-03-09'))).rejects.toThrow('Disk read error');
  await expect(app.database.loadHistory()).rejects.toThrow('Disk read error');
  expect(app.entries.getState().complete).toBe(false);
  expect(await storedBodies(app)).toEqual(['old']);
});

test.each(['[{"id":"cut', '[{"id":7}]', 'null'])(
  'the damaged chunk %s is set aside untouched',
  async (text) => {
    const key = 'hodie/entries/2025-06/0';
    const app = await open({ values: new Map([[key, text]]) });
    await app.entries.put(entry('a', '2025-06-01'));
    expect(app.database.health.getState().damaged).toEqual({ [key]: text });
    expect(app.values.get(key)).toBe(text);
    expect(await storedBodies(app)).toEqual(['a']);
  },
);

test('an invalid record is refused before it can damage its chunk', async () => {
  const app = await open();
  await expect(
    app.entries.put(entry('a', '2025-06-01'), entry('b', '2025-06-31')),
  ).rejects.toThrow();
  expect(entryKeys(app.values)).toEqual([]);
});

test('a newer format is refused', async () => {
  const storage = createMemoryStorage(new Map([['hodie/format', '2']]));
  await expect(openDatabase(storage)).rejects.toThrow(NewerFormatError);
});

test('erasing leaves no key, with writes in flight, after it, and on full storage', async () => {
  const app = await open({ records: { entries: [entry('old', '2019-03-02')] } });
  void app.entries.saveDraft(entry('typing', '2025-06-01'));
  app.services.storage.state.setState({ full: true });
  await app.database.erase();
  app.services.storage.state.setState({ full: false });
  expect(await app.entries.foldDraft('typing')).toBe('pending');
  await app.database.finish();
  await jest.advanceTimersByTimeAsync(10_000);
  expect([...app.values]).toEqual([]);
});

test('an erase that was cut short is finished at the next start', async () => {
  const values = new Map([
    ['hodie/format', 'erasing'],
    ['hodie/entries/2019-03/0', '[]'],
  ]);
  await openDatabase(createMemoryStorage(values));
  expect([...values]).toEqual([]);
});
