import { z } from 'zod/v3';

// zod's own datetime check builds its pattern anew for every value.
const INSTANT =
  /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

/** A moment in UTC, always as `toISOString` spells it, so moments sort as strings. */
export const instantSchema = z.string().regex(INSTANT, 'Invalid datetime');

/** A time on the wall clock, `HH:mm`. */
export const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time.');

export const nowInstant = () => new Date().toISOString();

/** `wanted`, unless the clock was set back: a record's stamp always passes its previous one. */
export const stampAfter = (previous: string | undefined, wanted: string) =>
  previous === undefined || wanted > previous
    ? wanted
    : new Date(Date.parse(previous) + 1).toISOString();

export const clockTimeOf = (moment: Date) => moment.toTimeString().slice(0, 5);

/** A moment that shows this time. It is in this year, since Hermes ignores a zone's past offsets. */
export const momentShowing = (clockTime: string) =>
  new Date(`${new Date().getFullYear()}-01-15T${clockTime}:00`);

export type PartOfDay = 'morning' | 'afternoon' | 'evening' | 'night';

export function partOfDay(hour: number): PartOfDay {
  if (hour < 5 || hour >= 22) return 'night';
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}
