import type { Services } from '../services';
import { createActivity } from './activity';
import { createCalendar } from './calendar';
import { createNotices } from './notices';
import { createRecords } from './records';
import type { Database } from './storage/database';

/** What every other store is built on. */
export function createCore(services: Services, database: Database) {
  const records = createRecords(database);
  const notices = createNotices();
  return {
    services,
    database,
    records,
    notices,
    calendar: createCalendar(services.lifecycle),
    activity: createActivity(database, records, notices),
  };
}

export type Core = ReturnType<typeof createCore>;
