import { addDays, EVERY_WEEKDAY, weekdayOf, type Day } from './days';
import { formatWeekday } from './format';
import type { Habit } from './records/habit';

type Weekdays = Habit['days'];

const areSame = (some: Weekdays, others: Weekdays) =>
  EVERY_WEEKDAY.every((weekday) => some.includes(weekday) === others.includes(weekday));

// Archiving closes a schedule. For a habit imported as archived, its last change has to stand in.
const closedSchedules = ({ pastSchedules, archived, days, updatedAt }: Habit) =>
  archived && pastSchedules.length === 0
    ? [{ until: updatedAt.slice(0, 10) as Day, days }]
    : pastSchedules;

const weekdaysOn = (habit: Habit, day: Day): Weekdays =>
  closedSchedules(habit).find(({ until }) => day < until)?.days ??
  (habit.archived ? [] : habit.days);

/** Whether the habit was due on a day, by the weekdays that it had then. */
export const isScheduled = (habit: Habit, day: Day) =>
  day >= habit.startDay && weekdaysOn(habit, day).includes(weekdayOf(day));

/** The schedules that keep every day before `from` as it was, once `next` takes over. */
function schedulesBefore(habit: Habit, from: Day, next: Weekdays) {
  const days = weekdaysOn(habit, addDays(from, -1));
  const earlier = closedSchedules(habit).filter(({ until }) => until < from);
  return areSame(days, next) ? earlier : [...earlier, { until: from, days }];
}

/** New weekdays, from a day on. */
export function changeOfWeekdays(habit: Habit, days: Weekdays, from: Day): Partial<Habit> {
  if (habit.archived || areSame(days, habit.days)) return { days };
  return { days, pastSchedules: from > habit.startDay ? schedulesBefore(habit, from, days) : [] };
}

/** Into the archive or out of it, from a day on. No day in between is due. */
export const changeOfArchive = (habit: Habit, archived: boolean, from: Day): Partial<Habit> => ({
  archived,
  pastSchedules: schedulesBefore(habit, from, archived ? [] : habit.days),
});

export const weekdaysFrom = (firstWeekday: number) =>
  EVERY_WEEKDAY.map((offset) => (firstWeekday + offset) % 7);

/** "Every day", or "Mon, Wed, Fri" in the order of the user's week. */
export const describeWeekdays = (days: Weekdays, firstWeekday: number) =>
  areSame(days, EVERY_WEEKDAY)
    ? 'Every day'
    : weekdaysFrom(firstWeekday)
        .filter((weekday) => days.includes(weekday))
        .map((weekday) => formatWeekday(weekday, 'weekdayShort'))
        .join(', ');
