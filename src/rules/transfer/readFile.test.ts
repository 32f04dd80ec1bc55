import Papa from 'papaparse';
import { exportOf } from '../../../test/exportOf';
import { RECORDS_V1 } from '../../../test/fixtures/recordsV1';
import { daylioOf, fileOf, unzipped, zipOf } from '../../../test/otherApps';
import { answered, CONTROL } from '../../../test/sittings';
import { inOrder, read } from '../../../test/testTransfer';
import { unpack } from './archive';

const RECORDS = { ...RECORDS_V1, sittings: [answered(CONTROL)] };

let files;

beforeAll(async () => {
  files = await unzipped(await exportOf(RECORDS));
});

const cellsAs = (change) => (rows) => Papa.unparse(rows.map((row) => row.map(change)));
const datesAs = (spelling) => cellsAs((cell) => cell.replace(/^(\d{4})-(\d\d)-(\d\d)$/, spelling));
const line = (row) => Papa.unparse([row]);

const RESAVED = {
  semicolons: (rows) => Papa.unparse(rows, { delimiter: ';' }),
  'tabs and a byte-order mark': (rows) => `\ufeff${Papa.unparse(rows, { delimiter: '\t' })}`,
  'old Mac line ends': (rows) => Papa.unparse(rows, { newline: '\r' }),
  'mixed line ends': (rows) => rows.map((row, at) => line(row) + (at % 2 ? '\n' : '\r\n')).join(''),
  'text in the last column': (rows) =>
    `${Papa.unparse(rows.map((row) => [...row.slice(3), ...row.slice(0, 3)]))}\r\n`,
  'headers as capital words': ([header, ...rows]) =>
    Papa.unparse([header.map((name) => name.replace(/[A-Z]/g, ' $&').toUpperCase()), ...rows]),
  'a title and empty rows': (rows) => `My journal, 2024\n\n${rows.map(line).join('\n,,\n')}\n\n`,
  'a column more': (rows) => Papa.unparse(rows.map((row) => ['mine', ...row])),
  'a space after each comma': (rows) => Papa.unparse(rows, { delimiter: ', ' }),
  'a space before each cell without quotes': (rows) =>
    rows
      .map((row) =>
        row
          .map((cell) => line([cell]).replace(/^(?!")/, ' '))
          .join()
          .trimStart(),
      )
      .join('\n'),
  'TRUE and FALSE': cellsAs((cell) => cell.replace(/^(true|false)$/, (flag) => flag.toUpperCase())),
  'WAHR and FALSCH': cellsAs((cell) => cell.replace(/^true$/, 'WAHR').replace(/^false$/, 'FALSCH')),
  'dates with dots': datesAs('$3.$2.$1'),
  'dates with a time': datesAs('$1/$2/$3 00:00:00'),
  'moments without T and Z': cellsAs((cell) => cell.replace(/^(\d{4}-.{5})T(.+)Z$/, '$1 $2')),
};

test.each(Object.keys(RESAVED))(
  'an export saved again with %s, in a folder, reads the same',
  async (way) => {
    const contents = { '__MACOSX/My export/._journal.csv': new Uint8Array([0, 5, 0xff]) };
    for (const [name, text] of Object.entries(files)) {
      contents[`My export/${name}`] = name.endsWith('.csv')
        ? RESAVED[way](Papa.parse(text, { delimiter: ',' }).data)
        : text;
    }
    const { lists, notes } = await read(zipOf('again.zip', contents));
    expect(inOrder(lists)).toEqual(inOrder(RECORDS));
    expect(notes).toEqual([]);
  },
);

test('a lone journal is known under any name', async () => {
  const { lists, notes } = await read(fileOf('Copy (2).CSV', files['journal.csv']));
  expect(inOrder(lists)).toEqual({ entries: RECORDS_V1.entries });
  expect(notes).toEqual([expect.stringContaining('This is part of an export')]);
});

test('rows typed by hand need only a day and a body, and get the same ids each time', async () => {
  const file = fileOf('journal.csv', "day,body\n2024-01-31,'Tis done\n2024-01-31,'Tis done");
  const { entries } = (await read(file)).lists;
  expect(entries).toMatchObject(
    Array(2).fill({ day: '2024-01-31', body: "'Tis done", type: 'free' }),
  );
  expect(entries[0].id).not.toBe(entries[1].id);
  expect((await read(file)).lists.entries).toEqual(entries);
});

describe('dates', () => {
  const dated = (...dates) => daylioOf(...dates.map((date) => `"${date}",,,08:00,good,,,`));
  const daysIn = async (...given) =>
    (await read(...given)).lists.entries.map(({ day }) => day).reverse();

  test.each([
    '2024/2/1',
    '1.2.2024',
    '01.02.24',
    '1 Feb 2024',
    '1-Feb-24',
    'February 1, 2024',
    '45323',
  ])('%s is 1 February 2024', async (date) =>
    expect(await daysIn(dated(date))).toEqual(['2024-02-01']),
  );

  test('one clear date settles the order for the rest', async () => {
    expect(await daysIn(dated('01/02/2024', '31/01/2024'))).toEqual(['2024-02-01', '2024-01-31']);
    expect(await daysIn(dated('1/2/24', '1/31/24'))).toEqual(['2024-01-02', '2024-01-31']);
    await expect(read(dated('31/01/2024', '01/31/2024'))).rejects.toThrow('row 3: full_date');
  });

  test('without one, the user is asked', async () => {
    const file = dated('03/03/2024', '01/02/2024');
    await expect(read(file)).rejects.toMatchObject({
      message: expect.stringContaining('daylio.csv, row 3: the date "01/02/2024" is ambiguous'),
      readings: { dayFirst: '2024-02-01', monthFirst: '2024-01-02' },
    });
    expect(await daysIn(file, 'monthFirst')).toEqual(['2024-03-03', '2024-01-02']);
  });
});

describe('a refusal names the file, the row and the cause', () => {
  test.each([
    [
      'journal.csv',
      '2024-03-10',
      '2024-02-30',
      'journal.csv, row 3: day "2024-02-30" isn\'t a date',
    ],
    ['journal.csv', ',5,', ',9,', "journal.csv, row 3: mood isn't valid. A mood runs from 1 to 5."],
    ['journal.csv', '"prompt"', 'poem', "row 3: type isn't one of free, prompt, exercise."],
    ['journal.csv', /"$/, '', 'journal.csv, row 4: a quotation mark is out of place'],
    ['journal.csv', 'entry-draft', 'entry-prompt', 'row 4: it has the same id as row 3'],
    ['journal.csv', 'title', 'Body', 'journal.csv, row 1: two columns are named body.'],
    [
      'tasks.csv',
      '"Buy shoes"',
      'Buy, shoes',
      'tasks.csv, row 2: it has 9 cells, but the table has 8',
    ],
    ['checks.csv', 'done', 'ticked', 'checks.csv, row 1: there is no done column.'],
    ['practice.csv', '240', '1.000', 'row 2: seconds "1.000" isn\'t a plain whole number.'],
    ['goals.csv', /[^]+/, '', 'goals.csv is empty.'],
    ['hodie.json', '"formatVersion": 1', '"formatVersion": 2', 'from a newer version of Hodie'],
    ['hodie.json', '"birthDate"', '"born"', 'hodie.json: profile.birthDate is missing.'],
  ])('%s with %s as %s', async (name, part, replacement, message) => {
    const broken = { ...files, [name]: files[name].replace(part, replacement) };
    await expect(read(zipOf('export.zip', broken))).rejects.toThrow(message);
  });

  test.each([
    [fileOf('notes.csv', ''), 'notes.csv is empty'],
    [
      fileOf('bank.csv', 'date,amount\n2024-01-01,5'),
      "bank.csv isn't a file that Hodie recognises",
    ],
    [fileOf('journal.csv', Buffer.from('day,body\n2024-01-01,Café', 'latin1')), '"CSV UTF-8"'],
    [fileOf('export.zip', 'Not found'), 'export.zip is damaged or incomplete'],
  ])('another kind of file (%#)', (file, message) => expect(read(file)).rejects.toThrow(message));

  test('an export that lacks a table', async () => {
    const { 'tasks.csv': _, ...rest } = files;
    await expect(read(zipOf('export.zip', rest))).rejects.toThrow('tasks.csv is missing');
  });
});

test('packing and unpacking give the same text when they pause at every step', async () => {
  const pause = jest.fn(() => new Promise((resolve) => setTimeout(resolve)));
  const body = Array.from({ length: 3000 }, (_, at) => at * 7919)
    .join('é')
    .slice(0, 20_000);
  const entries = ['a', 'b', 'c', 'd'].map((id) => ({ ...RECORDS_V1.entries[0], id, body }));
  const [, journal] = await unpack(await exportOf({ entries }, pause), pause);
  expect(journal.text().split(body)).toHaveLength(5);
  expect(pause.mock.calls.every(([share]) => share >= 0 && share <= 1)).toBe(true);
});
