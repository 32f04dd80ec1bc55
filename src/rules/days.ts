import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { z } from 'zod/v3';

export const daySchema = z.string().date('Enter a real date as YYYY-MM-DD.').brand<'Day'>();

/** A local calendar date, `YYYY-MM-DD`. Days compare and sort as strings. */
export type Day = z.infer<typeof daySchema>;

/** Sunday is 0, as in `Date`. */
export const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];

const UTC_DAY_MS = 86_400_000;

const pad = (value: number | string, width = 2) => String(value).padStart(width, '0');

const spell = (year: number, month: number, date: number) =>
  `${pad(year, 4)}-${pad(month)}-${pad(date)}` as Day;

/** The day on which a moment falls in the device's zone. */
export const dayOf = (moment: Date) =>
  spell(moment.getFullYear(), moment.getMonth() + 1, moment.getDate());

/** Noon, because midnight does not exist on some nights when the clocks change. */
export const noonOf = (day: Day) => new Date(`${day}T12:00:00`);

/** Numbers the days on the UTC calendar, where every day is equally long. */
export const dayNumber = (day: Day) => Date.parse(day) / UTC_DAY_MS;

function dayFromNumber(number: number): Day {
  const date = new Date(number * UTC_DAY_MS);
  return spell(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
}

export const addDays = (day: Day, count: number) => dayFromNumber(dayNumber(day) + count);

export const daysBetween = (from: Day, to: Day) => dayNumber(to) - dayNumber(from);

/** Falls back to the month's last day, so 29 February becomes the 28th in other years. */
export const addMonths = (day: Day, count: number) => dayOf(addMonthsToDate(noonOf(day), count));

export const addYears = (day: Day, count: number) => addMonths(day, count * 12);

export const weekdayOf = (day: Day) => new Date(day).getUTCDay();

export const yearOf = (day: Day) => day.slice(0, 4);

export const monthOf = (day: Day) => day.slice(0, 7);

export const startOfMonth = (day: Day) => `${monthOf(day)}-01` as Day;

const startOfYear = (day: Day) => `${yearOf(day)}-01-01` as Day;

export const startOfWeek = (day: Day, firstWeekday: number) =>
  addDays(day, -((weekdayOf(day) - firstWeekday + 7) % 7));

/** 1 January is day 1. */
export const dayOfYear = (day: Day) => daysBetween(startOfYear(day), day) + 1;

// Only year-first spellings are tidied: 01/02/1990 could be either month.
function tidyTypedDay(typed: string): string {
  const text = typed.normalize('NFKC').trim();
  const parts = /^(\d{4})\D+(\d\d?)\D+(\d\d?)$/.exec(text) ?? /^(\d{4})(\d\d)(\d\d)$/.exec(text);
  return parts ? spell(Number(parts[1]), Number(parts[2]), Number(parts[3])) : text;
}

/** A date field's text, as people type it: `1990-06-15`, `1990/6/15` or `19900615`. */
export const typedDaySchema = z.string().transform(tidyTypedDay).pipe(daySchema);

/** The same for a field that may be left empty, which gives null. */
export const optionalTypedDaySchema = z
  .string()
  .transform((typed) => tidyTypedDay(typed) || null)
  .pipe(daySchema.nullable());
