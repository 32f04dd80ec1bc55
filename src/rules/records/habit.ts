import { z } from 'zod/v3';
import { dayOf, daySchema, EVERY_WEEKDAY, type Day } from '../days';
import { clockTimeSchema, instantSchema } from '../time';
import { idSchema, requiredText } from './fields';

export const HABIT_NAME_LIMIT = 60;
export const DEFAULT_HABIT_ICON = 'leaf-outline';

const weekdays = z.array(z.number().int().min(0).max(6));

export const habitSchema = z.object({
  id: idSchema,
  name: requiredText('a name', HABIT_NAME_LIMIT),
  icon: z.string(),
  days: weekdays.min(1, 'Choose at least one day.'),
  // Oldest first. Each held for the days before its `until`.
  pastSchedules: z.array(z.object({ until: daySchema, days: weekdays })),
  startDay: daySchema,
  reminderTime: z.nullable(clockTimeSchema),
  archived: z.boolean(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

/** A cleared day keeps its record, neither done nor rest, so that it outranks an older export. */
export const checkSchema = z.object({
  habitId: idSchema,
  date: daySchema,
  done: z.boolean(),
  rest: z.boolean(),
  updatedAt: instantSchema,
});

export type Habit = z.infer<typeof habitSchema>;
export type HabitCheck = z.infer<typeof checkSchema>;

export const checkKey = (habitId: string, date: Day) => `${habitId}/${date}`;

export const newHabit = (
  fields: Pick<Habit, 'id' | 'name'> & Partial<Habit>,
  now = new Date(),
): Habit => ({
  icon: DEFAULT_HABIT_ICON,
  days: EVERY_WEEKDAY,
  pastSchedules: [],
  startDay: dayOf(now),
  reminderTime: null,
  archived: false,
  createdAt: now.toISOString(),
  updatedAt: now.toISOString(),
  ...fields,
});
