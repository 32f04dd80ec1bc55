import { weekdayOf, type Day } from './days';
import type { Habit } from './records/habit';

/** Whether the habit was due on a day, by the weekdays that it had then. */
export function isScheduled(habit: Habit, day: Day): boolean {
  if (day < habit.startDay) return false;
  const { days } = habit.pastSchedules.find(({ until }) => day < until) ?? habit;
  return days.includes(weekdayOf(day));
}
