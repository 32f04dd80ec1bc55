import { addDays, daysBetween, yearOf, type Day } from './days';
import type { ByPeriod } from './history';
import { checkKey, type Habit, type HabitCheck } from './records/habit';
import { remembered } from './remembered';
import { isScheduled } from './schedule';

export const RECENT_DAYS = 30;

/** A habit as of today, with the checks that are loaded so far. They load a year at a time. */
export interface HabitHistory {
  habit: Habit;
  today: Day;
  checks: ByPeriod<HabitCheck> & { get(key: string): HabitCheck | undefined };
}

/** Stands in for a figure that can't be known until this year is loaded. */
export class Unread {
  constructor(readonly year: string) {}
}

/** `extra` is done without being due, and `open` is due today and not done yet. */
export type DayState = 'done' | 'extra' | 'rest' | 'open' | 'missed' | 'free';

export function stateOn({ habit, today, checks }: HabitHistory, day: Day): DayState {
  if (day > today) return 'free';
  const check = checks.get(checkKey(habit.id, day));
  const due = isScheduled(habit, day);
  if (check?.done) return due ? 'done' : 'extra';
  if (check?.rest) return 'rest';
  if (!due) return 'free';
  return day === today ? 'open' : 'missed';
}

export const isTicked = (state: DayState | undefined) => state === 'done' || state === 'extra';

// Every habit asks for the same few spans, at every tick.
const spans = new Map<string, Day[]>();

/** Oldest first, with both ends. */
export function statesBetween(history: HabitHistory, from: Day, to: Day): DayState[] | Unread {
  const days = remembered(spans, `${from} ${to}`, () =>
    Array.from({ length: daysBetween(from, to) + 1 }, (_, at) => addDays(from, at)),
  );
  const unread = days.map(yearOf).find((year) => !history.checks.isLoaded(year));
  return unread ? new Unread(unread) : days.map((day) => stateOn(history, day));
}

export const recentStates = (history: HabitHistory) =>
  statesBetween(history, addDays(history.today, 1 - RECENT_DAYS), history.today);

/** Rest days are not due, and today counts only once it is done. */
export function tally(states: readonly DayState[]) {
  const count = (wanted: DayState) => states.filter((state) => state === wanted).length;
  const done = count('done');
  return { done, total: done + count('missed') };
}
