import { z } from 'zod/v3';
import { chatMessageSchema } from '../records/chat';
import { entrySchema } from '../records/entry';
import { idSchema } from '../records/fields';
import { goalSchema, taskSchema } from '../records/goal';
import { checkSchema, habitSchema } from '../records/habit';
import { ownPatternSchema, practiceLogSchema } from '../records/practice';
import { profileSchema } from '../records/profile';
import { readingPositionSchema, savedQuoteSchema } from '../records/reading';
import { sittingSchema } from '../sitting';
import * as cell from './cells';
import type { AnyRecord, Kind, RecordOf } from './lists';

export const EXPORT_VERSION = 1;
export const MANIFEST = 'hodie.json';

export const manifestSchema = z.object({
  formatVersion: z.literal(EXPORT_VERSION),
  profile: z.nullable(profileSchema),
  patterns: z.array(ownPatternSchema).readonly(),
  positions: z.array(readingPositionSchema).readonly(),
  chat: z.array(chatMessageSchema).readonly(),
  sittings: z.array(sittingSchema).readonly().default([]),
  imported: z.array(idSchema).readonly(),
  damaged: z.record(z.string()),
});

export type Manifest = z.infer<typeof manifestSchema>;

export interface TableFormat {
  kind: Kind;
  file: string;
  schema: z.ZodType<AnyRecord, z.ZodTypeDef, unknown>;
  /** A column that no other table has, by which a renamed file is known. */
  mark: string;
  sortBy: string[];
  columns: Record<string, cell.Cell<unknown>>;
}

// A field that is added to a record fails the type check here until it has a column.
const table = <K extends Kind>(
  kind: K,
  format: {
    file: string;
    schema: z.ZodType<RecordOf[K], z.ZodTypeDef, unknown>;
    mark: keyof RecordOf[K] & string;
    sortBy: (keyof RecordOf[K] & string)[];
    columns: {
      [Field in Exclude<keyof RecordOf[K] & string, 'deletedAt'>]: cell.Cell<RecordOf[K][Field]>;
    };
  },
): TableFormat => ({ kind, ...format });

const { day, flag, id, instant, keyword, optional, optionalText, text } = cell;
const identity = { id, createdAt: optional(instant), updatedAt: optional(instant) };

/** What a reader looks for comes first in each table, and ids and stamps last. */
export const TABLES = [
  table('entries', {
    file: 'journal.csv',
    // A body that has outgrown the limit in a spreadsheet is split afterwards.
    schema: entrySchema.extend({ body: z.string() }),
    mark: 'body',
    sortBy: ['day', 'createdAt'],
    columns: {
      day: optional(day),
      title: optionalText,
      body: text,
      mood: optional(cell.wholeNumber),
      tags: cell.tags,
      type: optional(keyword),
      promptText: optionalText,
      promptId: id,
      exerciseId: id,
      ...identity,
    },
  }),
  table('habits', {
    file: 'habits.csv',
    schema: habitSchema,
    mark: 'days',
    sortBy: ['createdAt'],
    columns: {
      name: text,
      days: cell.weekdays,
      startDay: day,
      reminderTime: optional(cell.clockTime),
      archived: flag,
      icon: text,
      pastSchedules: cell.json,
      ...identity,
    },
  }),
  table('checks', {
    file: 'checks.csv',
    schema: checkSchema,
    mark: 'habitId',
    sortBy: ['date'],
    columns: { date: day, done: flag, rest: flag, habitId: id, updatedAt: instant },
  }),
  table('goals', {
    file: 'goals.csv',
    schema: goalSchema,
    mark: 'status',
    sortBy: ['createdAt'],
    columns: {
      title: text,
      why: optionalText,
      status: keyword,
      targetDate: optional(day),
      achievedDay: optional(day),
      achievedAt: optional(instant),
      ...identity,
    },
  }),
  table('tasks', {
    file: 'tasks.csv',
    schema: taskSchema,
    mark: 'goalId',
    sortBy: ['createdAt'],
    columns: {
      title: text,
      dueDate: optional(day),
      done: flag,
      doneAt: optional(instant),
      goalId: id,
      ...identity,
    },
  }),
  table('savedQuotes', {
    file: 'quotes.csv',
    schema: savedQuoteSchema,
    mark: 'savedAt',
    sortBy: ['savedAt'],
    columns: {
      day,
      text,
      author: optionalText,
      source: optionalText,
      passage: optional(cell.json),
      quoteId: id,
      id,
      savedAt: instant,
      updatedAt: instant,
    },
  }),
  table('practice', {
    file: 'practice.csv',
    schema: practiceLogSchema,
    mark: 'refId',
    sortBy: ['completedAt'],
    columns: {
      day,
      kind: keyword,
      title: text,
      seconds: cell.wholeNumber,
      refId: id,
      entryId: id,
      id,
      completedAt: instant,
      updatedAt: instant,
    },
  }),
];
