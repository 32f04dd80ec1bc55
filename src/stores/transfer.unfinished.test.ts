import { exportOf } from '../../test/exportOf';
import { unzipped } from '../../test/otherApps';
import { answered, CONTROL } from '../../test/sittings';
import { openDevice, openWipedDevice } from '../../test/testTransfer';
import { ROUTINES } from '../data/routines';
import { bodyOf, entriesOf } from '../rules/sittingEntry';

const sittingsOn = (device) => device.exercises.sittings.getState().all();

async function deviceWith(sitting, records) {
  const device = await openDevice({ records });
  await device.exercises.sittings.put(sitting);
  return device;
}

test('an unfinished exercise is restored at its step, once', async () => {
  const sitting = { ...answered(CONTROL), at: 3 };
  const file = await (await deviceWith(sitting)).exportAll();
  const device = await openWipedDevice();
  expect((await device.bringIn(file)).counts).toEqual({ sittings: 1 });
  expect((await device.bringIn(file)).counts).toEqual({});

  const restarted = await openDevice({ values: device.values });
  expect(sittingsOn(restarted)).toMatchObject([{ at: 3, steps: sitting.steps }]);
});

test('one that was finished since the export does not come back', async () => {
  const device = await openDevice();
  await device.exercises.finish(answered(CONTROL, 'Be patient, and kind.'));
  const file = exportOf({ sittings: [answered(CONTROL, 'Be patient')] });
  expect((await device.bringIn(file)).counts).toEqual({});
});

test('where the answers here and in the file differ, both are kept', async () => {
  const here = answered(CONTROL, 'Written here');
  const inFile = { ...answered(CONTROL, 'Written there'), id: here.id };
  const device = await deviceWith(here);
  await device.bringIn(exportOf({ sittings: [inFile] }));
  expect(sittingsOn(device).map(bodyOf).sort()).toEqual([here, inFile].map(bodyOf));
});

test('one that is finished on both phones keeps both endings', async () => {
  const sitting = answered(CONTROL);
  const [old, next] = [await deviceWith(sitting), await openWipedDevice()];
  await next.bringIn(old.exportAll());
  await old.exercises.finish(sitting);
  await next.bringIn(old.exportAll());

  const continued = { ...sittingsOn(next)[0], steps: answered(CONTROL, 'Let it go.').steps };
  await next.exercises.finish(continued);
  const { entries } = await next.stored();
  expect(entries.map(({ body }) => body).sort()).toEqual([sitting, continued].map(bodyOf));
});

test.each([
  ['short', 'Listen.'],
  ['longer than an entry', 'word '.repeat(5000)],
])('a routine whose day is over, %s, goes into the journal once', async (_, text) => {
  const sitting = answered(ROUTINES.morning, text, new Date(2024, 2, 10, 8));
  const file = await exportOf({ sittings: [sitting] });
  const device = await openDevice();
  await device.bringIn(file);
  const { entries } = await device.stored();
  expect(entries.map(({ body }) => body).join('')).toBe(bodyOf(sitting));
  expect(entries[0].day).toBe('2024-03-10');

  const later = await openDevice({ records: { entries } });
  expect((await later.bringIn(file)).counts).toEqual({});
});

test('answers that are already an entry are not exported twice', async () => {
  const sitting = answered(CONTROL);
  const device = await deviceWith(sitting, { entries: entriesOf(sitting) });
  const files = await unzipped(await device.exportAll());
  expect(JSON.parse(files['hodie.json']).sittings).toEqual([]);
});

test('a sitting past its last step is refused', async () => {
  const file = exportOf({ sittings: [{ ...answered(CONTROL), at: 99 }] });
  await expect((await openDevice()).bringIn(file)).rejects.toThrow(
    "hodie.json: sittings.0 isn't valid. It is past its last step.",
  );
});
