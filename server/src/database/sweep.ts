import type { Services } from '../services';

const SWEEP_EVERY_MS = 10 * 60_000;

const DELETE_EXPIRED = [
  'delete from sign_in_codes where expires_at <= now()',
  'delete from code_request_counters where expire <= extract(epoch from now()) * 1000',
  'delete from sessions where expires_at <= now()',
  // Kept a day longer, so that last night's message can be retried this morning.
  "delete from chat_attempts where charged_day_ends_at <= now() - interval '1 day'",
];

/** Deletes expired rows now and at intervals, until the returned function is called. */
export function startSweeping({ database, pendingWork, logger }: Services): () => void {
  async function deleteExpired() {
    for (const text of DELETE_EXPIRED) await database.query({ text });
  }

  function sweep() {
    pendingWork
      .track(deleteExpired())
      .catch((err: unknown) => logger.error({ err }, 'expired rows were not deleted'));
  }

  sweep();
  const timer = setInterval(sweep, SWEEP_EVERY_MS);
  return () => clearInterval(timer);
}
