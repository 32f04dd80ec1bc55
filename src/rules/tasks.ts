import { dayOf, daysBetween, yearOf, type Day } from './days';
import { formatCount, formatDay } from './format';
import { soonestDueFirst } from './planOrder';
import type { Goal, Task } from './records/goal';
import { pickerBy } from './remembered';

/** Today's first, then the overdue ones from the oldest on. */
export function dueByToday(tasks: readonly Task[], today: Day): Task[] {
  const dueWhen = (fits: (day: Day) => boolean) =>
    soonestDueFirst(tasks.filter(({ dueDate }) => dueDate !== null && fits(dueDate)));
  return [...dueWhen((day) => day === today), ...dueWhen((day) => day < today)];
}

/** Tasks without a goal, and those whose goal is gone. */
export const inInbox = (tasks: readonly Task[], goals: { get(id: string): unknown }) =>
  tasks.filter(({ goalId }) => goalId === null || !goals.get(goalId));

const withGoal = pickerBy((task: Task) => task.goalId);

/** A goal's tasks out of several lists. A list that has not changed is not searched again. */
export const tasksOfGoal = (lists: readonly (readonly Task[])[], goalId: string) =>
  lists.flatMap((list) => withGoal(list, goalId));

export const progressOf = (tasks: readonly Task[]) => ({
  done: tasks.filter((task) => task.done).length,
  total: tasks.length,
});

const NEAR_DAYS: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/** To follow a word such as "Due": "today", "3 Jul", or with its year when that is another. */
const describeDay = (day: Day, today: Day) =>
  NEAR_DAYS[daysBetween(today, day)] ??
  formatDay(day, yearOf(day) === yearOf(today) ? 'short' : 'medium');

export const isOverdue = ({ done, dueDate }: Task, today: Day) =>
  !done && dueDate !== null && dueDate < today;

/** When it was done, or else when it is due. */
export function describeTiming(task: Task, today: Day): string | null {
  const { done, doneAt, dueDate } = task;
  if (done) return doneAt ? `Done ${describeDay(dayOf(new Date(doneAt)), today)}` : 'Done';
  return dueDate && `${isOverdue(task, today) ? 'Was due' : 'Due'} ${describeDay(dueDate, today)}`;
}

/** How a goal ended, or else the day that it aims for. */
export function describeStanding(goal: Goal, today: Day): string | undefined {
  const { status, achievedDay, targetDate } = goal;
  if (status === 'dropped') return 'Dropped';
  if (status === 'achieved')
    return achievedDay ? `Achieved ${describeDay(achievedDay, today)}` : 'Achieved';
  if (!targetDate) return undefined;
  const left = daysBetween(today, targetDate);
  const target = describeDay(targetDate, today);
  if (left < 0) return `The target was ${target}`;
  return left > 1 ? `By ${target} · ${formatCount(left, 'day')} left` : `By ${target}`;
}
