import fc from 'fast-check';
import { anyRecords } from '../../test/anyRecords';
import { RECORDS_V1 } from '../../test/fixtures/recordsV1';
import { DAY_ONE_ENTRY, DAYLIO, LOOP_FILES, unzipped, zipOf } from '../../test/otherApps';
import { inOrder, openDevice, openWipedDevice } from '../../test/testTransfer';
import { Refusal } from '../rules/errors';
import { MANIFEST } from '../rules/transfer/exportFormat';

const seeded = (numRuns) => ({ seed: 20_250_615, numRuns });

const wholeExport = async () => (await openDevice({ records: RECORDS_V1 })).exportAll();

/** Imports into a wiped device. A failure must be a refusal that leaves storage empty. */
async function attempt(file) {
  const device = await openWipedDevice();
  const refusal = await device.bringIn(file).then(
    () => null,
    (error) => error,
  );
  if (refusal) {
    expect(refusal).toBeInstanceOf(Refusal);
    expect(device.values.size).toBe(0);
  }
  return { refusal, device };
}

test('export, wipe and restore return any data exactly, and restoring again changes nothing', () =>
  fc.assert(
    fc.asyncProperty(anyRecords, async (records) => {
      const before = await openDevice({ records });
      const file = await before.exportAll();
      await before.database.erase();

      const after = await openDevice({ values: before.values });
      await after.bringIn(file);
      const entries = records.entries.filter((entry) => entry.deletedAt === null);
      expect(inOrder(await after.stored())).toEqual(inOrder({ ...records, entries }));
      expect(await after.bringIn(file)).toEqual({ counts: {}, tookProfile: false });
    }),
    seeded(100),
  ));

test('an export that is cut short anywhere is refused, and nothing changes', async () => {
  const { name, bytes } = await wholeExport();
  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), async (length) => {
      const { refusal } = await attempt({ name, bytes: bytes.slice(0, length) });
      expect(refusal.message).toContain(name);
    }),
    seeded(60),
  );
});

test('an export with a changed byte is refused, unless the byte held none of the data', async () => {
  const { name, bytes } = await wholeExport();
  // No checksum covers names. Without its manifest, an export is read as loose tables, and says so.
  const nameAt = Buffer.from(bytes).indexOf(MANIFEST);
  const place = fc
    .noBias(fc.nat(bytes.length - 1))
    .filter((at) => at < nameAt || at >= nameAt + MANIFEST.length);
  let refusals = 0;
  await fc.assert(
    fc.asyncProperty(place, fc.integer({ min: 1, max: 255 }), async (at, bits) => {
      const changed = bytes.map((byte, index) => (index === at ? byte ^ bits : byte));
      const { refusal, device } = await attempt({ name, bytes: changed });
      if (refusal) refusals++;
      else expect(inOrder(await device.stored())).toEqual(inOrder(RECORDS_V1));
    }),
    seeded(300),
  );
  expect(refusals).toBeGreaterThan(150);
});

test('mangled text inside any kind of file is refused or stored whole, and never crashes', async () => {
  const kinds = [
    await unzipped(await wholeExport()),
    LOOP_FILES,
    { 'daylio.csv': Buffer.from(DAYLIO.bytes).toString() },
    { 'Journal.json': JSON.stringify({ entries: [DAY_ONE_ENTRY] }) },
  ];
  const damage = fc.record({
    files: fc.constantFrom(...kinds),
    which: fc.nat(),
    where: fc.noBias(fc.nat()),
    cut: fc.nat(12),
    added: fc.string({ unit: fc.constantFrom(...'",\n9-/:{x\0'), maxLength: 3 }),
  });
  await fc.assert(
    fc.asyncProperty(damage, async ({ files, which, where, cut, added }) => {
      const paths = Object.keys(files);
      const path = paths[which % paths.length];
      const at = where % files[path].length;
      const text = files[path].slice(0, at) + added + files[path].slice(at + cut);
      const { refusal, device } = await attempt(zipOf('mangled.zip', { ...files, [path]: text }));
      if (refusal) expect(refusal.message).toMatch(/\.(csv|json|zip)\b/);
      else expect(device.values.size).toBeGreaterThan(0);
    }),
    seeded(200),
  );
});
