import { monthOf, yearOf, type Day } from '../rules/days';
import { chatMessageSchema } from '../rules/records/chat';
import { entrySchema } from '../rules/records/entry';
import { goalSchema, taskSchema } from '../rules/records/goal';
import { checkKey, checkSchema, habitSchema } from '../rules/records/habit';
import { ownPatternSchema, practiceLogSchema } from '../rules/records/practice';
import { profileSchema } from '../rules/records/profile';
import { readingPositionSchema, savedQuoteSchema } from '../rules/records/reading';
import type { Collection } from './storage/collection';
import type { Database } from './storage/database';
import type { SaveOutcome } from './storage/writer';

/** The period of the tasks that are not done. Done ones are kept by year. */
export const OPEN_TASKS = 'open';

const keyOf = (record: { id: string }) => record.id;
const byYear = (record: { day: Day }) => yearOf(record.day);
const thisYear = (today: Day) => [yearOf(today)];

/** Everything that the user made, which is what an export holds. */
export const createRecords = ({ collection, single }: Database) => ({
  profile: single('profile', profileSchema),
  entries: collection({
    name: 'entries',
    schema: entrySchema,
    keyOf,
    periodOf: (entry) => monthOf(entry.day),
    startPeriods: (today) => [monthOf(today)],
  }),
  habits: collection({ name: 'habits', schema: habitSchema, keyOf }),
  checks: collection({
    name: 'checks',
    schema: checkSchema,
    keyOf: (check) => checkKey(check.habitId, check.date),
    periodOf: (check) => yearOf(check.date),
    startPeriods: thisYear,
  }),
  goals: collection({ name: 'goals', schema: goalSchema, keyOf }),
  tasks: collection({
    name: 'tasks',
    schema: taskSchema,
    keyOf,
    periodOf: (task) => (task.done ? (task.doneAt ?? task.createdAt).slice(0, 4) : OPEN_TASKS),
    startPeriods: () => [OPEN_TASKS],
  }),
  practice: collection({ name: 'practice', schema: practiceLogSchema, keyOf, periodOf: byYear }),
  savedQuotes: collection({
    name: 'savedQuotes',
    schema: savedQuoteSchema,
    keyOf,
    periodOf: byYear,
    startPeriods: thisYear,
  }),
  patterns: collection({ name: 'patterns', schema: ownPatternSchema, keyOf }),
  positions: collection({
    name: 'positions',
    schema: readingPositionSchema,
    keyOf: (position) => position.bookId,
  }),
  chat: collection({
    name: 'chat',
    schema: chatMessageSchema,
    keyOf,
    periodOf: (message) => message.createdAt.slice(0, 7),
  }),
});

export type Records = ReturnType<typeof createRecords>;

/** The same as plain lists. */
export type RecordLists = {
  [Name in keyof Records]: Records[Name] extends Collection<infer T> ? readonly T[] : never;
};

/** All history, drafts included. */
export async function readLists(records: Records): Promise<RecordLists> {
  const collections = Object.entries(records);
  for (const [, collection] of collections) await collection.loadAll();
  return Object.fromEntries(
    collections.map(([name, collection]) => [name, collection.getState().all()]),
  ) as RecordLists;
}

/** Stores records as they are. The profile goes last, since its arrival ends onboarding. */
export async function adoptLists(
  records: Records,
  lists: Partial<RecordLists>,
): Promise<SaveOutcome> {
  const names = Object.keys(records).reverse() as (keyof Records)[];
  for (const name of names) {
    const list = lists[name];
    // The two are of one kind, which the types can't follow through a shared name.
    if (list?.length && (await records[name].adopt(list as never[])) === 'pending')
      return 'pending';
  }
  return 'saved';
}
