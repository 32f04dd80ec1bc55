import type { Goal, Task } from './records/goal';

interface Made {
  id: string;
  createdAt: string;
}

// Sorts after every date.
const UNDATED = 'never';

/** Ties go by age, so a row keeps its place whatever order storage gives. */
const inOrderOf = <T extends Made>(records: readonly T[], keyOf: (record: T) => string) =>
  records
    .map((record) => ({ record, key: `${keyOf(record)} ${record.createdAt} ${record.id}` }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ record }) => record);

export const inOrderMade = <T extends Made>(records: readonly T[]) => inOrderOf(records, () => '');

export const soonestDueFirst = (tasks: readonly Task[]) =>
  inOrderOf(tasks, (task) => task.dueDate ?? UNDATED);

export const lastDoneFirst = (tasks: readonly Task[]) =>
  inOrderOf(tasks, (task) => task.doneAt ?? task.createdAt).reverse();

export const nearestTargetFirst = (goals: readonly Goal[]) =>
  inOrderOf(goals, (goal) => goal.targetDate ?? UNDATED);

export const lastEndedFirst = (goals: readonly Goal[]) =>
  inOrderOf(goals, (goal) => goal.achievedAt ?? goal.updatedAt).reverse();
