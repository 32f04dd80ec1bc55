import type { Day } from '../rules/days';
import { Refusal } from '../rules/errors';
import type { Core } from './core';
import type { Subscription } from './subscription';

export type DayMark = 'done' | 'rest' | 'open';

export function createHabits({ records, activity }: Core, _subscription: Subscription) {
  return {
    /** Ticking a day before the habit began moves its start back. */
    async mark(habitId: string, date: Day, mark: DayMark) {
      const habit = records.habits.getState().get(habitId);
      if (!habit) throw new Refusal('That habit is no longer here.');
      await Promise.all([
        mark === 'done' &&
          date < habit.startDay &&
          records.habits.update(habitId, { startDay: date }),
        records.checks.put({ habitId, date, done: mark === 'done', rest: mark === 'rest' }),
      ]);
      if (mark === 'done') activity.log('habit_checked');
    },
  };
}

export type Habits = ReturnType<typeof createHabits>;
