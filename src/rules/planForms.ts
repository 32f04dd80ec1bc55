import { z } from 'zod/v3';
import { isWithin } from '../../contract/length';
import { optionalTypedDaySchema } from './days';
import { formatNumber } from './format';
import { goalSchema, taskSchema } from './records/goal';
import { habitSchema } from './records/habit';

const WHY_LIMIT = 2000;

export const habitFormSchema = habitSchema.pick({
  name: true,
  days: true,
  reminderTime: true,
  icon: true,
});

export const goalFormSchema = goalSchema.pick({ title: true }).extend({
  why: z
    .string()
    .trim()
    .refine(isWithin(WHY_LIMIT), `Use ${formatNumber(WHY_LIMIT)} characters or fewer.`)
    .transform((why) => why || null),
  targetDate: optionalTypedDaySchema,
});

export const taskFormSchema = taskSchema
  .pick({ title: true, goalId: true })
  .extend({ dueDate: optionalTypedDaySchema });

export type HabitFields = z.infer<typeof habitFormSchema>;
export type GoalFields = z.infer<typeof goalFormSchema>;
export type TaskFields = z.infer<typeof taskFormSchema>;
