import { DELETED, entryOn, practiceOn } from '../../test/pastRecords';
import { addDays } from './days';
import { recentSpans } from './history';
import { minutesIn, moodsAroundHabit, moodsByDay } from './insights';
import { yearMosaic } from './yearMosaic';

test("a day's mood is the average of its entries, without deleted ones", () => {
  const entries = [{ mood: 2 }, { mood: 5 }, { mood: null }, { mood: 1, ...DELETED }].map(
    (fields) => entryOn('2025-06-01', fields),
  );
  expect([...moodsByDay([...entries, entryOn('2025-06-02')])]).toEqual([['2025-06-01', 3.5]]);
});

test.each([
  ['day', 1, ['2024-03-30', '2024-03-30', '2024-03-31']],
  ['week', 1, ['2024-03-18', '2024-03-24', '2024-03-25']],
  ['week', 0, ['2024-03-24', '2024-03-30', '2024-03-31']],
  ['month', 1, ['2024-02-01', '2024-02-29', '2024-03-01']],
])('the last two of each %s, with weeks from weekday %d', (unit, first, [from, to, latest]) => {
  expect(recentSpans('2024-03-31', unit, 2, first)).toEqual([
    { from, to },
    { from: latest, to: '2024-03-31' },
  ]);
});

test('minutes are rounded after adding up, and a short practice is not lost', () => {
  const week = { from: '2025-06-09', to: '2025-06-15' };
  const minutes = (...lengths) =>
    minutesIn(
      [practiceOn('2025-06-08'), ...lengths.map((seconds) => practiceOn(week.to, { seconds }))],
      week,
    );
  expect([minutes(), minutes(20), minutes(80, 80, 80)]).toEqual([0, 1, 4]);
});

describe('mood with and without a habit', () => {
  const habit = { startDay: '2025-06-01' };
  const done = (day) => day >= habit.startDay && day <= '2025-06-07';
  const days = Array.from({ length: 20 }, (_, offset) => addDays('2025-05-26', offset));
  const moods = new Map(days.map((day) => [day, done(day) ? 4 : 2]));
  const compare = (today, restDay) =>
    moodsAroundHabit(habit, (day) => ({ done: done(day), rest: day === restDay }), moods, today);

  test('is compared with seven days on each side, counted from its start', () => {
    expect(compare('2025-06-15')).toEqual({ done: Array(7).fill(4), notDone: Array(7).fill(2) });
  });

  test('counts neither a rest day nor an open today as a day without', () => {
    expect(compare('2025-06-15', '2025-06-10')).toBeUndefined();
    expect(compare('2025-06-14')).toBeUndefined();
  });
});

test('each day of a leap year has a tile of its own, under its weekday', () => {
  const cells = yearMosaic('2024-01-01', 0).flatMap((month) => month.cells);
  expect(new Set(cells.map(({ day }) => day)).size).toBe(366);
  expect(new Set(cells.map(({ column, row }) => `${column} ${row}`)).size).toBe(366);
  expect(cells[0]).toMatchObject({ day: '2024-01-01', column: 1 });
});
