import { addDays, daySchema, typedDaySchema, type Day } from '../days';
import { Refusal } from '../errors';
import { remembered } from '../remembered';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

/** A date such as 01/02/2024, in a file that doesn't show which comes first. */
export class UnclearDate extends Refusal {
  readonly readings: Record<DateOrder, Day>;

  constructor(place: string, text: string, readings: Record<DateOrder, Day>) {
    super(
      `${place}: the date "${text}" is ambiguous, as either the day or the month may be first.`,
    );
    this.readings = readings;
  }
}

const SPREADSHEET_DAY_ZERO = '1899-12-30' as Day;
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const TIME_AFTER_DATE = /(?:T|,?\s)(\d\d?:\d\d.{0,30})$/;
const ZONE = /\s*(?:Z|UTC|GMT|([+-]\d\d):?(\d\d)?)$/i;
const MORNING = /a\.?\s?m\.?|午前|上午|오전/i;
const AFTERNOON = /p\.?\s?m\.?|午後|下午|오후/i;

// Not date-fns's parse, which throws on a Hermes whose arrow functions have a prototype.
function dayFrom(year: string, month: string | number, date: string): Day | undefined {
  const century = year.length !== 2 ? '' : year < '70' ? '20' : '19';
  const spelling = `${century}${year}-${month}-${date}`;
  return /^[\d-]+$/.test(spelling) ? typedDaySchema.safeParse(spelling).data : undefined;
}

const monthNamed = (word: string) => MONTHS.indexOf(word.slice(0, 3).toLowerCase()) + 1;

/** The day that a cell means under each order. Most spellings mean the same under both. */
export function readingsOf(cell: string): Partial<Record<DateOrder, Day>> {
  const text = cell.normalize('NFKC').trim().replace(TIME_AFTER_DATE, '');
  const [, first = '', second = '', year = ''] = /^(\w+)\W+(\w+)\W+(\d+)$/.exec(text) ?? [];
  if (/^\d\d?(\/\d\d?\/\d+|-\d\d?-\d{4})$/.test(text)) {
    return { dayFirst: dayFrom(year, second, first), monthFirst: dayFrom(year, first, second) };
  }
  const day = /^\d{5}$/.test(text)
    ? addDays(SPREADSHEET_DAY_ZERO, Number(text))
    : (typedDaySchema.safeParse(text).data ??
      dayFrom(year, monthNamed(second), first) ??
      dayFrom(year, monthNamed(first), second) ??
      (text.includes('.') ? dayFrom(year, second, first) : undefined));
  return { dayFirst: day, monthFirst: day };
}

/** The order shown by the first date that can be read only one way, such as 31/01/2024. */
function orderShownBy(cells: string[]): DateOrder | undefined {
  for (const cell of new Set(cells)) {
    const readings = readingsOf(cell);
    const possible = DATE_ORDERS.filter((order) => readings[order]);
    if (possible.length === 1) return possible[0];
  }
  return undefined;
}

/** Reads the dates of one column, all in the same order of day and month. */
export function createDayReader(cells: () => string[], place: () => string, answer?: DateOrder) {
  const known = new Map<string, Day | undefined>();
  let order: DateOrder | undefined;

  function settle(cell: string) {
    const readings = readingsOf(cell);
    const { dayFirst, monthFirst } = readings;
    if (dayFirst === monthFirst) return dayFirst;
    order ??= orderShownBy(cells()) ?? answer;
    if (!order && dayFirst && monthFirst) {
      throw new UnclearDate(place(), cell, { dayFirst, monthFirst });
    }
    return order && readings[order];
  }

  return (cell: string) =>
    remembered(known, cell, () => daySchema.safeParse(cell).data ?? settle(cell));
}

/** A 12- or 24-hour time as `HH:mm:ss.SSS`. */
export function readTime(cell: string): string | undefined {
  const text = cell.normalize('NFKC');
  const half = [MORNING, AFTERNOON].find((marker) => marker.test(text));
  const digits = (half ? text.replace(half, '') : text).trim();
  const parts = /^(\d\d?)[:.]([0-5]\d)(?:[:.]([0-5]\d)(?:[.,](\d+))?)?$/.exec(digits);
  if (!parts || Number(parts[1]) > (half ? 12 : 23)) return undefined;
  const [, shown, minutes, seconds = '00', fraction = ''] = parts;
  const hours = half ? (Number(shown) % 12) + (half === AFTERNOON ? 12 : 0) : Number(shown);
  return `${String(hours).padStart(2, '0')}:${minutes}:${seconds}.${fraction.padEnd(3, '0').slice(0, 3)}`;
}

/** A date and a time as a moment. Without a zone it is in UTC, as the export wrote it. */
export function readInstant(cell: string, readDay: (cell: string) => Day | undefined) {
  if (/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/.test(cell)) return cell;
  const clock = TIME_AFTER_DATE.exec(cell)?.[1] ?? '00:00';
  const [, hours = '+00', minutes = '00'] = ZONE.exec(clock) ?? [];
  const moment = new Date(
    `${readDay(cell)}T${readTime(clock.replace(ZONE, ''))}${hours}:${minutes}`,
  );
  return Number.isNaN(moment.getTime()) ? undefined : moment.toISOString();
}
