import { addDays, dayOfYear, yearOf, type Day } from './days';
import { formatNumber } from './format';
import { stateOn, Unread, type HabitHistory } from './habitDays';
import type { Habit, HabitCheck } from './records/habit';
import { pickerBy, remembered } from './remembered';

const calendars = new Map<string, Day[]>();

const daysNewestFirst = (year: string) =>
  remembered(calendars, year, () => {
    const last = `${year}-12-31` as Day;
    return Array.from({ length: dayOfYear(last) }, (_, back) => addDays(last, -back));
  });

/** The lengths of a year's runs of done days, newest first. A miss lies between each two. */
function countRuns(history: HabitHistory, year: string, mostMisses: number) {
  const runs: number[] = [];
  let length = 0;
  for (const day of daysNewestFirst(year)) {
    const state = stateOn(history, day);
    if (state === 'done') length++;
    if (state !== 'missed') continue;
    runs.push(length);
    length = 0;
    if (runs.length === mostMisses) break;
  }
  return [...runs, length];
}

type Checks = readonly HabitCheck[];

const ofHabit = pickerBy((check: HabitCheck) => check.habitId);

const areSame = (some: Checks, others: Checks) =>
  some === others ||
  (some.length === others.length && some.every((check, at) => check === others[at]));

// A tick recounts only its own habit and year, however long the streaks are.
const counts = new WeakMap<Habit, Map<string, { checks: Checks; today: Day; runs: number[] }>>();

function runsInYear(history: HabitHistory, year: string, mostMisses: number) {
  const { habit, today } = history;
  const checks = ofHabit(history.checks.inPeriod(year), habit.id);
  const known = remembered(counts, habit, () => new Map());
  const question = `${year} ${mostMisses}`;
  const last = known.get(question);
  const runs =
    last?.today === today && areSame(last.checks, checks)
      ? last.runs
      : countRuns(history, year, mostMisses);
  known.set(question, { checks, today, runs });
  return runs;
}

/** The longest run from today back to the last of so many misses, reading no year beyond it. */
function longestRun(history: HabitHistory, mostMisses: number): number | Unread {
  const { habit, today, checks } = history;
  const thisYear = Number(yearOf(today));
  const firstYear = Math.max(
    Number(yearOf(habit.startDay)),
    Number(checks.periods.at(-1) ?? thisYear),
  );
  const runs: number[] = [];
  for (let number = thisYear; number >= firstYear && runs.length <= mostMisses; number--) {
    const year = String(number).padStart(4, '0');
    if (!checks.isLoaded(year)) return new Unread(year);
    const [untilNewYear = 0, ...earlier] = runsInYear(history, year, mostMisses);
    runs.push((runs.pop() ?? 0) + untilNewYear, ...earlier);
  }
  return Math.max(0, ...runs);
}

/** Due days done in a row, up to today. Today still open does not break it. */
export const currentStreak = (history: HabitHistory) => longestRun(history, 1);

export const longestStreak = (history: HabitHistory) => longestRun(history, Infinity);

/** Undefined is a streak that is still being read. */
export function describeStreak(streak: number | undefined) {
  if (streak === undefined) return 'Counting…';
  return streak === 0 ? 'A fresh start' : `${formatNumber(streak)}-day streak`;
}
