import fc from 'fast-check';
import { fromStoredValues } from '../../test/storedData';
import { openTestCore } from '../../test/testCore';
import { newEntry } from '../rules/records/entry';
import { createEntryDraft } from './entryDraft';

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const inOrder = (entries) => [...entries].sort((a, b) => a.createdAt.localeCompare(b.createdAt));

async function edit(storedFields) {
  const entry = newEntry({ id: 'entry', ...storedFields });
  const app = await openTestCore(() => ({}), { records: { entries: storedFields ? [entry] : [] } });
  const draft = createEntryDraft(app, entry);
  return {
    ...app,
    draft,
    close: draft.watch(),
    status: () => draft.getState().status,
    setFull: (full) => app.services.storage.state.setState({ full }),
    bodies: async () => inOrder((await app.stored()).entries).map(({ body }) => body),
    entryKeys: () => [...app.values.keys()].filter((key) => key.includes('entries')),
  };
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2025, 5, 15, 9) }));
afterEach(() => jest.useRealTimers());

test('text is saved within half a second of a pause, and within 2 s of steady typing', async () => {
  const { draft, bodies, status } = await edit();
  for (let keys = 1; keys <= 60; keys++) {
    draft.change({ body: 'x'.repeat(keys) });
    expect(status()).toBe('saving');
    await pass(100);
    expect((await bodies()).join('').length).toBeGreaterThan(keys - 20);
  }
  await pass(400);
  expect([await bodies(), status()]).toEqual([['x'.repeat(60)], 'saved']);
});

test('leaving the app saves at once, and closing files the entry under its new day', async () => {
  const app = await edit({ body: 'First' });
  app.draft.change({ body: 'Second' });
  app.leaveApp();
  await pass(0);
  expect(await app.bodies()).toEqual(['Second']);
  app.draft.change({ day: '2024-02-29' });
  app.close();
  await pass(0);
  expect(app.entryKeys()).toEqual(['hodie/entries/2024-02/0']);
});

test.each([
  ['untouched', [], 0],
  ['only backdated', [{ day: '2025-01-01' }], 0],
  ['written and emptied', [{ body: 'Oh' }, { body: ' ' }], 0],
  ['only a mood', [{ mood: 3 }], 1],
])('a new entry that is %s', async (_, changes, count) => {
  const app = await edit();
  for (const fields of changes) {
    app.draft.change(fields);
    await pass(500);
  }
  app.close();
  await pass(0);
  expect(app.entryKeys()).toHaveLength(count);
});

test('an old entry that is emptied waits in Recently deleted, unless writing goes on', async () => {
  const { draft, stored } = await edit({ body: 'Precious' });
  draft.change({ body: '' });
  await pass(500);
  expect((await stored()).entries).toMatchObject([
    { body: 'Precious', deletedAt: expect.any(String) },
  ]);
  draft.change({ body: 'Rewritten' });
  await pass(500);
  expect((await stored()).entries).toMatchObject([{ body: 'Rewritten', deletedAt: null }]);
});

test('with storage full it says so, even as typing goes on, and recovers by itself', async () => {
  const { draft, setFull, status, bodies } = await edit();
  setFull(true);
  draft.change({ body: 'One' });
  await pass(500);
  draft.change({ body: 'One, two' });
  expect(status()).toBe('notSaved');
  await pass(10_000);
  expect([status(), await bodies()]).toEqual(['notSaved', []]);
  setFull(false);
  await pass(3000);
  expect([status(), await bodies()]).toEqual(['saved', ['One, two']]);
});

test('an overlong entry that waits for room does not overwrite a later edit', async () => {
  const app = await edit({ body: 'Short' });
  app.setFull(true);
  app.draft.change({ body: 'x'.repeat(20_005) });
  app.close();
  await pass(500);
  void app.records.entries.update('entry', { body: 'Short, and more' });
  await pass(500);
  app.setFull(false);
  await pass(3000);
  expect((await app.bodies()).sort()).toEqual(['Short, and more', 'xxxxx', 'x'.repeat(20_000)]);
});

test('however text moves across the limit, a kill after any write loses none of it', async () => {
  const edits = fc.array(fc.tuple(fc.nat(500), fc.nat(250), fc.nat(300)), { maxLength: 5 });
  const run = async (splices) => {
    let count = 0;
    const newWords = (length) => Array.from({ length }, () => `${count++}`.padEnd(99, '.') + ' ');
    const words = newWords(190);
    const app = await edit({ title: 'Long', body: words.join('') });
    const moments = [];
    for (const method of ['set', 'delete']) {
      app.values[method] = (...args) => {
        Map.prototype[method].apply(app.values, args);
        moments.push([...app.values]);
      };
    }
    for (const [at, removed, added] of splices) {
      words.splice(at, removed);
      const savedBefore = [...words];
      words.splice(at, 0, ...newWords(added));
      app.draft.change({ body: words.join('') });
      await pass(500);
      expect((await app.bodies()).join('')).toBe(words.join(''));
      for (const moment of moments.splice(0)) {
        const { entries } = await fromStoredValues(moment);
        const found = new Set(entries.flatMap(({ body }) => body.match(/\S+ /g)));
        expect(savedBefore.filter((word) => !found.has(word))).toEqual([]);
      }
    }
  };
  await fc.assert(fc.asyncProperty(edits, run), { seed: 2, numRuns: 40 });
}, 60_000);
