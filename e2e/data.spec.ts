import Papa from 'papaparse';
import { sampleProfile, sampleRecords, TEN_YEARS } from '../dev/sample/sampleRecords';
import { newEntry } from '../src/rules/records/entry';
import { exportOf } from '../test/exportOf';
import { DELETED_ENTRY_V1, RECORDS_V1 } from '../test/fixtures/recordsV1';
import { DAYLIO, daylioOf, LOOP_FILES, unzipped, zipOf } from '../test/otherApps';
import { inOrder } from '../test/testTransfer';
import { expect, test, TODAY } from './support/app';
import { readBrowserStorage } from './support/browserStorage';
import { chooseFile, downloadExport } from './support/transfer';

const DATA = '/settings/data';

const entriesOf = (...bodies) =>
  bodies.map((body, at) =>
    newEntry({ id: `entry-${at}`, body }, new Date(Date.UTC(2025, 0, 1, 12, at))),
  );
const rowsOf = (csv) => Papa.parse(csv, { header: true, delimiter: ',' }).data;

async function confirmImport(app, result) {
  await app.button('Import').click();
  await expect(app.text(result)).toBeVisible();
}

test('acceptance check 8: two entries export as three rows, with every field intact', async ({
  app,
  page,
}) => {
  const bodies = ['A quiet day', 'a,"b"\né日'];
  await app.open(DATA, { records: { entries: entriesOf(...bodies) } });
  const file = await downloadExport(page);
  const files = await unzipped(file);

  expect(file.name).toBe(`hodie-${TODAY}.zip`);
  expect(Object.keys(files).sort().join(' ')).toBe(
    'checks.csv goals.csv habits.csv hodie.json journal.csv practice.csv quotes.csv tasks.csv',
  );
  expect(Papa.parse(files['journal.csv']).data).toHaveLength(3);
  expect(rowsOf(files['journal.csv']).map(({ body }) => body)).toEqual(bodies);
  expect(files['journal.csv']).toContain(',"A quiet day",');
  expect(files['journal.csv']).toContain(',"a,""b""\né日",');
  expect(files['tasks.csv']).toBe('\ufefftitle,dueDate,done,doneAt,goalId,id,createdAt,updatedAt');
});

test('text never becomes a formula, and restore gives back the exact original', async ({
  app,
  page,
}) => {
  const bodies = ['=1+1', '+1', '-1\n-2', '@home', "'=1"];
  await app.open(DATA);
  await chooseFile(page, exportOf({ entries: entriesOf(...bodies) }));
  await confirmImport(app, 'Imported 5 entries.');
  expect((await app.stored()).entries.map(({ body }) => body)).toEqual(bodies);

  const files = await unzipped(await downloadExport(page));
  expect(rowsOf(files['journal.csv']).map(({ body }) => body)).toEqual([
    "'=1+1",
    "'+1",
    "'-1\n-2",
    "'@home",
    "''=1",
  ]);
});

test('export, delete all and restore give the same data, except Recently deleted', async ({
  app,
  page,
}) => {
  const entries = [
    ...RECORDS_V1.entries,
    { ...DELETED_ENTRY_V1, deletedAt: `${TODAY}T08:00:00.000Z` },
  ];
  await app.open(DATA, { records: { ...RECORDS_V1, entries } });
  const file = await downloadExport(page);

  await app.restart('/settings/delete');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await app.button('Delete everything').click();
  await app.button('Restore from an export').click();
  await chooseFile(page, file);
  await confirmImport(app, 'and your profile');

  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  expect(inOrder(await app.stored())).toEqual(inOrder(RECORDS_V1));
});

test('an export straight after start-up holds all of ten years', async ({ app, page }) => {
  await app.open(DATA, { records: sampleRecords({ days: TEN_YEARS, today: TODAY }) });
  const files = await unzipped(await downloadExport(page));
  expect(rowsOf(files['journal.csv'])).toHaveLength(TEN_YEARS);
});

test('an entry edited both here and in the file keeps both texts, and the profile is asked about', async ({
  app,
  page,
}) => {
  const [here] = entriesOf('Edited here');
  const file = await exportOf({
    profile: [sampleProfile({ lifespanYears: 95 })],
    entries: [{ ...here, body: 'Edited there', updatedAt: '2025-02-01T00:00:00.000Z' }],
  });
  await app.open(DATA, { records: { entries: [here] } });
  await chooseFile(page, file);
  await expect(app.text('1 conflict')).toBeVisible();
  await page.getByRole('radio', { name: 'The one in the file' }).click();
  await confirmImport(app, 'Imported 2 entries and your profile.');

  const stored = await app.stored();
  expect(stored.entries.map(({ body }) => body).sort()).toEqual(['Edited here', 'Edited there']);
  expect(stored.profile[0].lifespanYears).toBe(95);

  await chooseFile(page, file);
  await confirmImport(app, 'There was nothing new to import.');
  expect(await app.stored()).toEqual(stored);
});

test("Daylio's unknown moods are asked about", async ({ app, page }) => {
  await app.open(DATA);
  await chooseFile(page, DAYLIO);
  await page.getByRole('group', { name: 'Sleepy' }).getByRole('radio', { name: 'Low' }).click();
  await confirmImport(app, 'Imported 4 entries.');
  expect((await app.stored()).entries.map(({ mood }) => mood)).toEqual([1, null, 2, 5]);
});

test("another app's file leads back into onboarding", async ({ app, page }) => {
  await app.open('/', { records: { profile: [] } });
  await app.button('Restore from an export').click();
  await chooseFile(page, zipOf('loop.zip', LOOP_FILES));
  await confirmImport(app, 'Imported 3 habits and 5 habit checks.');
  await expect(app.text('Welcome to Hodie')).toBeVisible();
  expect((await app.stored()).habits).toHaveLength(3);
});

test('an ambiguous date is asked about', async ({ app, page }) => {
  await app.open(DATA);
  await chooseFile(page, daylioOf('01/02/2024,,,08:00,good,,,'));
  await expect(app.text('daylio.csv, row 2')).toBeVisible();
  await app.text('2 January 2024').click();
  await confirmImport(app, 'Imported 1 entry.');
  expect((await app.stored()).entries[0].day).toBe('2024-01-02');
});

test('a cancelled preview, a broken file and an oversized one store nothing', async ({
  app,
  page,
}) => {
  await app.open('/restore', { records: { profile: [] } });
  await chooseFile(page, DAYLIO);
  await app.button('Cancel').click();

  await chooseFile(page, daylioOf('2024-05-01,,,08:00,good,,,', '2024-05-02,,,soon,good,,,'));
  await expect(app.text('daylio.csv, row 3: time "soon" isn\'t a time')).toBeVisible();

  await chooseFile(page, zipOf('huge.zip', { 'journal.csv': new Uint8Array(200_000_001) }));
  await expect(app.text('huge.zip is too large')).toBeVisible();
  expect(await readBrowserStorage(page)).toEqual([]);
});
