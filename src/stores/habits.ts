import { addDays, dayOf, yearOf, type Day } from '../rules/days';
import { Refusal } from '../rules/errors';
import { FREE_HABITS } from '../rules/limits';
import type { HabitFields } from '../rules/planForms';
import { checkKey, newHabit, type Habit } from '../rules/records/habit';
import { changeOfArchive, changeOfWeekdays } from '../rules/schedule';
import type { Core } from './core';
import type { Subscription } from './subscription';

type DayMark = 'done' | 'rest' | 'open';

export function createHabits({ records, activity }: Core, subscription: Subscription) {
  const { habits, checks } = records;
  const today = () => dayOf(new Date());
  const isDone = (id: string, day: Day) => !!checks.getState().get(checkKey(id, day))?.done;

  function requireRoom() {
    if (!subscription.allows({ to: 'addHabit', habits: habits.getState().all() }))
      throw new Refusal(`The free plan keeps ${FREE_HABITS} habits. Archive one to make room.`);
  }

  /** Undoes what a tick did to the start, so that a slip leaves no weeks of misses behind. */
  async function returnStart({ id, startDay, createdAt }: Habit) {
    const madeOn = dayOf(new Date(createdAt));
    if (startDay >= madeOn) return;
    await checks.loadAll();
    await habits.update(id, (habit) => {
      let day = habit.startDay;
      while (day < madeOn && !isDone(id, day)) day = addDays(day, 1);
      return { startDay: day };
    });
  }

  return {
    /** Adds the habit, or changes the one with this id. New weekdays apply from today on. */
    async save(id: string, fields: HabitFields) {
      if (habits.getState().get(id)) {
        return habits.update(id, (habit) => ({
          ...fields,
          ...changeOfWeekdays(habit, fields.days, today()),
        }));
      }
      requireRoom();
      const outcome = await habits.put(newHabit({ id, ...fields }));
      activity.log('habit_added');
      return outcome;
    },

    /** Ticking a day before the habit began moves its start back. */
    async mark(habitId: string, date: Day, mark: DayMark) {
      const habit = habits.getState().get(habitId);
      if (!habit) throw new Refusal('That habit is no longer here.');
      const done = mark === 'done';
      const unticksStart = !done && date === habit.startDay && isDone(habitId, date);
      await Promise.all([
        done &&
          date < habit.startDay &&
          habits.update(habitId, ({ startDay }) => (date < startDay ? { startDay: date } : {})),
        checks.put({ habitId, date, done, rest: mark === 'rest' }),
      ]);
      if (unticksStart) await returnStart(habit);
      if (done) activity.log('habit_checked');
    },

    /** Today still counts if it is done, and is no miss if it isn't. */
    async archive(id: string) {
      await checks.load(yearOf(today()));
      const from = addDays(today(), isDone(id, today()) ? 1 : 0);
      return habits.update(id, (habit) => changeOfArchive(habit, true, from));
    },

    unarchive: (id: string) =>
      habits.update(id, (habit) => {
        if (habit.archived) requireRoom();
        return changeOfArchive(habit, false, today());
      }),

    /** The checks go first, so that a kill in between leaves none that the user can't reach. */
    async remove(id: string) {
      await checks.loadAll();
      const own = checks
        .getState()
        .all()
        .filter((check) => check.habitId === id);
      await checks.remove(own.map((check) => checkKey(id, check.date)));
      return habits.remove([id]);
    },
  };
}

export type Habits = ReturnType<typeof createHabits>;
