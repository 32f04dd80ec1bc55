import { addDays, addMonths, startOfMonth, startOfWeek, type Day } from './days';
import { statesBetween, tally, Unread, type HabitHistory } from './habitDays';

const PERIODS = 12;

export type Span = 'week' | 'month';

export interface Progress {
  done: number;
  total: number;
}

/** Rounded, but never to 0 or 100 unless it is exactly that. */
export function percentDone({ done, total }: Progress): number {
  if (done === 0) return 0;
  return done === total ? 100 : Math.min(99, Math.max(1, Math.round((done / total) * 100)));
}

/** The first days of the last twelve weeks or months, oldest first. */
export const periodStarts = (span: Span, today: Day, firstWeekday: number) =>
  Array.from({ length: PERIODS }, (_, at) => at + 1 - PERIODS).map((offset) =>
    span === 'week'
      ? addDays(startOfWeek(today, firstWeekday), offset * 7)
      : addMonths(startOfMonth(today), offset),
  );

/** The percent of due days done in each period, or null where none was due. */
export function completionByPeriod(history: HabitHistory, starts: readonly Day[]) {
  const percents: (number | null)[] = [];
  for (const [at, start] of starts.entries()) {
    const next = starts[at + 1];
    const states = statesBetween(history, start, next ? addDays(next, -1) : history.today);
    if (states instanceof Unread) return states;
    const progress = tally(states);
    percents.push(progress.total > 0 ? percentDone(progress) : null);
  }
  return percents;
}
