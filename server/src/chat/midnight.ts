import { ApiError } from '../http/apiError';

const MINUTE_MS = 60_000;
const LONGEST_DAY_MINUTES = 27 * 60;

/** Intl is slow, and a zone's answer holds all day. Only real zones get in, so this stays small. */
const latestByZone = new Map<string, { from: number; midnight: number }>();

function calendarOf(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en', { timeZone });
  } catch (cause) {
    throw new ApiError('unknown_time_zone', { cause });
  }
}

/** Bisects for the minute when the date changes, since some days have no 00:00 to convert. */
function findMidnight(calendar: Intl.DateTimeFormat, now: number): number {
  const today = calendar.format(now);
  let before = Math.floor(now / MINUTE_MS);
  let after = before + LONGEST_DAY_MINUTES;
  while (after - before > 1) {
    const middle = Math.floor((before + after) / 2);
    if (calendar.format(middle * MINUTE_MS) === today) before = middle;
    else after = middle;
  }
  return after * MINUTE_MS;
}

/**
 * When the zone's current day ends. PostgreSQL could tell too, but some builds lack the older
 * names that phones still report, such as Asia/Calcutta.
 */
export function nextMidnight(timeZone: string, now: number): Date {
  const zone = timeZone.toLowerCase();
  let latest = latestByZone.get(zone);
  if (!latest || now < latest.from || now >= latest.midnight) {
    latest = { from: now, midnight: findMidnight(calendarOf(zone), now) };
    latestByZone.set(zone, latest);
  }
  return new Date(latest.midnight);
}
