import type { ChatMessage } from '../records/chat';
import type { Entry } from '../records/entry';
import type { Goal, Task } from '../records/goal';
import { checkKey, type Habit, type HabitCheck } from '../records/habit';
import type { OwnPattern, PracticeLog } from '../records/practice';
import type { Profile } from '../records/profile';
import type { ReadingPosition, SavedQuote } from '../records/reading';
import type { Sitting } from '../sitting';

export interface RecordOf {
  entries: Entry;
  habits: Habit;
  checks: HabitCheck;
  goals: Goal;
  tasks: Task;
  savedQuotes: SavedQuote;
  practice: PracticeLog;
  patterns: OwnPattern;
  positions: ReadingPosition;
  chat: ChatMessage;
  sittings: Sitting;
}

export type Kind = keyof RecordOf;
export type AnyRecord = RecordOf[Kind];
export type Lists = { [K in Kind]: readonly RecordOf[K][] } & { profile: readonly Profile[] };

/** What one and several of each kind are called. Habits and goals come before what refers to them. */
export const NOUNS: Record<Kind, [one: string, many?: string]> = {
  entries: ['entry', 'entries'],
  habits: ['habit'],
  checks: ['habit check'],
  goals: ['goal'],
  tasks: ['task'],
  savedQuotes: ['saved quote'],
  practice: ['practice session'],
  patterns: ['breathing pattern'],
  positions: ['reading position'],
  chat: ['chat message'],
  sittings: ['unfinished exercise'],
};

export const KINDS = Object.keys(NOUNS) as Kind[];

export function keyOf(record: AnyRecord): string {
  if ('id' in record) return record.id;
  return 'habitId' in record ? checkKey(record.habitId, record.date) : record.bookId;
}
