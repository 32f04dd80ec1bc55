import type { Day } from './days';
import { isInSpan, type Span } from './history';
import { isKept, MOOD_NAMES, type Entry, type Mood } from './records/entry';
import type { Habit, HabitCheck } from './records/habit';
import type { PracticeLog } from './records/practice';

/** Days with a mood that a habit needs on each side before the two are compared. */
export const ENOUGH_DAYS = 7;

export type DayMoods = ReadonlyMap<Day, number>;

export const sum = (values: readonly number[]) => values.reduce((total, each) => total + each, 0);

export const mean = (values: readonly number[]) => sum(values) / values.length;

export const nearestMood = (average: number) => Math.round(average) as Mood;

const tenths = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

export const formatMoodScore = (average: number) => tenths.format(average);

/** "Steady, 3.4 of 5" */
export const describeMood = (average: number) =>
  `${MOOD_NAMES[nearestMood(average)]}, ${formatMoodScore(average)} of 5`;

/** Each day's average mood, so that a day with many entries counts once. */
export function moodsByDay(entries: readonly Entry[]): DayMoods {
  const moods = new Map<Day, number[]>();
  for (const { day, mood } of entries.filter(isKept)) {
    if (mood) moods.set(day, [...(moods.get(day) ?? []), mood]);
  }
  return new Map([...moods].map(([day, ofDay]) => [day, mean(ofDay)]));
}

export const moodsIn = (moods: DayMoods, span: Span) =>
  [...moods.keys()].filter((day) => isInSpan(day, span)).flatMap((day) => moods.get(day) ?? []);

/** To the nearest minute, though any practice at all counts as one. */
export function minutesIn(logs: readonly PracticeLog[], span: Span): number {
  const seconds = sum(logs.filter(({ day }) => isInSpan(day, span)).map((log) => log.seconds));
  return seconds && Math.max(1, Math.round(seconds / 60));
}

/**
 * The moods of days with and without a habit, if there are enough of both. Days before it began and
 * rest days say nothing about it, nor does today while it is still open.
 */
export function moodsAroundHabit(
  habit: Habit,
  checkOn: (day: Day) => HabitCheck | undefined,
  moods: DayMoods,
  today: Day,
) {
  const sides = { done: [] as number[], notDone: [] as number[] };
  for (const [day, mood] of moods) {
    const check = checkOn(day);
    if (check?.done) sides.done.push(mood);
    else if (!check?.rest && day >= habit.startDay && day < today) sides.notDone.push(mood);
  }
  return Math.min(sides.done.length, sides.notDone.length) >= ENOUGH_DAYS ? sides : undefined;
}
