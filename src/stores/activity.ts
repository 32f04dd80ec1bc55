import { z } from 'zod/v3';
import {
  ACTIVITY_LOG_LIMIT,
  activityEntrySchema,
  type ActivityEntry,
  type ActivityEvent,
} from '../../contract/activity';
import { crashReport } from '../rules/crashReport';
import { messageOf, Refusal } from '../rules/errors';
import { instantSchema, nowInstant } from '../rules/time';
import type { Notices } from './notices';
import type { Records } from './records';
import { ONLY, type Database } from './storage/database';

const lineSchema = z.object({
  number: z.number().int(),
  entry: activityEntrySchema,
  updatedAt: instantSchema,
});

/** The bounded log on the device, and the one place where failures go. */
export function createActivity(database: Database, records: Records, notices: Notices) {
  // A ring: each new line takes the key of the oldest.
  const lines = database.collection({
    name: 'activity',
    schema: lineSchema,
    keyOf: (line) => String(line.number % ACTIVITY_LOG_LIMIT),
  });
  let lastNumber: number | undefined;

  const show = (error: unknown) =>
    notices.show(
      error instanceof Refusal ? error.message : `That didn't work. ${messageOf(error)}`,
      'problem',
    );

  function append(entry: ActivityEntry) {
    // Nothing is stored before onboarding, or after everything was deleted.
    if (!records.profile.getState().get(ONLY)) return;
    lastNumber ??= Math.max(
      0,
      ...lines
        .getState()
        .all()
        .map((line) => line.number),
    );
    lines.put({ number: ++lastNumber, entry }).catch(show);
  }

  const logCrash = (error: unknown) => append(crashReport(error, nowInstant()));

  return {
    log: (name: ActivityEvent) => append({ kind: 'event', at: nowInstant(), name }),
    logCrash,

    /** Tells the user that something failed, and logs it unless it was a plain refusal. */
    report(error: unknown) {
      show(error);
      if (!(error instanceof Refusal)) logCrash(error);
    },

    /** Newest first. */
    entries: () =>
      [...lines.getState().all()].sort((a, b) => b.number - a.number).map((line) => line.entry),
  };
}
