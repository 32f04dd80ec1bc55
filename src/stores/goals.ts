import { dayOf } from '../rules/days';
import type { GoalFields, TaskFields } from '../rules/planForms';
import { newGoal, newTask, type Goal } from '../rules/records/goal';
import { tasksOfGoal } from '../rules/tasks';
import { nowInstant } from '../rules/time';
import type { Core } from './core';

export type FateOfTasks = 'toInbox' | 'deleted';

export function createGoals({ records: { goals, tasks }, activity }: Core) {
  return {
    /** Adds the goal, or changes the one with this id. */
    save: (id: string, fields: GoalFields) =>
      goals.getState().get(id) ? goals.update(id, fields) : goals.put(newGoal({ id, ...fields })),

    /** Only an achieved goal carries the stamps that put it in Mementos. */
    async setStatus(id: string, status: Goal['status']) {
      const achieved = status === 'achieved' ? new Date() : null;
      const outcome = await goals.update(id, {
        status,
        achievedAt: achieved && achieved.toISOString(),
        achievedDay: achieved && dayOf(achieved),
      });
      if (achieved) activity.log('goal_achieved');
      return outcome;
    },

    async remove(id: string, fate: FateOfTasks) {
      await tasks.loadAll();
      const own = tasksOfGoal([tasks.getState().all()], id);
      if (fate === 'deleted') await tasks.remove(own.map((task) => task.id));
      else await tasks.put(...own.map((task) => ({ ...task, goalId: null })));
      return goals.remove([id]);
    },

    /** Adds the task, or changes the one with this id. */
    saveTask: (id: string, fields: TaskFields) =>
      tasks.getState().get(id) ? tasks.update(id, fields) : tasks.put(newTask({ id, ...fields })),

    async setTaskDone(id: string, done: boolean) {
      await tasks.update(id, { done, doneAt: done ? nowInstant() : null });
      if (done) activity.log('task_done');
    },
  };
}
