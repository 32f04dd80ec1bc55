import { addDays, daysBetween } from '../src/rules/days';
import { newGoal, newTask } from '../src/rules/records/goal';
import { newHabit } from '../src/rules/records/habit';

const MADE = new Date('2015-01-01T12:00:00Z');

/** Each record's id is its name in lower case. */
export const habit = (name, startDay, fields) =>
  newHabit({ id: name.toLowerCase(), name, startDay, ...fields }, new Date(`${startDay}T12:00`));

export const goal = (title, fields) => newGoal({ id: title.toLowerCase(), title, ...fields }, MADE);

export const task = (title, fields) =>
  newTask({ id: title.toLowerCase(), title, done: !!fields?.doneAt, ...fields }, MADE);

export const marked = (habitId, dates, mark = 'done') =>
  dates.map((date) => ({
    habitId,
    date,
    done: mark === 'done',
    rest: mark === 'rest',
    updatedAt: MADE.toISOString(),
  }));

export const everyDay = (from, to) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, at) => addDays(from, at));
