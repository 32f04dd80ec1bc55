import fc from 'fast-check';
import { inZone, ZONES } from '../../test/zones';
import { formatPercentUsed, formatTimeLeft, lifeClock } from './clock';
import { addDays, addYears, dayOf } from './days';
import { firstDayOfWeek, lifeYears, weekNumbering, yearsBegun } from './lifeWeeks';

const life = (birthDate, lifespanYears = 80) => ({ birthDate, lifespanYears });

test('born 1990-06-15 with 80 years, on 2025-06-15', () => {
  const clock = lifeClock(life('1990-06-15'), '2025-06-15');
  expect(clock).toMatchObject({
    yearsLived: 35,
    daysLived: 12_784,
    daysLeft: 16_436,
    weeksLived: 1826,
    bonusDays: 0,
  });
  expect(formatPercentUsed(clock)).toBe('43.8%');
});

test('born 1993-09-14, on 2026-08-12: 1,717 weeks, and still in the row of age 32', () => {
  const born = life('1993-09-14');
  expect(lifeClock(born, '2026-08-12')).toMatchObject({ yearsLived: 32, weeksLived: 1717 });
  expect(yearsBegun(born, 1717).at(-1).age).toBe(32);
});

test('a 29 February birthday falls on the 28th in other years', () => {
  const leapling = life('2000-02-29', 81);
  const ages = ['2023-02-27', '2023-02-28', '2024-02-28', '2024-02-29'].map(
    (today) => lifeClock(leapling, today).yearsLived,
  );
  expect(ages).toEqual([22, 23, 23, 24]);
  expect(lifeClock(leapling, '2025-06-15').endsOn).toBe('2081-02-28');
});

test.each([
  ['2030-06-14', '1 day left'],
  ['2030-06-15', '0 days left'],
  ['2030-06-16', 'Bonus days: 1'],
])('around the end of the lifespan, %s reads "%s"', (today, words) => {
  expect(formatTimeLeft(lifeClock(life('1990-06-15', 40), today))).toBe(words);
});

test('a device date before the birth shows nothing negative', () => {
  expect(lifeClock(life('1990-06-15'), '1970-01-01')).toMatchObject({
    yearsLived: 0,
    weeksLived: 0,
    daysLived: 0,
    percent: 0,
  });
});

const lives = fc.record({
  birthDate: fc.nat(44_000).map((days) => addDays('1905-01-01', days)),
  lifespanYears: fc.integer({ min: 40, max: 120 }),
});

describe.each(ZONES)('in %s', (zone) => {
  const holds = (predicate) =>
    inZone(zone, () =>
      fc.assert(fc.property(lives, fc.nat(45_000), predicate), { seed: 2, numRuns: 40 }),
    );

  test('each day adds one lived, and takes one left or adds a bonus day', () =>
    holds((given, days) => {
      const today = addDays(given.birthDate, days);
      const [was, now] = [today, addDays(today, 1)].map((day) => lifeClock(given, day));
      expect([was.daysLived, now.daysLived]).toEqual([days, days + 1]);
      expect(was.daysLeft - now.daysLeft + now.bonusDays - was.bonusDays).toBe(1);
      expect(Math.min(now.daysLeft, now.bonusDays)).toBe(0);
      expect(now.percent).toBeGreaterThanOrEqual(was.percent);
      expect(now.percent).toBeLessThanOrEqual(100);
    }));

  test('the years go up on the birthday', () =>
    holds((given, days) => {
      const age = 1 + (days % 120);
      const birthday = addYears(given.birthDate, age);
      expect(lifeClock(given, addDays(birthday, -1)).yearsLived).toBe(age - 1);
      expect(lifeClock(given, birthday).yearsLived).toBe(age);
    }));

  test('early and late in a local day, the figures are those of that day in UTC', () =>
    holds((given, days) => {
      const day = addDays('2000-01-01', days);
      const expected = inZone('UTC', () => lifeClock(given, day));
      for (const time of ['00:02', '23:58'])
        expect(lifeClock(given, dayOf(new Date(`${day}T${time}`)))).toEqual(expected);
    }));

  test("the grid holds every week once, and each row opens with its birthday's week", () =>
    holds((given, days) => {
      const weekOf = weekNumbering(given.birthDate);
      const thisWeek = lifeClock(given, addDays(given.birthDate, days)).weeksLived;
      const years = lifeYears(given, thisWeek);
      const weeks = years.flatMap((year) => year.weeks);
      expect(weeks.findIndex((week, place) => week !== place)).toBe(-1);
      expect(weeks.length).toBeGreaterThan(thisWeek);
      expect(weekOf(firstDayOfWeek(given.birthDate, thisWeek))).toBe(thisWeek);
      expect(years.map((year) => year.weeks[0])).toEqual(
        years.map(({ age }) => weekOf(addYears(given.birthDate, age))),
      );
    }));
});
