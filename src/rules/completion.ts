import { statesBetween, tally, Unread, type HabitHistory } from './habitDays';
import type { Span } from './history';

interface Progress {
  done: number;
  total: number;
}

/** Rounded, but never to 0 or 100 unless it is exactly that. */
export function percentDone({ done, total }: Progress): number {
  if (done === 0) return 0;
  return done === total ? 100 : Math.min(99, Math.max(1, Math.round((done / total) * 100)));
}

/** The percent of due days done in each period, or null where none was due. */
export function completionByPeriod(history: HabitHistory, periods: readonly Span[]) {
  const percents: (number | null)[] = [];
  for (const { from, to } of periods) {
    const states = statesBetween(history, from, to);
    if (states instanceof Unread) return states;
    const progress = tally(states);
    percents.push(progress.total > 0 ? percentDone(progress) : null);
  }
  return percents;
}
