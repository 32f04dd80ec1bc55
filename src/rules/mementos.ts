import { addDays, yearOf, type Day } from './days';
import { isInSpan, recordsIn, type ByPeriod, type Span } from './history';
import { isKept, type Entry } from './records/entry';
import type { Goal } from './records/goal';
import type { PracticeLog } from './records/practice';
import type { SavedQuote } from './records/reading';

export type MementoKind = 'journal' | 'quote' | 'goal' | PracticeLog['kind'];

export type Memento = { kind: MementoKind; day: Day; at: string } & (
  | { of: 'entry'; record: Entry }
  | { of: 'log'; record: PracticeLog }
  | { of: 'quote'; record: SavedQuote }
  | { of: 'goal'; record: Goal }
);

interface MementoSources {
  entries: ByPeriod<Entry>;
  practice: ByPeriod<PracticeLog>;
  savedQuotes: ByPeriod<SavedQuote>;
  goals: readonly Goal[];
}

export interface MementoQuery {
  /** The days to look at in a year, if any. */
  spanIn(year: string): Span | undefined;
  kind?: MementoKind;
  /** Older years are left unread once this many are found. */
  enough: number;
}

/** A log with an entry is shown as that entry, so it appears once, and goes when the entry does. */
export const standsAlone = (log: PracticeLog) => log.entryId === null;

const kindOfEntry = (entry: Entry) => (entry.type === 'exercise' ? 'exercise' : 'journal');

const descending = (a: string, b: string) => Number(a < b) - Number(a > b);

function mementosIn(sources: MementoSources, span: Span, only?: MementoKind) {
  const entries = recordsIn(sources.entries, span);
  const logs = recordsIn(sources.practice, span);
  const quotes = recordsIn(sources.savedQuotes, span);
  if (!entries || !logs || !quotes) return undefined;

  const found: Memento[] = [];
  const add = (memento: Memento) => (!only || memento.kind === only) && found.push(memento);
  for (const record of entries.filter(isKept))
    add({ of: 'entry', record, kind: kindOfEntry(record), day: record.day, at: record.createdAt });
  for (const record of logs.filter(standsAlone))
    add({ of: 'log', record, kind: record.kind, day: record.day, at: record.completedAt });
  for (const record of quotes)
    add({ of: 'quote', record, kind: 'quote', day: record.day, at: record.savedAt });
  for (const record of sources.goals) {
    const { status, achievedDay: day, achievedAt } = record;
    if (status === 'achieved' && day && isInSpan(day, span))
      add({ of: 'goal', record, kind: 'goal', day, at: achievedAt ?? record.updatedAt });
  }
  return found.sort((a, b) => descending(a.day, b.day) || descending(a.at, b.at));
}

function yearsOf({ entries, practice, savedQuotes, goals }: MementoSources) {
  const dates = [
    ...[entries, practice, savedQuotes].flatMap(({ periods }) => periods),
    ...goals.flatMap((goal) => goal.achievedDay ?? []),
  ];
  return [...new Set(dates.map((date) => date.slice(0, 4)))].sort(descending);
}

/**
 * Mementos newest first, read a year at a time. It stops short, with `more`, when it has enough or
 * at a span that is `unloaded`, so nothing is ever missing from the middle.
 */
export function gatherMementos(
  sources: MementoSources,
  { spanIn, kind, enough }: MementoQuery,
): { mementos: Memento[]; more: boolean; unloaded?: Span } {
  let mementos: Memento[] = [];
  for (const span of yearsOf(sources).flatMap((year) => spanIn(year) ?? [])) {
    if (mementos.length >= enough) return { mementos, more: true };
    const found = mementosIn(sources, span, kind);
    if (!found) return { mementos, more: true, unloaded: span };
    mementos = mementos.concat(found);
  }
  return { mementos, more: false };
}

/** Today's date in an earlier year. In a year without 29 February, the 28th brings it back too. */
export function onThisDayIn(year: string, today: Day): Span | undefined {
  if (year >= yearOf(today)) return undefined;
  const from = `${year}${today.slice(4)}` as Day;
  return { from, to: addDays(today, 1).endsWith('03-01') ? (`${year}-02-29` as Day) : from };
}
