import {
  DAY_ONE_ENTRY,
  DAYLIO,
  daylioOf,
  dayOneOf,
  fileOf,
  LOOP_FILES,
  zipOf,
} from '../../../../test/otherApps';
import { read } from '../../../../test/testTransfer';
import { inZone } from '../../../../test/zones';

const entriesIn = async (file) => (await read(file)).lists.entries;

describe('Day One', () => {
  test('an entry keeps the day of its own zone, and loses only escapes and media', async () => {
    const { lists, notes } = await inZone('America/Los_Angeles', () =>
      read(dayOneOf(DAY_ONE_ENTRY)),
    );
    expect(lists.entries).toMatchObject([
      {
        day: '2024-03-10',
        createdAt: '2024-03-09T23:00:00.000Z',
        title: 'Kyoto, early',
        body: 'Rain on the roof.\n\nThen tea (green).',
        tags: ['travel'],
      },
    ]);
    expect(notes).toEqual(["Media can't come along: 1 photo."]);
  });

  test("without a known zone or text, the day is the device's, and the preview says so", async () => {
    const { creationDate } = DAY_ONE_ENTRY;
    const file = dayOneOf(
      { uuid: 'A', creationDate },
      { uuid: 'B', creationDate, timeZone: 'Mars/Olympus', text: 'Dust' },
    );
    const { lists, notes } = await inZone('Asia/Kolkata', () => read(file));
    expect(lists.entries.map(({ day }) => day)).toEqual(['2024-03-10', '2024-03-10']);
    expect(notes).toEqual([
      '1 entry without words will have only a date and any tags.',
      "2 entries without a known time zone will be dated by this device's.",
    ]);
  });

  test('an overlong entry is split, and no word is lost', async () => {
    const text = 'A long 👩‍🔬 day. '.repeat(2500).trim();
    const { lists, notes } = await read(dayOneOf({ ...DAY_ONE_ENTRY, photos: [], text }));
    expect(lists.entries.map(({ title }) => title)).toEqual([null, 'Part 2', 'Part 3']);
    expect(lists.entries.map(({ body }) => body).join('')).toBe(text);
    expect(notes).toEqual([
      expect.stringContaining('1 entry of over 20,000 characters will be split'),
    ]);
  });

  test('a broken entry is named', () =>
    expect(read(dayOneOf(DAY_ONE_ENTRY, { uuid: 'B' }))).rejects.toThrow(
      'Journal.json, entry 2: creationDate is missing.',
    ));
});

describe('Daylio', () => {
  test('moods, times, activities and notes come along', async () => {
    const { lists, unknownMoods } = await inZone('UTC', () => read(DAYLIO));
    expect(lists.entries).toMatchObject([
      { createdAt: '2024-05-01T07:09:00.000Z', mood: 1, title: null, body: '', tags: [] },
      { createdAt: '2024-05-02T14:58:00.000Z', mood: null, tags: ['work'] },
      { createdAt: '2024-05-30T00:05:00.000Z', mood: null, day: '2024-05-30' },
      {
        createdAt: '2024-05-30T18:50:00.000Z',
        mood: 5,
        title: 'Supper',
        body: 'Long, slow\nand kind',
      },
    ]);
    expect(unknownMoods.map(({ name }) => name)).toEqual(['Restless', 'Sleepy']);
  });

  test('markup goes, and what only looks like it stays', async () => {
    const [{ body }] = await entriesIn(
      daylioOf(
        '2024-05-01,,,8:00\u202fPM,good,,,a<b and c>d <3 &amp;lt;<ul><li>x</li><li>y</li></ul>',
      ),
    );
    expect(body).toBe('a<b and c>d <3 &lt;\n- x\n- y');
  });

  test('two entries in one minute are both kept, and the first keeps its id in any zone', async () => {
    const [first, second] = ['first', 'second'].map((note) => `2024-05-01,,,20:00,good,,,${note}`);
    const [alone] = await inZone('Asia/Tokyo', () => entriesIn(daylioOf(first)));
    expect(await entriesIn(daylioOf(second, first))).toMatchObject([
      { id: alone.id, body: 'first' },
      { id: `${alone.id}-2`, body: 'second' },
    ]);
  });
});

describe('Loop', () => {
  const marksIn = ({ habits, checks }) =>
    checks.map(
      ({ habitId, date, done }) =>
        `${habits.find(({ id }) => id === habitId).name} ${date} ${done ? 'done' : 'rest'}`,
    );

  test('habits become daily, with targets judged and days not due as rest', async () => {
    const { lists, notes } = await read(zipOf('loop.zip', LOOP_FILES));
    expect(lists.habits).toMatchObject([
      { name: 'Run', startDay: '2025-06-11', days: [0, 1, 2, 3, 4, 5, 6], archived: false },
      { name: 'Читать', startDay: '2025-06-13' },
      { name: 'Coffee', archived: true },
    ]);
    expect(marksIn(lists)).toEqual([
      'Run 2025-06-14 done',
      'Run 2025-06-13 rest',
      'Run 2025-06-12 rest',
      'Читать 2025-06-14 done',
      'Coffee 2025-06-13 done',
    ]);
    expect(notes).toEqual([
      "Loop has frequencies, not weekdays. 1 habit will be daily, with the days that weren't due as rest.",
      '1 habit will stay archived.',
      "4 measured amounts can't come along. A day that met its target counts as done.",
      "Your notes on 1 day can't come along.",
      "The questions and descriptions of 1 habit can't come along.",
    ]);
  });

  test('an older export, zipped again in a folder, has numbers and no headers', async () => {
    const { lists, notes } = await read(
      zipOf('loop.zip', {
        '001 Loop/Habits.csv': `Position,Name,Question,Description,NumRepetitions,Interval,Color\n1,Run,,,1,1,#000\n2,${'Long '.repeat(20)},,,1,1,#000\n3,Absent,,,1,1,#000`,
        '001 Loop/001 Run/Checkmarks.csv':
          '2019-01-04,2\n2019-01-03,1\n2019-01-02,3\n2019-01-01,0\n',
        '001 Loop/002 Long/Checkmarks.csv': '',
        '001 Loop/Checkmarks.csv': 'Date,Run,\n2019-01-04,2,',
      }),
    );
    expect(marksIn(lists)).toEqual([
      'Run 2019-01-04 done',
      'Run 2019-01-03 rest',
      'Run 2019-01-02 rest',
    ]);
    expect(notes).toEqual([
      '1 habit will have the name shortened to 60 characters.',
      '1 habit with no folder in the ZIP will be left out.',
    ]);
  });

  test('the list of habits alone is refused', () =>
    expect(read(fileOf('Habits.csv', LOOP_FILES['Habits.csv']))).rejects.toThrow(
      "Choose Loop's whole ZIP",
    ));
});

test('ids never change, or a second import would double the first', async () => {
  const [{ id: dayOne }] = await entriesIn(dayOneOf(DAY_ONE_ENTRY));
  const [{ id: daylio }] = await entriesIn(DAYLIO);
  const [{ id: loop }] = (await read(zipOf('loop.zip', LOOP_FILES))).lists.habits;
  expect([dayOne, daylio, loop]).toEqual([
    'day-one-785d3ebfe589a369681f3beb',
    'daylio-1d7ee3e6c1a44a9c9202e957',
    'loop-1411935c4f1fbd5ecce27c99',
  ]);
});
