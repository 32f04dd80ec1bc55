import { addDays, addMonths, startOfMonth, startOfWeek, type Day } from './days';

/** Days from one to another, both included. */
export interface Span {
  from: Day;
  to: Day;
}

/** Records kept by year or by month, some of which may not be loaded yet. */
export interface ByPeriod<T> {
  /** Newest first, loaded or not. */
  periods: readonly string[];
  /** Keeps its identity until a record of that period changes. */
  inPeriod(period: string): readonly T[];
  isLoaded(period: string): boolean;
}

export const isInSpan = (day: Day, { from, to }: Span) => day >= from && day <= to;

export const spanOfYear = (year: number | string) =>
  ({ from: `${year}-01-01`, to: `${year}-12-31` }) as Span;

export type Unit = 'day' | 'week' | 'month';

/** The last `count` days, weeks or months, oldest first. The newest ends today. */
export function recentSpans(today: Day, unit: Unit, count: number, firstWeekday: number): Span[] {
  const startOf = {
    day: (offset: number) => addDays(today, offset),
    week: (offset: number) => addDays(startOfWeek(today, firstWeekday), offset * 7),
    month: (offset: number) => addMonths(startOfMonth(today), offset),
  }[unit];
  return Array.from({ length: count }, (_, place) => {
    const offset = place + 1 - count;
    return { from: startOf(offset), to: offset === 0 ? today : addDays(startOf(offset + 1), -1) };
  });
}

export const periodsTouching = ({ periods }: ByPeriod<unknown>, { from, to }: Span) =>
  periods.filter((period) => period <= to && (period >= from || from.startsWith(period)));

/** Reads only the periods that a span touches. Undefined until all of those are loaded. */
export function recordsIn<T extends { day: Day }>(source: ByPeriod<T>, span: Span) {
  const periods = periodsTouching(source, span);
  if (!periods.every(source.isLoaded)) return undefined;
  return periods.flatMap((period) =>
    source.inPeriod(period).filter(({ day }) => isInSpan(day, span)),
  );
}

/** The days that two spans share, if any. */
export function overlap(a: Span, b: Span): Span | undefined {
  const [from, to] = [a.from > b.from ? a.from : b.from, a.to < b.to ? a.to : b.to];
  return from <= to ? { from, to } : undefined;
}
