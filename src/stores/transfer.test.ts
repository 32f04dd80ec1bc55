import { createMemoryStorage } from '../../dev/fakes/storage';
import { sampleProfile } from '../../dev/sample/sampleRecords';
import { exportOf } from '../../test/exportOf';
import { DAY_ONE_ENTRY, DAYLIO, dayOneOf, LOOP_FILES, unzipped, zipOf } from '../../test/otherApps';
import { inOrder, openDevice, openWipedDevice } from '../../test/testTransfer';
import { newEntry } from '../rules/records/entry';
import { newTask } from '../rules/records/goal';

const onDay = (day) => new Date(`2025-01-0${day}T12:00:00Z`);
const entry = (body, day, more) =>
  newEntry({ id: 'one', day: '2025-01-01', body, ...more }, onDay(day));
const bodies = async (device) => (await device.stored()).entries.map(({ body }) => body).sort();
const NOTHING = { counts: {}, tookProfile: false };

describe('export', () => {
  test('holds a draft and damaged records, but no damaged chunk of the plan', async () => {
    const { values } = await openDevice();
    values.set('hodie/entries/2020-01/0', '[{"id');
    const device = await openDevice({ values });
    device.database.health.setState({ damaged: { 'hodie/entitlement/all/0': '[{"active' } });
    await device.records.entries.saveDraft(entry('Still typing', 1));

    const file = await device.exportAll();
    const files = await unzipped(file);
    expect(files['journal.csv']).toContain('"Still typing"');
    expect(JSON.parse(files['hodie.json']).damaged).toEqual({ 'hodie/entries/2020-01/0': '[{"id' });
    expect((await device.preview(file)).incoming.notes).toEqual([
      "1 damaged part of your stored data can't be restored. hodie.json holds the raw text.",
    ]);
  });
});

describe('restore', () => {
  test('merges by id, and the newer record wins', async () => {
    const task = (id, title, day) => newTask({ id, title }, onDay(day));
    const here = [task('a', 'old here', 1), task('b', 'new here', 3), task('c', 'only here', 1)];
    const there = [
      task('a', 'new there', 2),
      task('b', 'old there', 2),
      task('d', 'only there', 1),
    ];
    const device = await openDevice({ records: { tasks: here } });
    await device.bringIn(exportOf({ tasks: there }));
    expect(inOrder(await device.stored()).tasks).toEqual([there[0], here[1], here[2], there[2]]);
  });

  test.each([
    ['older', 1, 'here', 'in the file'],
    ['as old', 2, 'here', 'in the file'],
    ['newer', 3, 'in the file', 'here'],
  ])('keeps both texts, once, when the file is %s', async (_, day, winner, loser) => {
    const device = await openDevice({ records: { entries: [entry('here', 2)] } });
    const file = await exportOf({ entries: [entry('in the file', day)] });
    await device.bringIn(file);
    const [copy, kept] = inOrder(await device.stored()).entries;
    expect(kept).toMatchObject({ id: 'one', body: winner, tags: [] });
    expect(copy).toMatchObject({ body: loser, tags: ['other version'] });

    expect(await device.bringIn(file)).toEqual(NOTHING);
    await device.records.entries.remove([copy.id]);
    expect(await device.bringIn(file)).toEqual(NOTHING);
  });

  test('copies a text that it overwrites even when an earlier copy of it was erased', async () => {
    const device = await openDevice({ records: { entries: [entry('second', 2)] } });
    await device.bringIn(exportOf({ entries: [entry('first', 1)] }));
    await device.records.entries.remove([inOrder(await device.stored()).entries[0].id]);
    await device.records.entries.adopt([entry('first', 3)]);
    await device.bringIn(exportOf({ entries: [entry('third', 4)] }));
    expect(await bodies(device)).toEqual(['first', 'third']);
  });

  test('leaves an entry that was deleted since in Recently deleted', async () => {
    const deleted = entry('edited', 2, { deletedAt: onDay(2).toISOString() });
    const device = await openDevice({ records: { entries: [deleted] } });
    expect(await device.bringIn(exportOf({ entries: [entry('first', 1)] }))).toEqual(NOTHING);
  });

  test("takes the file's profile only when asked to", async () => {
    const device = await openDevice();
    const file = await exportOf({ profile: [sampleProfile({ lifespanYears: 95 })] });
    const lifespan = async () => (await device.stored()).profile[0].lifespanYears;
    await device.bringIn(file);
    expect(await lifespan()).toBe(80);
    await device.bringIn(file, { takeProfile: true });
    expect(await lifespan()).toBe(95);
    expect((await device.preview(file)).merge.profiles).toBeNull();
  });

  test.each([0, 1, 2, 3])(
    'cut off after %i writes, loses no text and is finished by a second run',
    async (writes) => {
      const { values } = await openDevice({ records: { entries: [entry('here', 1)] } });
      const file = await exportOf({
        entries: [entry('moved', 2, { day: '2024-01-01' }), entry('new', 2, { id: 'two' })],
      });
      const disk = createMemoryStorage(values);
      let left = writes;
      const set = (key, value) =>
        left-- > 0 ? disk.set(key, value) : Promise.reject(new Error('Full'));
      const first = await openDevice({ values, services: { storage: { ...disk, set } } });
      await expect(first.bringIn(file)).rejects.toThrow('import this file again');
      await expect(first.bringIn(file)).rejects.toThrow('import this file again');

      const second = await openDevice({ values: new Map(values) });
      await first.database.erase();
      await second.bringIn(file);
      expect(await bodies(second)).toEqual(['here', 'moved', 'new']);
    },
  );
});

describe('import', () => {
  test('places the moods that were answered, and makes tags of the rest', async () => {
    const device = await openDevice();
    await device.bringIn(DAYLIO, { moods: new Map([['Sleepy', 2]]) });
    const { entries } = await device.stored();
    expect(entries.map(({ mood, tags }) => [mood, ...tags])).toEqual([
      [1],
      [null, 'work', 'Restless'],
      [2],
      [5, 'friends', 'good meal'],
    ]);
  });

  test('again, neither overwrites nor brings back what the user has changed or deleted', async () => {
    const device = await openDevice();
    await device.bringIn(DAYLIO);
    const [edited, binned, erased] = (await device.stored()).entries;
    await device.records.entries.update(edited.id, { body: 'Mine now' });
    await device.records.entries.update(binned.id, { deletedAt: onDay(1).toISOString() });
    await device.records.entries.remove([erased.id]);
    const before = await device.stored();

    const restarted = await openDevice({ values: device.values });
    expect(await restarted.bringIn(DAYLIO)).toEqual(NOTHING);
    expect(await restarted.stored()).toEqual(before);
    expect((await restarted.bringIn(DAYLIO, { bringBackErased: true })).counts).toEqual({
      entries: 1,
    });
  });

  test('remembers what was deleted on the next phone too', async () => {
    const [old, next] = [await openDevice(), await openWipedDevice()];
    await old.bringIn(dayOneOf(DAY_ONE_ENTRY));
    await old.records.entries.remove([(await old.stored()).entries[0].id]);
    await next.bringIn(old.exportAll());
    expect(await next.bringIn(dayOneOf(DAY_ONE_ENTRY))).toEqual(NOTHING);
  });

  test("adds a later Loop file's new days, but not a deleted habit's or a cleared one", async () => {
    const device = await openDevice();
    await device.bringIn(zipOf('loop.zip', LOOP_FILES));
    const [run, reading] = (await device.stored()).habits;
    await device.records.habits.remove([reading.id]);
    await device.records.checks.remove([`${reading.id}/2025-06-14`]);
    await device.records.checks.update(`${run.id}/2025-06-14`, { done: false });

    const path = '001 Run/Checkmarks.csv';
    const later = { ...LOOP_FILES, [path]: `${LOOP_FILES[path]}\n2025-06-15,YES_MANUAL,` };
    expect((await device.bringIn(zipOf('loop.zip', later))).counts).toEqual({ checks: 1 });
  });

  test('refuses a file over the limit unread, and lets go of its copy', async () => {
    const picked = { name: 'big.zip', size: 200_000_001, read: jest.fn(), discard: jest.fn() };
    const { transfer } = await openDevice({ services: { files: { pick: async () => picked } } });
    await expect(transfer.pickFile()).rejects.toThrow('big.zip is too large: the limit is 200 MB');
    expect(picked.read).not.toHaveBeenCalled();
    expect(picked.discard).toHaveBeenCalled();
  });
});
