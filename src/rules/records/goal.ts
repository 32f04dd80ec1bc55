import { z } from 'zod/v3';
import { daySchema } from '../days';
import { instantSchema } from '../time';
import { idSchema, requiredText } from './fields';

const GOAL_TITLE_LIMIT = 100;
const TASK_TITLE_LIMIT = 200;

export const goalSchema = z.object({
  id: idSchema,
  title: requiredText('a title', GOAL_TITLE_LIMIT),
  why: z.nullable(z.string()),
  targetDate: z.nullable(daySchema),
  status: z.enum(['active', 'achieved', 'dropped']),
  achievedAt: z.nullable(instantSchema),
  achievedDay: z.nullable(daySchema),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export const taskSchema = z.object({
  id: idSchema,
  goalId: z.nullable(idSchema),
  title: requiredText('a title', TASK_TITLE_LIMIT),
  dueDate: z.nullable(daySchema),
  done: z.boolean(),
  doneAt: z.nullable(instantSchema),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type Goal = z.infer<typeof goalSchema>;
export type Task = z.infer<typeof taskSchema>;

export const newGoal = (
  fields: Pick<Goal, 'id' | 'title'> & Partial<Goal>,
  now = new Date(),
): Goal => ({
  why: null,
  targetDate: null,
  status: 'active',
  achievedAt: null,
  achievedDay: null,
  createdAt: now.toISOString(),
  updatedAt: now.toISOString(),
  ...fields,
});

export const newTask = (
  fields: Pick<Task, 'id' | 'title'> & Partial<Task>,
  now = new Date(),
): Task => ({
  goalId: null,
  dueDate: null,
  done: false,
  doneAt: null,
  createdAt: now.toISOString(),
  updatedAt: now.toISOString(),
  ...fields,
});
