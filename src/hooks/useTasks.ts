import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useStores } from '../contexts/stores';
import type { Task } from '../rules/records/goal';
import { tasksOfGoal } from '../rules/tasks';
import { OPEN_TASKS } from '../stores/records';
import type { CollectionView } from '../stores/storage/collection';
import { stopAll } from '../stores/watching';
import { useSelect } from './useSelect';

const NONE: string[] = [];

export function useToggleTask() {
  const { goals, activity } = useStores();
  return useCallback(
    (task: Task) => void goals.setTaskDone(task.id, !task.done).catch(activity.report),
    [goals, activity],
  );
}

/** A task ticked here stays among them until the screen or the day is left, so a slip can be undone. */
export function useOpenTasks() {
  const { records, calendar } = useStores();
  const toggleTask = useToggleTask();
  const [ticked, setTicked] = useState(NONE);

  useFocusEffect(
    useCallback(() => {
      const forget = () => setTicked(NONE);
      return stopAll(
        calendar.subscribe((now, was) => now.today !== was.today && forget()),
        forget,
      );
    }, [calendar]),
  );

  const tasks = useSelect(
    records.tasks,
    useShallow((view: CollectionView<Task>) => [
      ...new Set([...view.inPeriod(OPEN_TASKS), ...ticked.flatMap((id) => view.get(id) ?? [])]),
    ]),
  );
  const toggle = useCallback(
    (task: Task) => {
      setTicked((ids) => [...ids, task.id]);
      toggleTask(task);
    },
    [toggleTask],
  );
  return { tasks, toggle };
}

/** Whether the done tasks of every year are here. Asking brings them ahead of other history. */
export function useAllTasksLoaded() {
  const { records, activity } = useStores();
  // The storage banner reports history that can't be read, and offers Retry.
  useEffect(() => void records.tasks.loadAll().catch(activity.logCrash), [records, activity]);
  return useSelect(records.tasks, (view) => view.complete);
}

/** Undefined until all of them are loaded. */
export function useGoalTasks(goalId: string) {
  const tasks = useSelect(
    useStores().records.tasks,
    useShallow((view: CollectionView<Task>) =>
      tasksOfGoal(view.periods.map(view.inPeriod), goalId),
    ),
  );
  return useAllTasksLoaded() ? tasks : undefined;
}
