import type { ActivityEntry, ActivityEvent } from '../../../contract/activity';
import { dayOf, type Day } from '../../rules/days';
import { formatClockTime } from '../../rules/format';
import { clockTimeOf } from '../../rules/time';

// Shown as it is stored, so that the user sees exactly what an attached log would hold.
const nameOf = (event: ActivityEvent) =>
  event.replaceAll('_', ' ').replace(/^./, (first) => first.toUpperCase());

function describe(entry: ActivityEntry) {
  const time = formatClockTime(clockTimeOf(new Date(entry.at)));
  if (entry.kind === 'event') return { time, title: nameOf(entry.name) };
  const places = entry.frames.map(({ line, column }) => `${line}:${column}`).join(', ');
  return {
    time,
    title: 'Something went wrong',
    detail: places ? `${entry.errorType} at ${places}` : entry.errorType,
    tone: 'danger' as const,
  };
}

/** The entries in words, under their local days, in the order given. */
export function linesByDay(entries: readonly ActivityEntry[]) {
  const days = new Map<Day, ReturnType<typeof describe>[]>();
  for (const entry of entries) {
    const day = dayOf(new Date(entry.at));
    days.set(day, [...(days.get(day) ?? []), describe(entry)]);
  }
  return [...days];
}
