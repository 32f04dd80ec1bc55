import fc from 'fast-check';
import { everyDay, habit, marked } from '../../test/planRecords';
import { inZone, ZONES } from '../../test/zones';
import { completionByPeriod, percentDone } from './completion';
import { dayOf, EVERY_WEEKDAY, yearOf } from './days';
import { recentStates, tally, Unread } from './habitDays';
import { recentSpans } from './history';
import { checkKey } from './records/habit';
import { changeOfArchive, changeOfWeekdays, describeWeekdays, isScheduled } from './schedule';
import { currentStreak, longestStreak } from './streak';

function viewOf(checks, unread = []) {
  const periods = [...new Set(checks.map(({ date }) => yearOf(date)))].sort().reverse();
  const loaded = checks.filter(({ date }) => !unread.includes(yearOf(date)));
  const byKey = new Map(loaded.map((check) => [checkKey(check.habitId, check.date), check]));
  const lists = {};
  return {
    periods,
    get: (key) => byKey.get(key),
    inPeriod: (year) => (lists[year] ??= loaded.filter(({ date }) => yearOf(date) === year)),
    isLoaded: (year) => !(periods.includes(year) && unread.includes(year)),
  };
}

const weekdays = fc.subarray(EVERY_WEEKDAY, { minLength: 1 });
const mostly = (usual, rare) =>
  fc.oneof({ arbitrary: fc.constant(usual), weight: 9 }, { arbitrary: rare, weight: 1 });

// Each begins shortly before New Year, a leap day or a change of the clocks.
const lives = fc.record({
  begins: fc.constantFrom([2022, 11, 1], [2024, 1, 20], [2023, 7, 25], [2024, 9, 20]),
  firstWeekdays: weekdays,
  days: fc.array(
    fc.record({
      hour: fc.constantFrom(0, 2, 12, 23),
      mark: mostly('done', fc.constantFrom('rest', 'open', undefined)),
      changes: mostly([], fc.array(fc.oneof(weekdays, fc.constant('archive')), { maxLength: 3 })),
    }),
    { minLength: 1, maxLength: 120, size: 'max' },
  ),
});

/** Lives the days in order. The reference counts forwards, and knows only each day as it comes. */
function live({ begins: [year, month, date], firstWeekdays, days }) {
  let walk = habit('Walk', dayOf(new Date(year, month, date, 12)), { days: firstWeekdays });
  let [today, current, longest] = [undefined, 0, 0];
  const [checks, outcomes] = [[], []];

  for (const [at, { hour, mark, changes }] of days.entries()) {
    const now = new Date(year, month, date + at, hour, 30);
    today = dayOf(now);
    for (const change of changes) {
      walk = {
        ...walk,
        ...(change === 'archive'
          ? changeOfArchive(walk, !walk.archived, today)
          : changeOfWeekdays(walk, change, today)),
      };
    }
    if (mark) checks.push(...marked('walk', [today], mark));

    const due = !walk.archived && walk.days.includes(now.getDay()) && mark !== 'rest';
    const counts = due && (mark === 'done' || at < days.length - 1);
    if (counts) current = mark === 'done' ? current + 1 : 0;
    longest = Math.max(longest, current);
    outcomes.push(counts ? [mark === 'done'] : []);
  }

  const lately = outcomes.slice(-30).flat();
  const recent = { done: lately.filter(Boolean).length, total: lately.length };
  return { walk, today, checks, expected: { current, longest, recent } };
}

test.each(ZONES)('streaks and the 30-day share agree with a day-by-day count in %s', (zone) =>
  inZone(zone, () =>
    fc.assert(
      fc.property(lives, (life) => {
        const { walk, today, checks, expected } = live(life);
        const history = { habit: walk, today, checks: viewOf(checks) };
        expect({
          current: currentStreak(history),
          longest: longestStreak(history),
          recent: tally(recentStates(history)),
        }).toEqual(expected);
      }),
      { seed: ZONES.indexOf(zone), numRuns: 40 },
    ),
  ),
);

test('half-loaded history gives the right streak or asks for the year, never another number', () => {
  const answers = new Set();
  fc.assert(
    fc.property(lives, (life) => {
      const { walk, today, checks, expected } = live(life);
      const year = String(life.begins[0]);
      const history = { habit: walk, today, checks: viewOf(checks, [year]) };
      expect([expected.current, new Unread(year)]).toContainEqual(currentStreak(history));
      expect([expected.longest, new Unread(year)]).toContainEqual(longestStreak(history));
      answers.add(typeof currentStreak(history));
    }),
    { seed: 1, numRuns: 100 },
  );
  expect(answers).toEqual(new Set(['number', 'object']));
});

describe('over several years', () => {
  const walk = habit('Walk', '2022-01-01');
  const days = everyDay('2022-01-01', '2025-06-15').filter((day) => day !== '2023-12-30');
  const history = (unread) => ({
    habit: walk,
    today: '2025-06-15',
    checks: viewOf(marked('walk', days), unread),
  });

  test('a streak asks for one year after another, as far as its break', () => {
    expect(currentStreak(history(['2022', '2023', '2024']))).toEqual(new Unread('2024'));
    expect(currentStreak(history(['2022', '2023']))).toEqual(new Unread('2023'));
    expect(currentStreak(history(['2022']))).toBe(1 + 366 + 166);
    expect(longestStreak(history(['2022']))).toEqual(new Unread('2022'));
    expect(longestStreak(history())).toBe(365 + 363);
  });

  test.each([
    ['its own year again', 'walk', 532, 166],
    ['nothing again for another habit', 'read', 533, 0],
  ])('a new mark reads %s', (_, habitId, streak, reads) => {
    const before = marked('walk', days);
    currentStreak({ ...history(), checks: viewOf(before) });
    const checks = viewOf([...before, ...marked(habitId, ['2025-06-01'], 'rest')]);
    jest.spyOn(checks, 'get');
    expect(currentStreak({ ...history(), checks })).toBe(streak);
    expect(checks.get).toHaveBeenCalledTimes(reads);
  });

  test('the same checks give no streak once a day has been missed', () => {
    const same = history();
    expect(currentStreak({ ...same, today: '2025-06-16' })).toBe(533);
    expect(currentStreak({ ...same, today: '2025-06-17' })).toBe(0);
  });

  test('after a flight west, a tick dated tomorrow waits for its day', () => {
    expect(currentStreak({ ...history(), today: '2025-06-14' })).toBe(532);
  });
});

test('completion is by week or month, and is empty before the habit began', () => {
  const today = '2025-06-11';
  const checks = viewOf(marked('walk', ['2025-05-31', ...everyDay('2025-06-04', '2025-06-10')]));
  const by = (span, firstWeekday) =>
    completionByPeriod(
      { habit: habit('Walk', '2025-05-31'), today, checks },
      recentSpans(today, span, 12, firstWeekday),
    ).slice(-4);
  expect(by('week', 1)).toEqual([null, 50, 71, 100]);
  expect(by('week', 0)).toEqual([null, 100, 57, 100]);
  expect(by('month', 1)).toEqual([null, null, 100, 70]);
});

test('a share is never rounded to all or nothing', () => {
  expect([0, 1, 999, 1000].map((done) => percentDone({ done, total: 1000 }))).toEqual([
    0, 1, 99, 100,
  ]);
});

test('a habit imported as archived was due until its last change, also once it is back', () => {
  const imported = habit('Walk', '2025-01-01', {
    archived: true,
    updatedAt: '2025-03-01T09:00:00.000Z',
  });
  const back = { ...imported, ...changeOfArchive(imported, false, '2025-06-15') };
  const days = ['2025-02-28', '2025-03-01', '2025-06-15'];
  expect(days.map((day) => isScheduled(imported, day))).toEqual([true, false, false]);
  expect(days.map((day) => isScheduled(back, day))).toEqual([true, false, true]);
});

test("weekdays are named in the order of the user's week", () => {
  expect(describeWeekdays([0, 3], 1)).toBe('Wed, Sun');
  expect(describeWeekdays([0, 3], 0)).toBe('Sun, Wed');
});
