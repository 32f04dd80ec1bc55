import { runInThisContext } from 'node:vm';

/** Both sides of the date line, odd offsets, and clocks that change at midnight or by half an hour. */
export const ZONES = [
  'UTC',
  'Europe/Berlin',
  'America/Los_Angeles',
  'America/Santiago',
  'Asia/Tokyo',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

// Jest's sandbox has only a copy of the environment, which Date does not follow.
const realEnv = runInThisContext('process.env');

const PROBES = [new Date('2024-01-15T12:00:00Z'), new Date('2024-07-15T12:00:00Z')];

function expectZone(timeZone) {
  const format = new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short' });
  for (const moment of PROBES) {
    if (moment.toTimeString().slice(0, 5) !== format.format(moment))
      throw new Error(`The time zone did not change to ${timeZone}`);
  }
}

/** Runs `body`, which may be async, with the device in an IANA zone, and returns its result. */
export function inZone(zone, body) {
  const before = realEnv.TZ;
  function restore() {
    if (before === undefined) delete realEnv.TZ;
    else realEnv.TZ = before;
  }

  let result;
  realEnv.TZ = zone;
  try {
    expectZone(zone);
    result = body();
    return result?.then ? Promise.resolve(result).finally(restore) : result;
  } finally {
    if (!result?.then) restore();
  }
}
