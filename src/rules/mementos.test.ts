import { DELETED, entryOn, goalAchievedOn, practiceOn, quoteOn } from '../../test/pastRecords';
import { openTestCore } from '../../test/testCore';
import { overlap, spanOfYear } from './history';
import { gatherMementos, onThisDayIn } from './mementos';
import { practisedWeeks } from './practisedWeeks';

async function open(given, { loaded = true } = {}) {
  const { records, database } = await openTestCore(() => ({}), { records: given });
  if (loaded) await database.loadHistory();
  function gather(query) {
    const sources = {
      entries: records.entries.getState(),
      practice: records.practice.getState(),
      savedQuotes: records.savedQuotes.getState(),
      goals: records.goals.getState().all(),
    };
    const found = gatherMementos(sources, { spanIn: spanOfYear, enough: Infinity, ...query });
    return { ...found, ids: found.mementos.map(({ record }) => record.id) };
  }
  return { records, gather };
}

test('every kind is in one timeline, by its day and then its time', async () => {
  const { gather } = await open({
    entries: [entryOn('2020-03-01'), entryOn('2021-01-01', { id: 'backdated', day: '2018-05-05' })],
    practice: [practiceOn('2020-03-01')],
    savedQuotes: [quoteOn('2020-03-02')],
    goals: [goalAchievedOn('2019-07-01'), goalAchievedOn('2019-07-02', { status: 'active' })],
  });
  expect(gather().ids).toEqual([
    'quote-2020-03-02',
    'entry-2020-03-01',
    'practice-2020-03-01',
    'goal-2019-07-01',
    'backdated',
  ]);
  expect(gather({ kind: 'goal' }).ids).toEqual(['goal-2019-07-01']);
});

test('an exercise appears once, and not at all once its entry is deleted', async () => {
  const days = ['2020-03-01', '2020-03-20'];
  const entries = [
    entryOn(days[0], { type: 'exercise' }),
    entryOn(days[1], { type: 'exercise', ...DELETED }),
  ];
  const practice = days.map((day) =>
    practiceOn(day, { kind: 'exercise', entryId: `entry-${day}` }),
  );
  const { gather } = await open({ entries, practice });
  expect(gather().ids).toEqual(['entry-2020-03-01']);
  expect(gather({ kind: 'journal' }).ids).toEqual([]);
  expect([...practisedWeeks('2020-01-01', entries, practice)]).toEqual([8]);
});

test('older years are left alone once there is enough', async () => {
  const { gather } = await open({ entries: [entryOn('2020-03-01'), entryOn('2019-03-01')] });
  expect(gather({ enough: 1 })).toMatchObject({ ids: ['entry-2020-03-01'], more: true });
  expect(gather({ enough: 2 }).more).toBe(false);
});

test('a year that is half loaded shows nothing, and is asked for', async () => {
  const { records, gather } = await open(
    { entries: [entryOn('2020-03-01')], practice: [practiceOn('2020-04-01')] },
    { loaded: false },
  );
  await records.entries.loadAll();
  expect(gather()).toMatchObject({ ids: [], more: true, unloaded: spanOfYear(2020) });
});

test('a week may cross New Year', async () => {
  const days = ['2019-12-27', '2019-12-28', '2020-01-03', '2020-01-04'];
  const { gather } = await open({ entries: days.map((day) => entryOn(day, { id: day })) });
  const spanIn = (year) => overlap(spanOfYear(year), { from: days[1], to: days[2] });
  expect(gather({ spanIn }).ids).toEqual([days[2], days[1]]);
});

test.each([
  ['2025-02-28', ['2024-02-29', '2024-02-28', '2023-02-28']],
  ['2025-03-01', ['2024-03-01', '2023-03-01']],
  ['2028-02-28', ['2024-02-28', '2023-02-28']],
  ['2028-02-29', ['2024-02-29']],
  ['2024-02-29', []],
])('on %s, "On this day" brings back %j', async (today, expected) => {
  const days = ['2023-02-28', '2023-03-01', '2024-02-28', '2024-02-29', '2024-03-01'];
  const { gather } = await open({ entries: days.map((day) => entryOn(day, { id: day })) });
  expect(gather({ spanIn: (year) => onThisDayIn(year, today) }).ids).toEqual(expected);
});
