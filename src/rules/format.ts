import { addDays, type Day } from './days';
import { remembered } from './remembered';
import { momentShowing } from './time';

const DATE_STYLES = {
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  weekdayAndDate: { weekday: 'long', day: 'numeric', month: 'long' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  short: { day: 'numeric', month: 'short' },
  monthAndYear: { month: 'long', year: 'numeric' },
  monthShort: { month: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

// Formatters are slow to make. They work in UTC, so a kept one survives a change of zone.
const formatters = new Map<DateStyle, Intl.DateTimeFormat>();

/** A day as the device's locale writes it. */
export function formatDay(day: Day, style: DateStyle = 'medium'): string {
  const formatter = remembered(
    formatters,
    style,
    () =>
      new Intl.DateTimeFormat(undefined, {
        ...DATE_STYLES[style],
        timeZone: 'UTC',
        calendar: 'gregory',
      }),
  );
  return formatter.format(new Date(day));
}

const A_SUNDAY = '2023-01-01' as Day;

export const formatWeekday = (weekday: number, style: DateStyle & `weekday${string}` = 'weekday') =>
  formatDay(addDays(A_SUNDAY, weekday), style);

export const formatClockTime = (clockTime: string) =>
  momentShowing(clockTime).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });

export const formatNumber = (value: number) => value.toLocaleString();

/** "1 day", "1,826 weeks", or with a plural of its own, "2 entries". */
export const formatCount = (count: number, one: string, many = `${one}s`) =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;

/** Exact up to a minute and a half ("64 s"), then to the nearest minute. */
export const formatDuration = (seconds: number) =>
  seconds < 90 && seconds !== 60 ? `${seconds} s` : `${formatNumber(Math.round(seconds / 60))} min`;
